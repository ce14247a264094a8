import type { ReactElement } from 'react';

import { useAppStore } from '../../stores/StoresContext';
import { CandidateList } from './CandidateList';
import { NoMatchActions } from './NoMatchActions';
import { Suggestions } from './Suggestions';

export function DialerResults({ onDrag }: { onDrag: () => void }): ReactElement {
  const hasInput = useAppStore('dialer', (state) => state.input !== '');
  const hasCandidates = useAppStore('dialer', (state) => state.candidates.length > 0);
  if (!hasInput) return <Suggestions />;
  return hasCandidates ? <CandidateList onDrag={onDrag} /> : <NoMatchActions />;
}
