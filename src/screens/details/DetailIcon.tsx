import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../../components/Icon';

/** As wide as an `IconTile`, so that the text of every card starts in one column. */
export function DetailIcon({ name }: { name: IconName }): ReactElement {
  return (
    <View style={styles.column}>
      <Icon name={name} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: 36, alignItems: 'center' },
});
