import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { ColorName } from '../../components/theme/palette';
import { useTranslation } from '../../components/TranslationContext';

interface LabeledCount {
  label: string;
  count: number;
  /** Applies when `count` is above zero. */
  color: ColorName;
}

/** The results of a job side by side. They wrap when large text leaves no room. */
export function CountSummary({ counts }: { counts: readonly LabeledCount[] }): ReactElement {
  const { formatCount } = useTranslation();
  return (
    <View style={styles.row}>
      {counts.map(({ label, count, color }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${formatCount(count)}`}
          style={styles.cell}
        >
          <AppText variant="title" color={count > 0 ? color : 'secondaryText'} isNumeric>
            {formatCount(count)}
          </AppText>
          <AppText variant="secondary" color="secondaryText" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, rowGap: 12, marginHorizontal: -8 },
  cell: { flexGrow: 1, flexShrink: 1, minWidth: '21%', alignItems: 'center', gap: 2 },
});
