import { useState, type ReactElement } from 'react';

import { Button } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useTranslation } from '../../../components/TranslationContext';
import { useServices, useStores } from '../../../stores/StoresContext';
import { useRunAction } from '../../shared/useRunAction';

const TOPIC_ICONS = { nickname: 'tag-outline', display: 'cellphone', sync: 'sync' } as const;

interface NicknameNotice {
  /** The screen renders this. */
  noticeSheet: ReactElement | null;
  runAfterNotice(write: () => unknown): void;
}

/** Explains nicknames once, before the first tag write. */
export function useNicknameNotice(): NicknameNotice {
  const { settings } = useStores();
  const runAction = useRunAction();
  const [pending, setPending] = useState<{ write: () => unknown } | null>(null);

  function acceptNotice(): void {
    setPending(null);
    runAction(() => {
      settings.getState().updateSettings({ hasSeenNicknameNotice: true });
      return pending?.write();
    });
  }

  return {
    noticeSheet: pending && (
      <NoticeSheet onAccept={acceptNotice} onClose={() => setPending(null)} />
    ),
    runAfterNotice(write) {
      if (settings.getState().hasSeenNicknameNotice) runAction(write);
      else setPending({ write });
    },
  };
}

interface NoticeSheetProps {
  onAccept: () => void;
  onClose: () => void;
}

function NoticeSheet({ onAccept, onClose }: NoticeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { addressBook } = useServices();
  const topics: (keyof typeof TOPIC_ICONS)[] = addressBook.prefersNicknames
    ? ['nickname', 'display', 'sync']
    : ['nickname', 'sync'];

  return (
    <Sheet
      title={t('tagging.notice.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.continue')} onPress={onAccept} />
          <Button variant="text" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      {topics.map((topic) => (
        <ListRow
          key={topic}
          leading={<IconTile icon={TOPIC_ICONS[topic]} />}
          title={t(`tagging.notice.${topic}Title`)}
          subtitle={t(`tagging.notice.${topic}Message`)}
        />
      ))}
    </Sheet>
  );
}
