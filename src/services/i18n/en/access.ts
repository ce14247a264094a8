export const access = {
  welcomeTitle: 'Find anyone in two taps',
  welcomeMessage: 'Ninekey needs your contacts to search and tag them.',
  searchTitle: 'Type a name on the keypad',
  searchMessage: 'Initials, spelling, pinyin or part of a number.',
  tagTitle: 'Add search tags, and undo them',
  tagMessage: 'Tags go into nicknames, which are backed up first.',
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
