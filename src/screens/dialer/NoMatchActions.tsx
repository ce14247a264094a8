import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore } from '../../stores/StoresContext';
import { useNumberActions } from '../shared/useNumberActions';
import { DETAIL_SEPARATOR, useNumberText } from '../shared/useNumberText';

export function NoMatchActions(): ReactElement {
  const { t } = useTranslation();
  const input = useAppStore('dialer', (state) => state.input);
  const region = useNumberText().findRegion(input);
  const { createContact, addToContact, sendText } = useNumberActions(input);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Section title={t('dialer.noMatch') + (region ? DETAIL_SEPARATOR + region : '')}>
        <RowCard>
          {[createContact, addToContact, sendText].map(({ icon, label, onPress }) => (
            <ListRow
              key={icon}
              title={label}
              leading={<IconTile icon={icon} />}
              onPress={onPress}
            />
          ))}
        </RowCard>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', padding: SCREEN_MARGIN },
});
