import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { RowCard } from '../../../components/Card';
import { SCREEN_MARGIN } from '../../../components/theme/metrics';
import { useTranslation } from '../../../components/TranslationContext';
import type { ContactSummary } from '../../../services/contacts/contact';
import { toKeypadDigits } from '../../../services/names/keypad';
import { ContactRow } from '../../shared/ContactRow';
import { TagLine } from '../shared/TagLine';

interface NicknamePreviewCardProps {
  contact: ContactSummary;
  nickname: string | null;
  tags: readonly string[];
}

export function NicknamePreviewCard({
  contact,
  nickname,
  tags,
}: NicknamePreviewCardProps): ReactElement {
  const { t } = useTranslation();
  const digitSequences = [...new Set(tags.map(toKeypadDigits))].filter((digits) => digits !== '');
  return (
    <RowCard>
      <ContactRow contact={contact} />
      <View style={styles.preview}>
        <AppText variant="label" color="secondaryText">
          {t('tagging.single.preview')}
        </AppText>
        <AppText variant="title" color={nickname === null ? 'secondaryText' : 'text'}>
          {nickname ?? t('tagging.noNickname')}
        </AppText>
        <TagLine>
          <AppText variant="secondary" color="secondaryText" style={styles.digitsLabel}>
            {t(digitSequences.length > 0 ? 'tagging.single.digits' : 'tagging.single.noDigits')}
          </AppText>
          {digitSequences.map((digits) => (
            <Badge key={digits} label={digits} />
          ))}
        </TagLine>
      </View>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  preview: { gap: 4, padding: SCREEN_MARGIN },
  digitsLabel: { flexShrink: 1, marginRight: 4, paddingVertical: 1 },
});
