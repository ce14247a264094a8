import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { useTranslation } from '../../../components/TranslationContext';
import { ENTRY_RESULTS, type OperationCounts } from '../../../services/tagging/operation';

const RESULT_COLORS = {
  written: 'accent',
  unchanged: 'text',
  skipped: 'text',
  failed: 'destructive',
} as const;

export function ResultCounts({ counts }: { counts: OperationCounts }): ReactElement {
  const { t, formatCount } = useTranslation();
  return (
    <Card style={styles.card}>
      {ENTRY_RESULTS.map((result) => (
        <View
          key={result}
          accessible
          role="group"
          aria-label={t(`tagging.resultCounts.${result}`, { total: counts[result] })}
          style={styles.cell}
        >
          <AppText
            variant="title"
            color={counts[result] > 0 ? RESULT_COLORS[result] : 'secondaryText'}
            isNumeric
          >
            {formatCount(counts[result])}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            {t(`tagging.results.${result}`)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, paddingHorizontal: 8 },
  cell: { flexGrow: 1, alignItems: 'center', gap: 2 },
});
