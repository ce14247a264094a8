import type { ReactElement } from 'react';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { HeaderBar } from './ScreenHeader';
import { useTranslation } from './TranslationContext';

interface SelectionHeaderProps {
  selectedCount: number;
  isAllSelected: boolean;
  onToggleAll: () => void;
  onClose: () => void;
}

/** Replaces a screen's header while the user selects rows. */
export function SelectionHeader({
  selectedCount,
  isAllSelected,
  onToggleAll,
  onClose,
}: SelectionHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeaderBar
      leading={<IconButton icon="close" label={t('common.done')} color="text" onPress={onClose} />}
      title={t('common.selectedCount', { count: selectedCount })}
      actions={
        <Button
          variant="text"
          label={t(isAllSelected ? 'common.deselectAll' : 'common.selectAll')}
          onPress={onToggleAll}
        />
      }
    />
  );
}
