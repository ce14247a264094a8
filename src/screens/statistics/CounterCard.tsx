import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { useTranslation } from '../../components/TranslationContext';
import type { Statistics } from '../../services/statistics/computeStatistics';

const COUNTERS = [
  { key: 'withPhone', icon: 'phone-outline' },
  { key: 'withEmail', icon: 'email-outline' },
  { key: 'withCompany', icon: 'domain' },
] as const;

export function CounterCard({ statistics }: { statistics: Statistics }): ReactElement {
  const { t, formatCount } = useTranslation();
  const { totalCount } = statistics;

  return (
    <Card>
      <View
        accessible
        role="group"
        aria-label={t('statistics.counterLabel', {
          label: t('statistics.total'),
          value: totalCount,
        })}
        style={styles.total}
      >
        <View style={styles.totalTexts}>
          <AppText variant="secondary" color="secondaryText">
            {t('statistics.total')}
          </AppText>
          <AppText variant="display" style={styles.totalCount}>
            {formatCount(totalCount)}
          </AppText>
        </View>
        <IconTile icon="account-multiple-outline" size={52} />
      </View>
      <Divider />
      <View style={styles.counters}>
        {COUNTERS.map(({ key, icon }) => {
          const label = t(`statistics.${key}`);
          const value = statistics[`${key}Count`];
          // Rounded down, so that 100% means every contact.
          const percent = Math.floor((value * 100) / Math.max(1, totalCount));
          return (
            <View
              key={key}
              accessible
              role="group"
              aria-label={t('statistics.counterLabel', { label, value })}
              style={styles.counter}
            >
              <Icon name={icon} size={20} color="accent" />
              <AppText style={styles.label}>{label}</AppText>
              <AppText variant="secondary" color="secondaryText" isNumeric>{`${percent}%`}</AppText>
              <AppText variant="button" isNumeric style={styles.count}>
                {formatCount(value)}
              </AppText>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  totalTexts: { flex: 1 },
  totalCount: { fontWeight: '700', letterSpacing: -0.8 },
  counters: { gap: 10 },
  counter: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  label: { flex: 1 },
  count: { minWidth: 48, textAlign: 'right' },
});
