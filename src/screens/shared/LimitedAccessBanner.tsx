import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Banner } from '../../components/Banner';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore, useServices } from '../../stores/StoresContext';
import { useRunAction } from './useRunAction';

/** Renders nothing unless the user shared only some contacts. */
export function LimitedAccessBanner({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement | null {
  const { t } = useTranslation();
  const { urlLauncher } = useServices();
  const runAction = useRunAction();
  const isLimited = useAppStore('contacts', (state) => state.permission === 'limited');
  if (!isLimited) return null;

  return (
    <View style={style}>
      <Banner
        icon="account-lock-outline"
        message={t('access.limited')}
        action={{
          label: t('access.limitedAction'),
          onPress: () => runAction(() => urlLauncher.openAppSettings()),
        }}
      />
    </View>
  );
}
