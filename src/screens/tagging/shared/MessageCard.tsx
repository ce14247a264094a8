import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';

export interface MessageCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The empty state of one section of a screen. */
export function MessageCard({ icon, title, message }: MessageCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} size={56} />
      <AppText variant="row" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" color="secondaryText" isCentered>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 4, padding: 24 },
  title: { marginTop: 8 },
});
