import { createContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from './theme/metrics';
import { createStylesHook } from './theme/ThemeContext';
import { useKeyboardHeight } from './useKeyboardHeight';

/** The height of the enclosing screen's footer, or zero when it has none. */
export const FooterHeightContext = createContext(0);

interface ScreenFooterProps {
  followsKeyboard: boolean;
  onChangeHeight: (height: number) => void;
  children: ReactNode;
}

export function ScreenFooter({
  followsKeyboard,
  onChangeHeight,
  children,
}: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const coversContent = useKeyboardHeight() > 0 && followsKeyboard;
  return (
    <KeyboardStickyView
      enabled={followsKeyboard}
      // The keyboard's height includes the bottom inset, which the screen has already applied.
      offset={{ opened: insets.bottom }}
      onLayout={(event) => onChangeHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, coversContent && styles.opaque]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((palette) => ({
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  opaque: { backgroundColor: palette.background },
}));
