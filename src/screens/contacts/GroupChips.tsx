import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../components/Chip';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore } from '../../stores/StoresContext';

interface GroupChipsProps {
  selectedGroupId: number | null;
  onSelectGroup: (groupId: number | null) => void;
  onManageGroups: () => void;
}

export function GroupChips({
  selectedGroupId,
  onSelectGroup,
  onManageGroups,
}: GroupChipsProps): ReactElement {
  const { t } = useTranslation();
  const groups = useAppStore('groups', (state) => state.groups);
  const contactCount = useAppStore('contacts', (state) => state.contacts.length);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('contacts.all', { count: contactCount })}
        isSelected={selectedGroupId === null}
        onPress={() => onSelectGroup(null)}
      />
      {groups.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === selectedGroupId}
          onPress={() => onSelectGroup(id)}
        />
      ))}
      <Chip icon="pencil-outline" label={t('groups.editGroups')} onPress={onManageGroups} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 6 },
});
