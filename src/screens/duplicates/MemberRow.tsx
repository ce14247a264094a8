import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { useTranslation } from '../../components/TranslationContext';
import type { ContactSummary } from '../../services/contacts/contact';
import { useAppStore } from '../../stores/StoresContext';
import { ContactRow } from '../shared/ContactRow';
import { DETAIL_SEPARATOR } from '../shared/useNumberText';
import { describeMember } from './describeMember';

interface MemberRowProps {
  contact: ContactSummary;
  isKept: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress?: () => void;
}

/** A member of a group, with the details that tell it from the others. */
export function MemberRow({ contact, isKept, ...rowProps }: MemberRowProps): ReactElement {
  const { t } = useTranslation();
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  const { title, details } = describeMember(contact, defaultRegion, t);
  const [firstDetail = '', ...otherDetails] = details;
  return (
    <ContactRow
      {...rowProps}
      contact={contact}
      numberOfLines={2}
      title={title}
      subtitle={firstDetail}
      trailing={isKept && <Badge label={t('duplicates.keep')} />}
    >
      {otherDetails.length > 0 && (
        <AppText variant="secondary" color="secondaryText" numberOfLines={2}>
          {otherDetails.join(DETAIL_SEPARATOR)}
        </AppText>
      )}
    </ContactRow>
  );
}
