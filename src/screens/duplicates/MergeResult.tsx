import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import type { Contact } from '../../services/contacts/contact';
import { RETENTION_DAYS } from '../../services/contacts/recycleBinRetention';
import type { MergeConflict } from '../../services/duplicates/mergePlan';
import { getAvatarInitials } from '../../services/names/avatarInitials';
import { getContactTitle, getDisplayName } from '../../services/names/displayName';
import { useAppStore } from '../../stores/StoresContext';
import { listResultValues } from './listResultValues';

interface MergeResultProps {
  title: string;
  before: Contact;
  after: Contact;
  isPhotoAdded: boolean;
}

/** The merged contact, with a badge on each value that came from another member. */
export function MergeResult({
  title,
  before,
  after,
  isPhotoAdded,
}: MergeResultProps): ReactElement {
  const translator = useTranslation();
  const { t } = translator;
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  return (
    <Section title={title}>
      <RowCard>
        <View style={styles.identity}>
          <Avatar
            name={getDisplayName(after)}
            initials={getAvatarInitials(after)}
            photoUri={after.imageUri}
            size={56}
          />
          <View style={styles.name}>
            <AppText variant="title">{getContactTitle(after) || t('common.noName')}</AppText>
            {isPhotoAdded && <Badge label={t('duplicates.result.photoAdded')} />}
          </View>
        </View>
        {listResultValues(before, after, translator, defaultRegion).map((value, index) => (
          <ListRow
            key={index}
            title={value.text}
            subtitle={value.label}
            trailing={value.isAdded && <Badge label={t('duplicates.result.added')} />}
          />
        ))}
      </RowCard>
    </Section>
  );
}

export function ConflictList({
  conflicts,
}: {
  conflicts: readonly MergeConflict[];
}): ReactElement | null {
  const { t, formatBirthday } = useTranslation();
  if (conflicts.length === 0) return null;

  function formatConflict(conflict: MergeConflict): string {
    if (conflict.field === 'photo') return t('duplicates.result.otherPhoto');
    return conflict.field === 'birthday' ? formatBirthday(conflict.value) : conflict.value;
  }

  return (
    <Section
      title={t('duplicates.result.conflicts')}
      footnote={t('duplicates.result.conflictsFootnote', { days: RETENTION_DAYS })}
    >
      <RowCard>
        {conflicts.map((conflict, index) => (
          <ListRow
            key={index}
            title={formatConflict(conflict)}
            subtitle={t(`fields.${conflict.field}`)}
            trailing={<Icon name="alert-outline" size={20} color="warning" />}
          />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: SCREEN_MARGIN },
  name: { flex: 1, alignItems: 'flex-start', gap: 4 },
});
