import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { createStylesHook } from '../../components/theme/ThemeContext';

interface CallNoteProps {
  note: string;
  numberOfLines?: number;
}

export function CallNote({ note, numberOfLines }: CallNoteProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <AppText variant="secondary" numberOfLines={numberOfLines}>
        {note}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  note: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 12,
    borderTopLeftRadius: 4,
    backgroundColor: palette.accentContainer,
  },
}));
