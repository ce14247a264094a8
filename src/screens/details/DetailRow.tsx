import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useCopyText } from './useCopyText';
import type { DetailItem } from './useDetailItems';

export function DetailRow({ item }: { item: DetailItem }): ReactElement {
  const copyText = useCopyText();
  const copyValue = (): void => copyText(item.value);
  return (
    <ListRow
      aria-label={item.accessibilityLabel}
      leading={<Icon name={item.icon} size={22} />}
      title={item.value}
      subtitle={item.description}
      action={item.secondaryAction && <IconButton {...item.secondaryAction} />}
      onPress={item.onPress ?? copyValue}
      onLongPress={copyValue}
    />
  );
}
