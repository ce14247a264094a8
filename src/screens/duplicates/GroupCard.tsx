import { useNavigation } from '@react-navigation/native';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Divider, RowCard } from '../../components/Card';
import { SCREEN_MARGIN } from '../../components/theme/metrics';
import { showToast } from '../../components/Toast';
import { useTranslation } from '../../components/TranslationContext';
import { formatPhoneNumber } from '../../services/contacts/phoneNumber';
import {
  getContactIds,
  type DuplicateGroup,
  type Evidence,
} from '../../services/duplicates/duplicateGroup';
import { useAppStore, useStores } from '../../stores/StoresContext';
import { useRunAction } from '../shared/useRunAction';
import { MemberRow } from './MemberRow';

const MAX_VISIBLE_MEMBER_COUNT = 4;

export const GroupCard = memo(function GroupCard({
  group,
}: {
  group: DuplicateGroup;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useRunAction();
  const { duplicates } = useStores();
  const { contacts, reviewReason } = group;
  const hiddenCount = contacts.length - MAX_VISIBLE_MEMBER_COUNT;

  function dismissGroup(): void {
    const dismissalId = duplicates.getState().dismissGroup(group);
    showToast(t('duplicates.dismissed'), {
      label: t('common.undo'),
      onPress: () => runAction(() => duplicates.getState().removeDismissals([dismissalId])),
    });
  }

  return (
    <RowCard>
      <View testID="duplicate-group">
        <View style={styles.header}>
          <EvidenceLines evidence={group.evidence} />
          {reviewReason && (
            <Badge tone="warning" label={t(`duplicates.reasonBadge.${reviewReason}`)} />
          )}
        </View>
        {contacts.slice(0, MAX_VISIBLE_MEMBER_COUNT).map((contact, index) => (
          // The index is the key, so the list can recycle the rows for another group.
          <Fragment key={index}>
            {index > 0 && <Divider />}
            <MemberRow
              contact={contact}
              isKept={index === 0}
              onPress={() => navigation.navigate('ContactDetails', { contactId: contact.id })}
            />
          </Fragment>
        ))}
        {hiddenCount > 0 && (
          <AppText variant="secondary" color="secondaryText" style={styles.hiddenCount}>
            {t('duplicates.moreContacts', { count: hiddenCount })}
          </AppText>
        )}
        <View style={styles.actions}>
          <Button
            variant="text"
            label={t('duplicates.notTheSame')}
            onPress={() => runAction(dismissGroup)}
            style={styles.action}
          />
          <Button
            variant="tonal"
            isCompact
            label={t('duplicates.reviewMerge')}
            onPress={() =>
              navigation.navigate('MergeReview', { contactIds: getContactIds(group), reviewReason })
            }
            style={styles.action}
          />
        </View>
      </View>
    </RowCard>
  );
});

/** One line for the first number and the first email address. A shared name shows only alone. */
function EvidenceLines({ evidence }: { evidence: readonly Evidence[] }): ReactElement {
  const { t } = useTranslation();
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  const phone = evidence.find(({ kind }) => kind === 'phone');
  const email = evidence.find(({ kind }) => kind === 'email');
  const lines = [
    phone && `${t('duplicates.evidence.phone')} · ${formatPhoneNumber(phone.value, defaultRegion)}`,
    email && `${t('duplicates.evidence.email')} · ${email.value}`,
  ].filter((line) => line !== undefined);
  return (
    <AppText variant="label" color="secondaryText" style={styles.evidence}>
      {lines.join('\n') || t('duplicates.evidence.name')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 14,
    paddingBottom: 2,
  },
  evidence: { maxWidth: '100%' },
  hiddenCount: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, padding: 12, paddingTop: 4 },
  action: { flexGrow: 1, paddingHorizontal: 6 },
});
