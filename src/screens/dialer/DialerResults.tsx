import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ROW_HEIGHT } from '../../components/theme/metrics';
import { useAppStore } from '../../stores/StoresContext';
import { CandidateList } from './CandidateList';
import { NoMatchActions } from './NoMatchActions';
import { Suggestions } from './Suggestions';

/** Used until the first layout. */
const ESTIMATED_HEIGHT = 6 * ROW_HEIGHT;

export function DialerResults({ onDrag }: { onDrag: () => void }): ReactElement {
  const hasInput = useAppStore('dialer', (state) => state.input !== '');
  const hasCandidates = useAppStore('dialer', (state) => state.candidates.length > 0);
  const [height, setHeight] = useState(ESTIMATED_HEIGHT);

  return (
    <View style={styles.results} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {!hasInput && <Suggestions />}
      {hasInput && !hasCandidates && <NoMatchActions />}
      <CandidateList viewportHeight={height} onDrag={onDrag} />
    </View>
  );
}

const styles = StyleSheet.create({
  results: { flex: 1 },
});
