import { memo, useEffect, type ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import type { ContactSummary } from '../../services/contacts/contact';
import { getAvatarInitials } from '../../services/names/avatarInitials';
import { getDisplayName } from '../../services/names/displayName';
import { useAppStore } from '../../stores/StoresContext';

/** Skips the read for a row that is scrolled or typed past. */
const THUMBNAIL_DELAY_MS = 80;

interface ContactAvatarProps {
  contact: ContactSummary;
  size?: number;
}

/** The avatar of a contact in the address book. It loads the photo only while it is mounted. */
export const ContactAvatar = memo(function ContactAvatar({
  contact,
  size,
}: ContactAvatarProps): ReactElement {
  const photoUri = useAppStore('thumbnails', (state) => state.uriByContactId.get(contact.id));
  const loadThumbnail = useAppStore('thumbnails', (state) => state.loadThumbnail);
  const revision = useAppStore('contacts', (state) => state.revision);

  useEffect(() => {
    const timer = setTimeout(() => void loadThumbnail(contact.id), THUMBNAIL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [contact.id, loadThumbnail, revision]);

  return (
    <Avatar
      name={getDisplayName(contact)}
      initials={getAvatarInitials(contact)}
      photoUri={photoUri}
      size={size}
    />
  );
});
