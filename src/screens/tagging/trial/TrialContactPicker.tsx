import { useMemo, type ReactElement } from 'react';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { HeaderBar } from '../../../components/ScreenHeader';
import { useTranslation } from '../../../components/TranslationContext';
import type { NamedContact } from '../../../services/tagging/namedContact';
import { ContactSearchList } from '../../shared/ContactSearchList';
import { useBackButton } from '../../shared/useBackButton';

interface TrialContactPickerProps {
  candidates: readonly NamedContact[];
  onChoose: (contactId: string) => void;
  onClose: () => void;
}

export function TrialContactPicker({
  candidates,
  onChoose,
  onClose,
}: TrialContactPickerProps): ReactElement {
  const { t } = useTranslation();
  const contacts = useMemo(() => candidates.map(({ contact }) => contact), [candidates]);
  useBackButton(true, onClose);

  const closeButton = (
    <IconButton icon="close" label={t('common.cancel')} color="text" onPress={onClose} />
  );
  return (
    <Screen header={<HeaderBar leading={closeButton} title={t('tagging.trial.chooseContact')} />}>
      <ContactSearchList
        contacts={contacts}
        onPressContact={({ id }) => {
          onChoose(id);
          onClose();
        }}
      />
    </Screen>
  );
}
