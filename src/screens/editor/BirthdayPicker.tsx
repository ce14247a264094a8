import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { TextField } from '../../components/TextField';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/ThemeContext';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../components/TranslationContext';
import type { Birthday } from '../../services/contacts/contact';
import { birthdaySchema, getMonthDayCount } from '../../services/contacts/contactForm';
import { getFormErrorKey } from './getFormErrorKey';

const MONTH_COUNT = 12;
const MAX_DAY_COUNT = 31;

interface BirthdayPickerProps {
  initialBirthday: Birthday | null;
  onChange: (birthday: Birthday) => void;
  /** Also called after `onChange`. */
  onClose: () => void;
}

/** The system date pickers cannot leave out the year. */
export function BirthdayPicker({
  initialBirthday,
  onChange,
  onClose,
}: BirthdayPickerProps): ReactElement {
  const styles = useStyles();
  const { t, formatMonth } = useTranslation();
  const [month, setMonth] = useState(initialBirthday?.month ?? 1);
  const [chosenDay, setChosenDay] = useState(initialBirthday?.day ?? 1);
  const [yearText, setYearText] = useState(String(initialBirthday?.year ?? ''));
  const [isSubmitted, setIsSubmitted] = useState(false);

  const dayCount = getMonthDayCount(null, month);
  const day = Math.min(chosenDay, dayCount);
  const result = birthdaySchema.safeParse({
    year: yearText.trim() ? Number(yearText) : null,
    month,
    day,
  });

  function submitBirthday(): void {
    setIsSubmitted(true);
    if (!result.success) return;
    onChange(result.data);
    onClose();
  }

  return (
    <View style={styles.picker}>
      <NumberGrid
        label={t('editor.month')}
        cellCount={MONTH_COUNT}
        columnCount={6}
        value={month}
        formatValue={formatMonth}
        onChange={setMonth}
      />
      <Divider />
      <NumberGrid
        label={t('editor.day')}
        cellCount={MAX_DAY_COUNT}
        maxValue={dayCount}
        columnCount={7}
        value={day}
        formatValue={String}
        onChange={setChosenDay}
      />
      <View style={styles.footer}>
        <TextField
          label={t('editor.year')}
          keyboardType="number-pad"
          returnKeyType="done"
          maxLength={4}
          value={yearText}
          error={
            isSubmitted && result.error
              ? t(getFormErrorKey(result.error.issues[0]?.message))
              : undefined
          }
          onChangeText={setYearText}
          onSubmitEditing={submitBirthday}
        />
        <View style={styles.buttons}>
          <Button
            variant="text"
            label={t('common.cancel')}
            onPress={onClose}
            style={styles.button}
          />
          <Button
            isCompact
            label={t('common.done')}
            onPress={submitBirthday}
            style={styles.button}
          />
        </View>
      </View>
    </View>
  );
}

interface NumberGridProps {
  /** Read by screen readers. */
  label: string;
  cellCount: number;
  /** Later cells are disabled and not removed, so that the sheet keeps its height. */
  maxValue?: number;
  columnCount: number;
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** Chooses a number from 1 to `maxValue`. */
function NumberGrid({
  label,
  cellCount,
  maxValue = cellCount,
  columnCount,
  value,
  formatValue,
  onChange,
}: NumberGridProps): ReactElement {
  const styles = useStyles();
  // Rounded down, because a sum just above 100% wraps the last column.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {Array.from({ length: cellCount }, (_, index) => index + 1).map((cellValue) => (
        <Touchable
          key={cellValue}
          role="radio"
          aria-checked={cellValue === value}
          disabled={cellValue > maxValue}
          feedback="fade"
          onPress={() => onChange(cellValue)}
          style={[styles.cell, { width }, cellValue === value && styles.selectedCell]}
        >
          <AppText
            variant="button"
            color={cellValue === value ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1.3}
            style={styles.cellText}
          >
            {formatValue(cellValue)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  picker: { gap: 4 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 6 },
  cell: {
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  selectedCell: { backgroundColor: palette.accent },
  cellText: { fontWeight: '500' },
  footer: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
  buttons: { flexDirection: 'row', gap: 8 },
  button: { flex: 1 },
}));
