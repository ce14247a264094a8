import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from './theme/metrics';
import { IMAGE_SCRIM_OPACITY } from './theme/palette';
import { BackgroundImageContext, createStylesHook } from './theme/ThemeContext';

interface ScreenProps {
  /** A `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** The screen's main actions, fixed at the bottom. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Owns the background and the safe area. Its child is a `ScrollContent`, a list or a state. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const backgroundImageUri = useContext(BackgroundImageContext);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom };

  return (
    <View style={styles.screen}>
      {backgroundImageUri ? (
        <Image aria-hidden source={{ uri: backgroundImageUri }} style={styles.image} />
      ) : null}
      <View style={[styles.body, safeArea]}>
        {header}
        <View style={styles.body}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  image: { ...StyleSheet.absoluteFill, opacity: 1 - IMAGE_SCRIM_OPACITY },
  body: { flex: 1 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
}));
