import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useTranslation } from '../../../components/TranslationContext';

/** Sits above a button that changes nicknames. */
export function BackupAssurance(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <Icon name="shield-check-outline" size={16} />
      <AppText
        variant="secondary"
        color="secondaryText"
        maxFontSizeMultiplier={1.3}
        style={styles.text}
      >
        {t('tagging.backedUpFirst')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  text: { flexShrink: 1 },
});
