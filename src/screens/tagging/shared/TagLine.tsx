import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { compareWords } from '../../../services/tagging/nicknameText';

/** Badges and short text that wrap as one line. */
export function TagLine({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.line}>{children}</View>;
}

interface NicknameDiffProps {
  before: string | null;
  after: string | null;
}

/** The words that stay, then a badge for each removed and each added word. */
export function NicknameDiff({ before, after }: NicknameDiffProps): ReactElement {
  const { keptWords, removedWords, addedWords } = compareWords(before, after);
  return (
    <TagLine>
      {keptWords.length > 0 && (
        <AppText variant="secondary" color="secondaryText" numberOfLines={2} style={styles.text}>
          {keptWords.join(' ')}
        </AppText>
      )}
      {removedWords.map((word, index) => (
        <Badge key={index} tone="destructive" label={`− ${word}`} />
      ))}
      {addedWords.map((word, index) => (
        <Badge key={index} label={`+ ${word}`} />
      ))}
    </TagLine>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4, marginTop: 2 },
  text: { flexShrink: 1, marginRight: 2 },
});
