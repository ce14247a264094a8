import type { ReactElement } from 'react';

import type { LabeledAction } from './EmptyState';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface SheetAction extends LabeledAction {
  icon: IconName;
  description?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  message?: string;
  actions: readonly SheetAction[];
  /** Also called before the chosen action runs. */
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {actions.map(({ label, description, icon, isDestructive, onPress }, index) => (
        <ListRow
          key={index}
          title={label}
          subtitle={description}
          titleColor={isDestructive ? 'destructive' : 'text'}
          leading={<IconTile icon={icon} tone={isDestructive ? 'destructive' : 'accent'} />}
          onPress={() => {
            sheetProps.onClose();
            onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
