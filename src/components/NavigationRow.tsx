import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

interface NavigationRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value?: string;
  onPress: () => void;
}

/** A row that opens another screen or a sheet. */
export function NavigationRow({ icon, value, ...rowProps }: NavigationRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      leading={icon && <IconTile icon={icon} />}
      trailing={
        <>
          {value ? (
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
