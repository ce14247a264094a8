import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Icon } from '../../components/Icon';
import { NavigationRow } from '../../components/NavigationRow';
import { Sheet } from '../../components/Sheet';
import { TextPromptSheet } from '../../components/TextPromptSheet';
import { CONTROL_RADIUS, TOUCH_TARGET_SIZE } from '../../components/theme/metrics';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../components/TranslationContext';
import type { ListField } from '../../services/contacts/contactFields';
import type { ContactFormValues } from '../../services/contacts/contactForm';

interface LabelFieldProps {
  list: ListField;
  index: number;
  /** Identifies the row to screen readers. */
  rowName: string;
  standardLabels: readonly string[];
}

export function LabelField({
  list,
  index,
  rowName,
  standardLabels,
}: LabelFieldProps): ReactElement {
  const { t, formatLabel } = useTranslation();
  const name = `${list}.${index}.label` as const;
  const { value, onChange } = useController<ContactFormValues, typeof name>({ name }).field;
  const [openSheet, setOpenSheet] = useState<'options' | 'custom' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const labelText = formatLabel(value);
  const isStandard = standardLabels.some((label) => formatLabel(label) === labelText);

  function selectLabel(label: string): void {
    closeSheet();
    // A raw iOS label that reads the same is written back as it was read.
    if (formatLabel(label) !== labelText) onChange(label);
  }

  return (
    <>
      <Touchable
        aria-label={t('editor.changeLabel', { row: rowName, label: labelText })}
        onPress={() => setOpenSheet('options')}
        style={styles.button}
      >
        <AppText variant="label" color="secondaryText">
          {t(`fields.${list}`)}
        </AppText>
        <AppText variant="label" color="accent" numberOfLines={1} style={styles.label}>
          {labelText}
        </AppText>
        <Icon name="menu-down" size={20} color="accent" />
      </Touchable>
      {openSheet === 'options' && (
        <Sheet title={t('editor.label')} onClose={closeSheet}>
          {(isStandard ? standardLabels : [value, ...standardLabels]).map((label) => (
            <ChoiceRow
              key={label}
              role="radio"
              title={formatLabel(label)}
              isChecked={formatLabel(label) === labelText}
              onPress={() => selectLabel(label)}
            />
          ))}
          <NavigationRow
            title={t('editor.customLabelOption')}
            onPress={() => setOpenSheet('custom')}
          />
        </Sheet>
      )}
      {openSheet === 'custom' && (
        <TextPromptSheet
          title={t('editor.customLabel')}
          label={t('editor.label')}
          initialValue={isStandard ? '' : labelText}
          onSubmit={(text) => (text ? selectLabel(text) : t('editor.labelRequired'))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 10,
    borderRadius: CONTROL_RADIUS,
  },
  label: { flexShrink: 1, marginLeft: 8 },
});
