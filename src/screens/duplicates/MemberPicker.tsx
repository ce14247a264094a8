import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useTranslation } from '../../components/TranslationContext';
import { useAppStore } from '../../stores/StoresContext';
import { describeMember } from './describeMember';
import { MemberRow } from './MemberRow';
import type { MergeDraft } from './useMergeDraft';

interface MemberPickerProps {
  draft: MergeDraft;
  footnote?: string;
}

/** Lets the user exclude members and choose the kept contact. */
export function MemberPicker({ draft, footnote }: MemberPickerProps): ReactElement {
  const { t } = useTranslation();
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  const [isChoosingKept, setIsChoosingKept] = useState(false);
  const contacts = draft.sources.map((source) => source.contact);

  return (
    <Section title={t('duplicates.review.members')} footnote={footnote}>
      <RowCard>
        {contacts.map((contact) =>
          contact === draft.kept.contact ? (
            <MemberRow key={contact.id} contact={contact} isKept />
          ) : (
            <MemberRow
              key={contact.id}
              contact={contact}
              isKept={false}
              isChecked={draft.otherIds.includes(contact.id)}
              onPress={() => draft.toggleMember(contact.id)}
            />
          ),
        )}
        <Button
          variant="text"
          icon="swap-vertical"
          label={t('duplicates.review.changeKept')}
          onPress={() => setIsChoosingKept(true)}
          style={styles.changeKept}
        />
      </RowCard>
      {isChoosingKept && (
        <Sheet
          title={t('duplicates.review.keptTitle')}
          message={t('duplicates.review.keptMessage')}
          onClose={() => setIsChoosingKept(false)}
        >
          {contacts.map((contact) => {
            const { title, details } = describeMember(contact, defaultRegion, t);
            return (
              <ChoiceRow
                key={contact.id}
                role="radio"
                title={title}
                subtitle={details.join('\n')}
                isChecked={contact === draft.kept.contact}
                onPress={() => {
                  setIsChoosingKept(false);
                  draft.setKeptId(contact.id);
                }}
              />
            );
          })}
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  changeKept: { minHeight: 48, borderRadius: 0 },
});
