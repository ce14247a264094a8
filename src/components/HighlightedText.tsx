import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native';

import type { MarkedText } from '../services/names/textRange';
import { createStylesHook } from './theme/ThemeContext';

/** Renders inline spans, so it must be a child of `AppText`. `ranges` are sorted and disjoint. */
export function HighlightedText({ text, ranges }: MarkedText): ReactElement {
  const styles = useStyles();
  const spans: ReactNode[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    spans.push(
      text.slice(offset, start),
      <Text key={spans.length} testID="highlight" style={styles.match}>
        {text.slice(start, end)}
      </Text>,
    );
    offset = end;
  }
  return (
    <>
      {spans}
      {text.slice(offset)}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  match: { color: palette.accent, fontWeight: '700' },
}));
