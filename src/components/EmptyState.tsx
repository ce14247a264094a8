import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './theme/tones';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: LabeledAction;
  /** Further controls under the action. */
  children?: ReactNode;
}

/** Fills its parent, and scrolls when large text makes it overflow. */
export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <IconTile icon={icon} size={80} tone={tone} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="secondaryText" isCentered style={styles.message}>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  title: { marginTop: 12 },
  message: { maxWidth: 300 },
  action: { minWidth: 140, marginTop: 12 },
});
