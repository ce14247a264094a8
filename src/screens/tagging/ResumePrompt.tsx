import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Sheet } from '../../components/Sheet';
import { useTranslation } from '../../components/TranslationContext';
import { getCompletedCount, isResumable } from '../../services/tagging/operation';
import { hasContactsAccess } from '../../stores/contactsStore';
import { useAppStore } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';
import { getRequestTitle } from './shared/tagLabels';
import { useRunOperation } from './shared/useRunOperation';

/** Offers to resume an interrupted operation. Once dismissed, Operation History keeps the offer. */
export function ResumePrompt(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const runOperation = useRunOperation((operationId) =>
    navigation.navigate('OperationSummary', { operationId }),
  );
  const operation = useAppStore('operations', (state) => state.operations.find(isResumable));
  const discardOperation = useAppStore('operations', (state) => state.discardOperation);
  const isBusy = useAppStore('jobs', (state) => state.isBusy);
  const hasAccess = useAppStore('contacts', (state) => hasContactsAccess(state.permission));
  const [dismissedId, setDismissedId] = useState<number | null>(null);
  if (!operation || operation.id === dismissedId || isBusy || !hasAccess) return null;

  const title = getRequestTitle(t, operation.request);
  const completed = getCompletedCount(operation);
  const total = completed + operation.remainingCount;
  return (
    <Sheet
      title={t('tagging.resume.title')}
      message={t('tagging.resume.message', { operation: title, completed, total })}
      onClose={() => setDismissedId(operation.id)}
      footer={
        <>
          <ProgressBar label={title} completedCount={completed} totalCount={total} />
          <AppText variant="secondary" color="secondaryText" style={styles.hint}>
            {t('tagging.resume.keepHint')}
          </AppText>
          <Button
            label={t('tagging.resume.resume')}
            onPress={() => runOperation(({ resumeOperation }) => resumeOperation(operation.id))}
          />
          <Button
            variant="text"
            label={t('tagging.resume.discard')}
            onPress={() => runAction(() => discardOperation(operation.id))}
          />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: 12 },
});
