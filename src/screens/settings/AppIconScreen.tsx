import type { ReactElement } from 'react';

import { useConfirm } from '../../components/ConfirmProvider';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { APP_ICON_NAMES, type AppIconName } from '../../services/platform/system';
import { useAppStore, useServices } from '../../stores/StoresContext';
import { AppIconImage } from './AppIconImage';
import { ChoiceGrid } from './ChoiceGrid';
import { ChoiceTile } from './ChoiceTile';

export function AppIconScreen(): ReactElement {
  const { t } = useTranslation();
  const { appIcons } = useServices();
  const confirm = useConfirm();
  const { icon, setAppIcon } = useAppStore('settings', (state) => state);

  function confirmClosing(): Promise<boolean> {
    return confirm({
      title: t('settings.iconClosesAppTitle'),
      message: t('settings.iconClosesAppMessage'),
      confirmLabel: t('settings.changeIcon'),
    });
  }

  async function selectIcon(name: AppIconName): Promise<void> {
    if (name === icon) return;
    if (appIcons.closesAppOnChange && !(await confirmClosing())) return;
    await setAppIcon(name).catch(() => showToast(t('settings.iconFailed')));
  }

  return (
    <Screen header={<StackHeader title={t('settings.appIcon')} />}>
      <ScrollContent>
        <ChoiceGrid columnCount={2}>
          {APP_ICON_NAMES.map((name) => (
            <ChoiceTile
              key={name}
              label={t(`settings.icons.${name}`)}
              isSelected={name === icon}
              onPress={() => void selectIcon(name)}
            >
              <AppIconImage name={name} />
            </ChoiceTile>
          ))}
        </ChoiceGrid>
      </ScrollContent>
    </Screen>
  );
}
