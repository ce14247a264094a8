import type { ReactElement } from 'react';

import { Icon, type IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';

interface EditorActionRowProps {
  icon: IconName;
  title: string;
  onPress: () => void;
}

/** A row that adds or reveals fields. */
export function EditorActionRow({ icon, ...rowProps }: EditorActionRowProps): ReactElement {
  return (
    <ListRow {...rowProps} titleColor="accent" leading={<Icon name={icon} color="accent" />} />
  );
}
