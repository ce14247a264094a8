import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { FooterHeightContext } from './ScreenFooter';
import { SCREEN_MARGIN } from './theme/metrics';

/** Leaves room for an error line between the focused input and the keyboard. */
const KEYBOARD_CLEARANCE = 48;

/** A screen's scrolling column, which keeps the focused input above the keyboard and the footer. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const footerHeight = useContext(FooterHeightContext);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE + footerHeight}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.column}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  column: { flexGrow: 1, gap: 16, padding: SCREEN_MARGIN, paddingTop: 4 },
});
