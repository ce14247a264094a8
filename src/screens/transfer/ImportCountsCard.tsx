import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import type { Tone } from '../../components/theme/tones';
import { useTranslation } from '../../components/TranslationContext';
import { CountSummary } from '../shared/CountSummary';

interface ImportCountsCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  fileName: string;
  /** "New" before the import, and "Added" after it. */
  additionLabel: string;
  additionCount: number;
  presentCount: number;
  skippedCount: number;
}

export function ImportCountsCard(props: ImportCountsCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={props.icon} tone={props.tone} size={48} />
        <View style={styles.column}>
          <AppText role="heading" variant="title">
            {props.title}
          </AppText>
          <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
            {props.fileName}
          </AppText>
        </View>
      </View>
      <Divider />
      <CountSummary
        counts={[
          { label: props.additionLabel, count: props.additionCount, color: 'accent' },
          { label: t('transfer.counts.present'), count: props.presentCount, color: 'text' },
          { label: t('transfer.counts.skipped'), count: props.skippedCount, color: 'warning' },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  column: { flex: 1 },
});
