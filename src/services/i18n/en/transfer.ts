export const transfer = {
  import: 'Import',
  export: 'Export',
  jobs: {
    reading: 'Reading the file',
    importing: 'Importing contacts',
    exporting: 'Exporting contacts',
  },
  home: {
    importTitle: 'Add contacts from a file',
    importMessage:
      'Use a vCard (.vcf) file from another phone, iCloud, Google or Outlook. You see what it holds before anything is added.',
    chooseFile: 'Choose a file',
    allContacts: 'All contacts',
    nothingToExport: 'There are no contacts to export yet.',
    exportFootnote: 'To export only some people, select them in the Contacts tab.',
  },
  chooseAnotherFile: 'Choose another file',
  failures: {
    fileSize: {
      title: 'This file is too large',
      message:
        'Ninekey imports files of up to %{megabytes} MB. Export the contacts in smaller parts, or without photos.',
    },
    cardCount: {
      title: 'This file has too many contacts',
      message:
        'Ninekey imports up to %{cardCount} contacts from one file. Export them in smaller parts.',
    },
    noCards: {
      title: 'No contacts in this file',
      message:
        '“%{fileName}” holds no vCards. Export the contacts again and choose the vCard (.vcf) format.',
    },
    unreadable: {
      title: 'This file can’t be opened',
      message: 'If “%{fileName}” is in cloud storage, download it to this phone and try again.',
    },
    interrupted: {
      title: 'The import didn’t finish',
      message:
        'Check that your phone has free space, then import “%{fileName}” again. No one will be added twice.',
    },
  },
  counts: {
    new: 'New',
    added: 'Added',
    present: 'Already present',
    skipped: 'Skipped',
  },
  preview: {
    title: { one: '1 new contact', other: '%{count} new contacts' },
    nothingNew: 'No new contacts',
    newContacts: 'New contacts',
    importContacts: { one: 'Import 1 contact', other: 'Import %{count} contacts' },
    updateContacts: { one: 'Update 1 contact', other: 'Update %{count} contacts' },
    sameName: 'Same name',
    footnote: 'Extras such as chat accounts, anniversaries or a second company are not imported.',
  },
  notices: {
    lostNotes: {
      one: 'This version of Ninekey can’t save notes, so 1 contact’s note will be left out. Keep the file if you need it.',
      other:
        'This version of Ninekey can’t save notes, so the notes of %{count} contacts will be left out. Keep the file if you need them.',
    },
    limitedAccess:
      'Ninekey can see only some of your contacts, so it may add someone you already have.',
    namesakes: {
      one: '1 contact has a name you already have, with new details. It is added separately, so you can merge it later.',
      other:
        '%{count} contacts have names you already have, with new details. They are added separately, so you can merge them later.',
    },
    supplements: {
      one: '1 contact you already have gets a missing photo or group from this file.',
      other: '%{count} contacts you already have get a missing photo or group from this file.',
    },
    unreadableBirthdays: {
      one: '1 birthday is not a date that Ninekey can read for certain, and is left out.',
      other:
        '%{count} birthdays are not dates that Ninekey can read for certain, and are left out.',
    },
  },
  summary: {
    completed: 'Import finished',
    stopped: 'Import stopped',
    resume: 'Import the same file again to add the rest. No one will be added twice.',
    updated: {
      one: '1 contact you already had got a missing photo or group.',
      other: '%{count} contacts you already had got a missing photo or group.',
    },
    accessLost: 'The import stopped because Ninekey lost access to your contacts.',
    reviewDuplicates: 'Review duplicates',
  },
  cardPosition: 'Card %{position} in the file',
  problems: {
    unterminated: {
      title: 'Skipped: the card is cut off',
      fix: 'The card ends too early, so details may be missing. Export or download the file again.',
    },
    missingBegin: {
      title: 'Skipped: the start of the card is missing',
      fix: 'Part of the file was lost. Export or download it again.',
    },
    noIdentity: {
      title: 'Skipped: no name or number',
      fix: 'A contact needs a name, company, phone number or email. Add one where the file came from, then export again.',
    },
    groupCard: {
      title: 'Skipped: a group, not a person',
      fix: 'You can create the group again under Manage, in Groups.',
    },
    invalidEncoding: {
      title: 'Skipped: the text would be garbled',
      fix: 'The text is not UTF-8, and the file doesn’t name its real encoding, such as GBK. Export it again as UTF-8, or save it as UTF-8 in a text editor.',
    },
    unknownCharset: {
      title: 'Skipped: unknown text encoding',
      fix: 'The card names an encoding that Ninekey doesn’t know. Export it again as UTF-8.',
    },
    writeRefused: {
      title: 'Skipped: your address book refused it',
      fix: 'The account may be full or read-only. Check your phone’s contacts settings, then import the file again.',
    },
    partlySaved: {
      title: 'Added without some details',
      fix: 'Your address book did not keep everything. Check these contacts, and keep the file.',
    },
    photoNotSaved: {
      title: 'Photo not saved',
      fix: 'The photo is damaged or was refused. You can add one by editing the contact.',
    },
  },
  exporting: {
    format: 'One vCard (.vcf) file, with photos and groups',
    includeTags: 'Include search tags',
    tagsIncluded: 'Nicknames keep their tags.',
    tagsOmitted: 'The file has only your own words.',
    lostNotes: 'This version of Ninekey can’t read notes, so the file will not include them.',
    footnote:
      'The file holds the details that Ninekey shows. It is not encrypted, so share it only with people you trust.',
    start: { one: 'Export 1 contact', other: 'Export %{count} contacts' },
    cancelled: 'Export cancelled. No file was made.',
    emptyTitle: 'Nothing to export',
    emptyMessage: 'These contacts are no longer in your address book.',
    readyTitle: { one: '1 contact exported', other: '%{count} contacts exported' },
    readyMessage: 'Save “%{fileName}” or send it somewhere to keep it.',
    share: 'Save or share',
    unreadable: {
      one: '1 contact could not be read and is not in the file: %{names}',
      other: '%{count} contacts could not be read and are not in the file: %{names}',
    },
    nameSeparator: ', ',
  },
};
