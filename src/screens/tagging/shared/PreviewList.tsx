import type { ReactElement, ReactNode } from 'react';

import { LoadingState } from '../../../components/LoadingState';
import { Section } from '../../../components/Section';
import { useTranslation } from '../../../components/TranslationContext';
import type { NicknameChange } from '../../../services/tagging/previewRequest';
import { ContactRow } from '../../shared/ContactRow';
import { CardList } from './CardList';
import { MessageCard, type MessageCardProps } from './MessageCard';
import { NicknameDiff } from './TagLine';

interface PreviewListProps {
  /** Null while the preview is computed. */
  changes: readonly NicknameChange[] | null;
  header: ReactNode;
  emptyMessage: MessageCardProps;
}

/** Every nickname that an operation would change, under the controls that define the operation. */
export function PreviewList({ changes, header, emptyMessage }: PreviewListProps): ReactElement {
  const { t } = useTranslation();
  const count = changes?.length ?? 0;
  return (
    <CardList
      items={changes ?? []}
      getKey={(change) => change.contact.id}
      renderRow={({ contact, before, after }) => (
        <ContactRow contact={contact} subtitle="">
          <NicknameDiff before={before} after={after} />
        </ContactRow>
      )}
      header={
        <>
          {header}
          {count > 0 && <Section title={t('tagging.previewTitle', { count })} />}
        </>
      }
      emptyContent={
        changes ? (
          <MessageCard {...emptyMessage} />
        ) : (
          <LoadingState message={t('common.preparing')} />
        )
      }
    />
  );
}
