import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const ROLE_ICONS = {
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
} as const;

interface ChoiceRowProps extends Omit<ListRowProps, 'role' | 'aria-checked' | 'trailing'> {
  role?: keyof typeof ROLE_ICONS;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow({
  role = 'checkbox',
  isChecked,
  ...props
}: ChoiceRowProps): ReactElement {
  const { checked, unchecked } = ROLE_ICONS[role];
  return (
    <ListRow
      {...props}
      role={role}
      aria-checked={isChecked}
      trailing={isChecked ? <Icon name={checked} color="accent" /> : <Icon name={unchecked} />}
    />
  );
}
