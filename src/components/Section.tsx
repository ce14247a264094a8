import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';

interface SectionProps {
  title?: string;
  footnote?: string;
  children?: ReactNode;
}

export function Section({ title, footnote, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      {title ? (
        <AppText role="heading" variant="label" color="secondaryText">
          {title}
        </AppText>
      ) : null}
      {children}
      {footnote ? (
        <AppText variant="secondary" color="secondaryText">
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
});
