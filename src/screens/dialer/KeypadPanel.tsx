import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { createStylesHook } from '../../components/theme/ThemeContext';
import { useAppStore } from '../../stores/StoresContext';
import { CandidateStrip } from './CandidateStrip';
import { HiddenKeypadBar } from './HiddenKeypadBar';
import { Keypad } from './Keypad';
import { MIN_SCREEN_HEIGHT_FOR_FULL_KEYS } from './keypadLayout';
import { NumberBar } from './NumberBar';
import { useKeypadActions } from './useKeypadActions';
import { useOneHandedActions } from './useOneHandedActions';

/** Phone keypads read left to right in every language. */
const LEFT_TO_RIGHT = { direction: 'ltr' } as const;

interface KeypadPanelProps {
  isHidden: boolean;
  onChangeHidden: (isHidden: boolean) => void;
}

export function KeypadPanel({ isHidden, onChangeHidden }: KeypadPanelProps): ReactElement {
  const styles = useStyles();
  const isShortScreen = useSafeAreaFrame().height < MIN_SCREEN_HEIGHT_FOR_FULL_KEYS;
  const isCompact = useAppStore('settings', (state) => state.keyboard === 'compact');
  const side = useAppStore('settings', (state) => state.oneHanded);
  const hasCandidates = useAppStore('dialer', (state) => state.candidates.length > 0);
  const actions = useKeypadActions();
  const { toggle, switchSide } = useOneHandedActions();
  const hideKeypad = useCallback(() => onChangeHidden(true), [onChangeHidden]);
  const size = isCompact || isShortScreen ? 'compact' : 'full';

  if (isHidden) {
    return (
      <View style={styles.panel}>
        <HiddenKeypadBar onShow={() => onChangeHidden(false)} />
      </View>
    );
  }
  return (
    <View style={[styles.panel, LEFT_TO_RIGHT]}>
      <View style={[styles.body, side === 'left' && styles.mirrored]}>
        {side !== 'off' && (
          <View style={styles.rail}>
            <IconButton {...switchSide} color="secondaryText" />
            <IconButton {...toggle} color="secondaryText" />
          </View>
        )}
        <View style={styles.keys}>
          {isCompact && hasCandidates && <CandidateStrip />}
          <NumberBar size={size} onPaste={actions.paste} />
          <Keypad size={size} actions={actions} onHide={hideKeypad} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  panel: {
    overflow: 'hidden',
    borderTopLeftRadius: 28,
    borderTopRightRadius: 28,
    backgroundColor: palette.surface,
  },
  body: { flexDirection: 'row', paddingHorizontal: 12, paddingVertical: 4 },
  mirrored: { flexDirection: 'row-reverse' },
  rail: { width: '19%', alignItems: 'center', justifyContent: 'center', gap: 48 },
  keys: { flex: 1 },
}));
