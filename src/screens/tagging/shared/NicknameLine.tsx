import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useTranslation } from '../../../components/TranslationContext';

const LABEL_WIDTHS = { en: 54, zh: 30 };

interface NicknameLineProps {
  label: string;
  nickname: string | null;
}

/** A nickname after a short label such as "Before". Stacked lines align. */
export function NicknameLine({ label, nickname }: NicknameLineProps): ReactElement {
  const { t, language } = useTranslation();
  return (
    <View style={styles.line}>
      <AppText
        variant="secondary"
        color="secondaryText"
        style={{ minWidth: LABEL_WIDTHS[language] }}
      >
        {label}
      </AppText>
      <AppText
        variant="secondary"
        color={nickname === null ? 'secondaryText' : 'text'}
        style={styles.value}
      >
        {nickname ?? t('tagging.noNickname')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  value: { flexShrink: 1 },
});
