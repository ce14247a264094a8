import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { DetailIcon } from './DetailIcon';
import { useCopyText } from '../shared/useCopyText';
import type { DetailItem } from './useDetailItems';

export function DetailRow({ item }: { item: DetailItem }): ReactElement {
  const copyText = useCopyText();
  const copyValue = (): void => copyText(item.value);
  return (
    <ListRow
      aria-label={item.accessibilityLabel}
      leading={<DetailIcon name={item.icon} />}
      title={item.value}
      subtitle={item.description}
      action={item.secondaryAction && <IconButton {...item.secondaryAction} />}
      onPress={item.onPress ?? copyValue}
      onLongPress={copyValue}
    />
  );
}
