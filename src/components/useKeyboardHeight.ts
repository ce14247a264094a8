import { useKeyboardState } from 'react-native-keyboard-controller';

/** Zero while the keyboard is closed. The window keeps its size on both platforms. */
export function useKeyboardHeight(): number {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}
