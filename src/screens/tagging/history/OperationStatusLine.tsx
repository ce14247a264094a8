import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { useTranslation } from '../../../components/TranslationContext';
import type { Operation } from '../../../services/tagging/operation';
import { TagLine } from '../shared/TagLine';

interface OperationStatusLineProps {
  operation: Operation;
  isUndone: boolean;
}

/** The start time, with a badge unless the operation is complete and still in effect. */
export function OperationStatusLine({
  operation,
  isUndone,
}: OperationStatusLineProps): ReactElement {
  const { t, formatDayAndTime } = useTranslation();
  const status = isUndone ? 'undone' : getIncompleteStatus(operation);
  return (
    <TagLine>
      <AppText variant="secondary" color="secondaryText" style={styles.time}>
        {formatDayAndTime(operation.startedAt)}
      </AppText>
      {status && (
        <Badge
          tone={status === 'interrupted' ? 'warning' : 'neutral'}
          label={t(`tagging.history.${status}`)}
        />
      )}
    </TagLine>
  );
}

function getIncompleteStatus(operation: Operation): 'interrupted' | 'stopped' | null {
  if (operation.finishedAt === null) return 'interrupted';
  return operation.remainingCount > 0 ? 'stopped' : null;
}

const styles = StyleSheet.create({
  time: { marginRight: 4 },
});
