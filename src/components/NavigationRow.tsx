import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

/** With larger text, the title and the value no longer fit side by side. */
const MAX_INLINE_FONT_SCALE = 1.3;

interface NavigationRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  onPress: () => void;
}

/** A row that opens another screen or a sheet. */
export function NavigationRow({ icon, value, ...rowProps }: NavigationRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isValueBelow = !rowProps.subtitle && fontScale > MAX_INLINE_FONT_SCALE;
  return (
    <ListRow
      {...rowProps}
      subtitle={isValueBelow ? value : rowProps.subtitle}
      leading={icon && <IconTile icon={icon} />}
      trailing={
        <>
          {value && !isValueBelow ? (
            <AppText color="secondaryText" numberOfLines={1} style={styles.value}>
              {value}
            </AppText>
          ) : null}
          <Icon name="chevron-right" size={20} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { maxWidth: '36%', marginRight: -8 },
});
