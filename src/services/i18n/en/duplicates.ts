export const duplicates = {
  searching: 'Looking for duplicates…',
  searchFailedTitle: 'The search didn’t finish',
  summary: {
    one: '1 group shares a number, email or name.',
    other: '%{count} groups share a number, email or name.',
  },
  certainSection: 'Ready to merge · %{count}',
  reviewSection: 'Check first · %{count}',
  emptyTitle: 'No duplicates',
  emptyMessage: 'Contacts that share a number, email or name appear here.',
  evidence: { phone: 'Same number', email: 'Same email', name: 'Same name' },
  reasonBadge: {
    nameOnly: 'Name only',
    differentNames: 'Names differ',
    sharedValue: 'Shared by many',
    previouslyDismissed: 'Dismissed before',
  },
  reason: {
    nameOnly: 'Only the name matches. These may be different people.',
    differentNames: 'The names differ. Family and colleagues often share a number or email.',
    sharedValue: 'Many other contacts have this number or email too. These may be namesakes.',
    previouslyDismissed: 'You said earlier that some of these are not the same person.',
  },
  keep: 'Keep',
  numberCount: '%{count} numbers',
  moreContacts: { one: 'and 1 more contact', other: 'and %{count} more contacts' },
  notTheSame: 'Not the same',
  reviewMerge: 'Review merge',
  dismissed: 'Marked as different people',
  hiddenGroups: {
    one: '1 group is marked “Not the same”.',
    other: '%{count} groups are marked “Not the same”.',
  },
  showAgain: 'Show again',
  notesLost:
    'Notes will be lost. This version of Ninekey can’t read them, so only the notes of the contact marked Keep stay.',
  merged: 'Merged %{count} contacts',
  undone: 'Merge undone',

  mergeAll: {
    action: 'Merge all (%{count})',
    confirmTitle: { one: 'Merge 1 group?', other: 'Merge %{count} groups?' },
    confirmMessage: {
      one: 'The contact marked Keep gets the other’s details. 1 contact moves to the Recycle Bin, where conflicting values stay.',
      other:
        'Each contact marked Keep gets the others’ details. %{count} contacts move to the Recycle Bin, where conflicting values stay.',
    },
    leftOut: {
      one: 'The group under “Check first” is left out.',
      other: 'The %{count} groups under “Check first” are left out.',
    },
    confirm: 'Merge all',
    progress: 'Merging contacts',
    finishedTitle: 'Merge finished',
    stoppedTitle: 'Merge stopped',
    mergedCount: 'Groups merged',
    removedCount: 'Moved to Recycle Bin',
    remainingCount: 'Groups not started',
    failedCount: 'Groups that failed',
    failedMessage:
      'These could not be merged, and no details were lost. Their account may be read-only: %{names}',
    undo: 'Undo all',
    undoProgress: 'Undoing merges',
    undone: { one: 'Undid %{undone} of 1 merge', other: 'Undid %{undone} of %{count} merges' },
  },

  review: {
    loading: 'Reading the contacts…',
    readFailedTitle: 'Can’t read these contacts',
    members: 'Contacts to merge',
    truncated: 'These are the first %{shown} of %{total}. Merge them, then come back for the rest.',
    changeKept: 'Keep a different contact',
    keptTitle: 'Contact to keep',
    keptMessage: 'Where two values conflict, this contact’s value stays.',
    result: 'After merging',
    binCount: {
      one: '1 contact moves to the Recycle Bin.',
      other: '%{count} contacts move to the Recycle Bin.',
    },
    conflictCount: {
      one: '1 conflicting value stays in the bin.',
      other: '%{count} conflicting values stay in the bin.',
    },
    selectAnother: 'Select at least one more contact.',
    action: 'Merge %{count} contacts',
    disabledAction: 'Merge',
    notesTitle: 'Merge and lose notes?',
    notesConfirm: 'Merge anyway',
  },

  result: {
    added: 'Added',
    photoAdded: 'Photo added',
    conflicts: 'Only in the Recycle Bin',
    conflictsFootnote:
      'The merged contact has room for only one of each. The bin keeps these for %{days} days.',
    otherPhoto: 'A different photo',
  },

  details: {
    title: 'Merge details',
    loading: 'Reading the merge…',
    readFailedTitle: 'Can’t read this merge',
    missingTitle: 'No details left',
    missingMessage: 'The merged contact was deleted forever, along with this record of it.',
    status: { merged: 'Merged', incomplete: 'Not finished', undone: 'Undone' },
    incomplete:
      'This merge stopped partway, and no details were lost. Undo it, or merge again in Duplicates.',
    irreversible: 'This merge can’t be undone, because one of its contacts is no longer available.',
    members: 'Other contacts in this merge',
    location: {
      recycleBin: 'In the Recycle Bin',
      addressBook: 'In your contacts',
      missing: 'No longer available',
    },
    result: 'Kept contact after the merge',
    undo: 'Undo merge',
    undoHint: 'Edits made since the merge stay.',
  },
};
