import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '../../../components/Card';
import { SCREEN_MARGIN } from '../../../components/theme/metrics';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  emptyContent?: ReactElement;
}

/** A virtualized list whose rows form one card. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  emptyContent,
}: CardListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={<View style={styles.empty}>{emptyContent}</View>}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN, paddingTop: 4 },
  empty: { paddingTop: 8 },
  header: { gap: 16, paddingBottom: 8 },
});
