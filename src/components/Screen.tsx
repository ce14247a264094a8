import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterHeightContext, ScreenFooter } from './ScreenFooter';
import { IMAGE_SCRIM_OPACITY } from './theme/palette';
import { BackgroundImageContext, createStylesHook } from './theme/ThemeContext';

interface ScreenProps {
  /** A `TabHeader` or a `StackHeader`. */
  header?: ReactNode;
  /** The screen's main actions, fixed at the bottom and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Owns the background and the safe area. Its child is a `ScrollContent`, a list or a state. */
export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const backgroundImageUri = useContext(BackgroundImageContext);
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const [footerHeight, setFooterHeight] = useState(0);
  const safeArea = { paddingTop: insets.top, paddingBottom: isAboveTabBar ? 0 : insets.bottom };

  return (
    <View style={styles.screen}>
      {backgroundImageUri ? (
        <Image aria-hidden source={{ uri: backgroundImageUri }} style={styles.image} />
      ) : null}
      <View style={[styles.body, safeArea]}>
        {header}
        <FooterHeightContext value={footer ? footerHeight : 0}>
          <View style={styles.body}>{children}</View>
        </FooterHeightContext>
        {footer ? (
          <ScreenFooter followsKeyboard={!isAboveTabBar} onChangeHeight={setFooterHeight}>
            {footer}
          </ScreenFooter>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  image: { ...StyleSheet.absoluteFill, opacity: 1 - IMAGE_SCRIM_OPACITY },
  body: { flex: 1 },
}));
