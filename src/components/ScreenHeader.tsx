import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SCREEN_MARGIN } from './theme/metrics';
import { useTranslation } from './TranslationContext';

interface HeaderProps {
  title?: string;
  /** `IconButton`s or text `Button`s. */
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: HeaderProps): ReactElement {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <AppText
        role="heading"
        variant="tabTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions}
    </View>
  );
}

export function StackHeader(props: HeaderProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const backButton = (
    <IconButton
      icon="arrow-left"
      label={t('common.back')}
      color="text"
      onPress={() => navigation.goBack()}
    />
  );
  return <HeaderBar leading={backButton} {...props} />;
}

export function HeaderBar({
  leading,
  title,
  actions,
}: HeaderProps & { leading: ReactNode }): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 60, padding: 6 },
  tabHeader: { paddingLeft: SCREEN_MARGIN },
  title: { flex: 1 },
});
