import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import type { ColorName } from '../../components/theme/palette';
import type { Tone } from '../../components/theme/tones';
import { useTranslation } from '../../components/TranslationContext';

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
      <View style={styles.counts}>
        <Count label={props.additionLabel} count={props.additionCount} color="accent" />
        <Count label={t('transfer.counts.present')} count={props.presentCount} color="text" />
        <Count label={t('transfer.counts.skipped')} count={props.skippedCount} color="warning" />
      </View>
    </Card>
  );
}

interface CountProps {
  label: string;
  count: number;
  color: ColorName;
}

function Count({ label, count, color }: CountProps): ReactElement {
  const countText = useTranslation().formatCount(count);
  return (
    <View accessible role="group" aria-label={`${label}: ${countText}`} style={styles.count}>
      <AppText variant="headline" color={count > 0 ? color : 'secondaryText'} isNumeric>
        {countText}
      </AppText>
      <AppText variant="secondary" color="secondaryText">
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  column: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  count: { flexGrow: 1, alignItems: 'center', minWidth: 56 },
});
