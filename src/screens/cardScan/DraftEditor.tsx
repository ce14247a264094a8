import type { ReactElement, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import type { ScanDraft } from '../../services/cardScan/scanDraft';
import type { ContactFormValues } from '../../services/contacts/contactForm';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { getRowInputNames, type InputName } from '../editor/fieldOrder';
import { FormField } from '../editor/FormField';
import { RowListCard } from '../editor/RowListCard';
import { InputOrderContext } from '../editor/useFocusNextInput';
import { useRunAction } from '../shared/useRunAction';
import { CardPhoto } from './CardPhoto';
import { DraftWarning } from './DraftWarning';
import { fromFormValues, useDraftForm } from './useDraftForm';

interface DraftEditorProps {
  draft: ScanDraft;
  header: ReactNode;
  onSaved: () => void;
}

export function DraftEditor({ draft, header, onSaved }: DraftEditorProps): ReactElement {
  const { t, language } = useTranslation();
  const { cardScan } = useStores();
  const runAction = useRunAction();
  const confirm = useConfirm();
  const form = useDraftForm(draft);
  const isBusy = useAppStore('jobs', (state) => state.isBusy);

  function getInputNames(): InputName[] {
    return ['givenName', 'company', ...getRowInputNames(form.getValues(), language)];
  }

  function confirmDuplicate(): Promise<boolean> {
    return confirm({
      title: t('cardScan.duplicateTitle'),
      message: t('cardScan.duplicateMessage'),
      confirmLabel: t('cardScan.saveAnyway'),
    });
  }

  async function saveContact(values: ContactFormValues): Promise<void> {
    const { editDraft, saveDraft } = cardScan.getState();
    // Storing the last keystroke may have failed, and the save reads the stored draft.
    editDraft(draft.id, fromFormValues(values));
    let result = await saveDraft(draft.id, 'skip');
    if (result.outcome === 'duplicate' && (await confirmDuplicate())) {
      result = await saveDraft(draft.id, 'add');
    }
    if (result.outcome !== 'saved') return;
    showToast(t('editor.saved'));
    onSaved();
  }

  function submitForm(): void {
    // An invalid input is scrolled into view only when it gains the focus.
    Keyboard.dismiss();
    runAction(form.handleSubmit(saveContact));
  }

  const saveButton = (
    <Button label={t('cardScan.saveContact')} isBusy={isBusy} onPress={submitForm} />
  );

  return (
    <Screen header={header} footer={saveButton}>
      <ScrollContent>
        <CardPhoto imageKey={draft.imageKey} />
        <DraftWarning draft={draft} />
        <FormProvider {...form}>
          <InputOrderContext value={getInputNames}>
            <Card>
              <FormField name="givenName" label={t('fields.name')} />
              <FormField name="company" label={t('fields.company')} />
            </Card>
            <RowListCard list="phones" />
            <RowListCard list="emails" />
          </InputOrderContext>
        </FormProvider>
      </ScrollContent>
    </Screen>
  );
}
