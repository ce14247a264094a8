import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/Section';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { createStylesHook } from '../../components/theme/ThemeContext';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../components/TranslationContext';
import type { RankingEntry } from '../../services/statistics/computeStatistics';

const BAR_HEIGHT = 8;

interface BarChartProps {
  title: string;
  footnote?: string;
  emptyMessage: string;
  /** Largest first. */
  entries: readonly RankingEntry[];
  onPressEntry: (entry: RankingEntry) => void;
}

export function BarChart({
  title,
  footnote,
  emptyMessage,
  entries,
  onPressEntry,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  const { t, formatCount } = useTranslation();
  const maxCount = entries[0]?.contactIds.length;

  if (maxCount === undefined) {
    return (
      <Section title={title}>
        <Card>
          <AppText color="secondaryText">{emptyMessage}</AppText>
        </Card>
      </Section>
    );
  }

  return (
    <Section title={title} footnote={footnote}>
      <Card style={styles.card}>
        {entries.map((entry, index) => {
          const count = entry.contactIds.length;
          return (
            <Touchable
              key={entry.label}
              aria-label={t('statistics.barLabel', { label: entry.label, count })}
              onPress={() => onPressEntry(entry)}
              style={styles.row}
            >
              <AppText variant="label" color="secondaryText" isNumeric style={styles.rank}>
                {index + 1}
              </AppText>
              <View style={styles.plot}>
                <View style={styles.labels}>
                  <AppText numberOfLines={1} style={styles.label}>
                    {entry.label}
                  </AppText>
                  <AppText variant="button" isNumeric>
                    {formatCount(count)}
                  </AppText>
                </View>
                <View style={styles.track}>
                  <View style={[styles.bar, { width: `${(count / maxCount) * 100}%` }]} />
                </View>
              </View>
              <Icon name="chevron-right" size={20} />
            </Touchable>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: 8 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 10,
    paddingTop: 6,
    paddingBottom: 10,
  },
  rank: { minWidth: 18 },
  plot: { flex: 1, gap: 4 },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: 12 },
  label: { flex: 1, fontWeight: '500' },
  track: { borderRadius: BAR_HEIGHT / 2, backgroundColor: palette.key },
  bar: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: palette.accent,
  },
}));
