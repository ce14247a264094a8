import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { showToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useTranslation } from '../../components/TranslationContext';
import { createContact } from '../../services/contacts/contact';
import type { ContactFormValues } from '../../services/contacts/contactForm';
import { getAvatarInitials } from '../../services/names/avatarInitials';
import { getDisplayName } from '../../services/names/displayName';
import type { ImageSource, PickedAvatar } from '../../services/platform/images';
import { useServices } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';

const NAME_INPUTS = ['givenName', 'middleName', 'familyName', 'company'] as const;

const SOURCE_OPTIONS = [
  { source: 'camera', icon: 'camera-outline', labelKey: 'editor.takePhoto' },
  { source: 'library', icon: 'image-outline', labelKey: 'editor.choosePhoto' },
] as const;

interface PhotoFieldProps {
  photoUri: string | null;
  /** Receives null when the photo is removed. */
  onChange: (photo: PickedAvatar | null) => void;
}

export function PhotoField({ photoUri, onChange }: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { camera, imagePicker, urlLauncher } = useServices();
  const runAction = useRunAction();
  const [givenName, middleName, familyName, company] = useWatch<
    ContactFormValues,
    typeof NAME_INPUTS
  >({ name: NAME_INPUTS });
  const contact = createContact({ givenName, middleName, familyName, company });
  // Null while the sheet is closed.
  const [deniedSources, setDeniedSources] = useState<ImageSource[] | null>(null);
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => runAction(() => urlLauncher.openAppSettings()),
  };

  async function openSheet(): Promise<void> {
    const sources: ImageSource[] = [];
    if ((await camera.getPermission()) === 'denied') sources.push('camera');
    if ((await imagePicker.getLibraryPermission()) === 'denied') sources.push('library');
    setDeniedSources(sources);
  }

  async function pickPhoto(source: ImageSource): Promise<void> {
    if (source === 'camera' && (await camera.requestPermission()) !== 'granted') {
      return showToast(t('editor.cameraDenied'), settingsAction);
    }
    try {
      const photo = await imagePicker.pickAvatar(source);
      if (photo) onChange(photo);
    } catch {
      showToast(t('editor.photoFailed'));
    }
  }

  function getActions(hiddenSources: ImageSource[]): SheetAction[] {
    const actions: SheetAction[] = SOURCE_OPTIONS.filter(
      ({ source }) => !hiddenSources.includes(source),
    ).map(({ source, icon, labelKey }) => ({
      icon,
      label: t(labelKey),
      onPress: () => runAction(() => pickPhoto(source)),
    }));
    if (hiddenSources.length > 0) actions.push({ ...settingsAction, icon: 'cog-outline' });
    if (photoUri) {
      actions.push({
        icon: 'trash-can-outline',
        label: t('editor.removePhoto'),
        isDestructive: true,
        onPress: () => onChange(null),
      });
    }
    return actions;
  }

  return (
    <>
      <Touchable feedback="fade" onPress={() => runAction(openSheet)} style={styles.button}>
        <Avatar
          name={getDisplayName(contact)}
          initials={getAvatarInitials(contact)}
          photoUri={photoUri}
          size={88}
        />
        <AppText variant="button" color="accent">
          {t(photoUri ? 'editor.changePhoto' : 'editor.addPhoto')}
        </AppText>
      </Touchable>
      {deniedSources && (
        <ActionSheet
          title={t('fields.photo')}
          message={deniedSources.map((source) => t(`editor.${source}Denied`)).join('\n')}
          actions={getActions(deniedSources)}
          onClose={() => setDeniedSources(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', alignItems: 'center', gap: 8 },
});
