import { useDeferredValue, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { useRegisterSheet } from './SheetHost';
import { SCREEN_MARGIN } from './theme/metrics';
import { createStylesHook } from './theme/ThemeContext';
import { useTranslation } from './TranslationContext';
import { useKeyboardHeight } from './useKeyboardHeight';

const SLIDE_DISTANCE = 64;

interface SheetProps {
  title: string;
  message?: string;
  /** Called by the backdrop and the Android back button. Without it, both do nothing. */
  onClose?: () => void;
  /** Rows, from edge to edge. */
  children?: ReactNode;
  /** Inputs and buttons, inside the margin. */
  footer?: ReactNode;
}

/**
 * A modal bottom sheet, open while it is mounted.
 *
 * It is a portal and not a native modal, so a system picker can open while it closes. Its content
 * renders outside the navigator, where navigation hooks are unavailable.
 */
export function Sheet({ title, message, onClose, children, footer }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const keyboardHeight = useKeyboardHeight();
  // Paper's Modal fades in only when `visible` changes after the first render.
  const isVisible = useDeferredValue(true, false);
  const slideOffset = useSharedValue(SLIDE_DISTANCE);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: slideOffset.get() }] }));
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + 12;

  useRegisterSheet();
  useEffect(() => {
    Keyboard.dismiss();
    slideOffset.set(withTiming(0, { duration: 200 }));
  }, [slideOffset]);

  return (
    <Portal>
      <Modal
        visible={isVisible}
        dismissable={onClose !== undefined}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={[styles.wrapper, { marginTop: insets.top + 24 }]}
        contentContainerStyle={styles.container}
      >
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[styles.sheet, { paddingBottom }, slideStyle]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
            <View style={styles.heading}>
              <AppText role="heading" variant="title">
                {title}
              </AppText>
              {message ? <AppText color="secondaryText">{message}</AppText> : null}
            </View>
            {children}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </ScrollView>
        </Animated.View>
      </Modal>
    </Portal>
  );
}

const useStyles = createStylesHook((palette) => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0 },
  container: { maxHeight: '100%', shadowColor: 'transparent' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: palette.surface,
  },
  heading: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 24, paddingBottom: 8 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
}));
