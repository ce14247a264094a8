import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { CardSegment } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import { getAvatarInitials } from '../../services/names/avatarInitials';
import { getDisplayName } from '../../services/names/displayName';
import { ContactRow } from '../shared/ContactRow';
import type { ImportListItem } from './importListItems';

interface ImportListProps {
  items: readonly ImportListItem[];
  /** Scrolls with the list, above its first item. */
  children: ReactNode;
}

export function ImportList({ items, children }: ImportListProps): ReactElement {
  return (
    <FlashList
      data={items}
      getItemType={(item) => item.type}
      renderItem={({ item }) => <ImportListRow item={item} />}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

function ImportListRow({ item }: { item: ImportListItem }): ReactElement {
  const { t } = useTranslation();

  if (item.type === 'heading') {
    return (
      <View style={styles.heading}>
        <AppText role="heading" variant="button">
          {t(item.titleKey)}
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {t(item.messageKey)}
        </AppText>
      </View>
    );
  }

  if (item.type === 'problem') {
    return (
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <ListRow
          numberOfLines={1}
          leading={<IconTile icon="alert-outline" tone="warning" size={44} />}
          title={item.problem.name ?? t('common.noName')}
          subtitle={t('transfer.cardPosition', { position: item.problem.position })}
        />
      </CardSegment>
    );
  }

  const { contact, hasNamesake } = item.addition;
  return (
    <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
      <ContactRow
        contact={contact}
        leading={<Avatar name={getDisplayName(contact)} initials={getAvatarInitials(contact)} />}
        trailing={hasNamesake && <Badge label={t('transfer.preview.sameName')} />}
      />
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN, paddingTop: 4 },
  header: { gap: 12 },
  heading: { gap: 2, paddingTop: 20, paddingBottom: 8 },
});
