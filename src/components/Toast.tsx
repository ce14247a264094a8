import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { AppText } from './AppText';
import type { LabeledAction } from './EmptyState';
import { CONTROL_RADIUS, SCREEN_MARGIN, TOUCH_TARGET_SIZE } from './theme/metrics';
import { createStylesHook } from './theme/ThemeContext';
import { Touchable } from './Touchable';
import { useKeyboardHeight } from './useKeyboardHeight';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
/** Clears the tab bar and a screen's footer button. */
const BOTTOM_OFFSET = 84;

interface ToastContent {
  message: string;
  action?: LabeledAction;
}

export function showToast(message: string, action?: LabeledAction): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'notice',
    props: { message, action } satisfies ToastContent,
    visibilityTime: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
}

const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }) => (isVisible ? <Notice {...(props as ToastContent)} /> : null),
};

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The library's own `avoidKeyboard` works only on iOS.
  const marginBottom = Math.max(insets.bottom, useKeyboardHeight());
  return (
    <Portal>
      <View style={[styles.host, { marginBottom }]}>
        <Toast
          config={TOAST_CONFIG}
          position="bottom"
          bottomOffset={BOTTOM_OFFSET}
          avoidKeyboard={false}
        />
      </View>
    </Portal>
  );
}

function Notice({ message, action }: ToastContent): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <AppText color="onInverseSurface" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          feedback="fade"
          style={styles.action}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <AppText variant="button" color="inverseAccent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  host: { flex: 1, pointerEvents: 'box-none' },
  notice: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SCREEN_MARGIN,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: palette.inverseSurface,
  },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: 16 },
}));
