import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { PaperProvider, type MD3Theme } from 'react-native-paper';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Counts the calling component as an open sheet while it is mounted. */
export function useRegisterSheet(): void {
  const setSheetCount = useContext(SetSheetCountContext);
  if (!setSheetCount) throw new Error('useRegisterSheet requires a SheetHost');
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

interface SheetHostProps {
  theme: MD3Theme;
  children: ReactNode;
}

/**
 * Renders portals above `children`, and hides `children` from screen readers while a sheet is open.
 * Paper's Modal does not: `accessibilityViewIsModal` hides only its siblings, and only on iOS.
 */
export function SheetHost({ theme, children }: SheetHostProps): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;
  return (
    <SetSheetCountContext value={setSheetCount}>
      <PaperProvider theme={theme}>
        <View
          // A flattened view would reparent every native screen when these props change.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </PaperProvider>
    </SetSheetCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
