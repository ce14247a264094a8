export const access = {
  welcomeTitle: 'Find anyone in\u00A0two\u00A0taps',
  welcomeMessage: 'Search and tags need contacts access.',
  searchTitle: 'Search from the keypad',
  searchMessage: 'Type initials, a full name, pinyin or any part of a number.',
  tagTitle: 'Tag your address book',
  tagMessage: 'Tags in nicknames may help your phone’s own dialer. You can undo them.',
  privacyTitle: 'Private by design',
  privacyMessage: 'No account, no network, no analytics.',
  deniedTitle: 'Contacts access is off',
  deniedMessage:
    'Ninekey needs your contacts to search and tag them. Turn on Contacts in Settings, then come back.',
  limited: 'Ninekey sees only the contacts you shared.',
  limitedAction: 'Change',
  loading: 'Reading your contacts…',
  loadFailedTitle: 'Couldn’t read your contacts',
  loadFailedMessage: 'Your address book did not respond. Nothing was changed.',
};
