import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { usePalette } from './theme/ThemeContext';

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={message} size="large" color={usePalette().accent} />
      <AppText color="secondaryText" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16, padding: 24 },
});
