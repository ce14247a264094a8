import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactSummary } from '../../services/contacts/contact';
import { filterPresentTags } from '../../services/tagging/nicknameText';
import { getUserNickname } from '../../services/tagging/userNickname';
import { DetailIcon } from './DetailIcon';
import { useCopyText } from '../shared/useCopyText';

interface NicknameCardProps {
  contact: ContactSummary;
  appliedTags: readonly string[];
}

/** The user's own nickname text, with the app's tags as badges. */
export function NicknameCard({ contact, appliedTags }: NicknameCardProps): ReactElement {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const copyText = useCopyText();
  const { id: contactId, nickname } = contact;
  const userNickname = getUserNickname(nickname, appliedTags);
  const tags = filterPresentTags(nickname, appliedTags);

  return (
    <RowCard>
      <ListRow
        leading={<DetailIcon name="tag-outline" />}
        title={userNickname ?? t(tags.length > 0 ? 'details.searchTags' : 'details.addTags')}
        subtitle={userNickname && t('details.nicknameAndTags')}
        trailing={<Icon name="chevron-right" size={20} />}
        onPress={() => navigation.navigate('TagSettings', { contactId })}
        onLongPress={nickname ? () => copyText(nickname) : undefined}
      >
        {tags.length > 0 && (
          <View style={styles.tags}>
            {tags.map((tag) => (
              <Badge key={tag} label={tag} />
            ))}
          </View>
        )}
      </ListRow>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6, marginBottom: 2 },
});
