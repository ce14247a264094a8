import { readBackups } from '../../../src/services/database/backupRepository';
import { readTagStates } from '../../../src/services/database/tagStateRepository';
import { listBackups } from '../../../src/services/tagging/backupList';
import { editNickname } from '../../../src/services/tagging/editNickname';
import { createPerson } from '../../support/createPerson';
import {
  CLEAR_ALL,
  CLEAR_MATCHED,
  COMBO,
  createBatchRequest,
  createTaggingFixture,
  DIGITS,
  LETTERS,
  RESTORE,
  RESTORE_ORIGINAL,
} from '../../support/createTaggingFixture';

async function runOnZack(nickname, requests) {
  const fixture = await createTaggingFixture([
    createPerson('Zack Taylor', '555-0100', { nickname }),
  ]);
  for (const request of requests) await fixture.runRequest(request);
  return fixture;
}

async function hasConflict({ loadContacts, database }) {
  const [item] = listBackups(await loadContacts(), readBackups(database), readTagStates(database));
  return item.hasConflict;
}

describe('Clear matched', () => {
  it('removes the tags of every earlier batch', async () => {
    const fixture = await runOnZack('Zack', [COMBO, DIGITS, CLEAR_MATCHED]);
    expect(fixture.getNickname()).toBe('Zack');
  });

  it('keeps a word of the user that equals a tag, also when repeated', async () => {
    const fixture = await runOnZack('zack ZT', [COMBO, CLEAR_MATCHED, CLEAR_MATCHED]);
    expect(fixture.getNickname()).toBe('zack ZT');
  });

  it("keeps the user's words after a batch that had no tags for the contact", async () => {
    const fixture = await runOnZack('zack', [createBatchRequest(['custom']), CLEAR_MATCHED]);
    expect(fixture.getNickname()).toBe('zack');
  });

  it('removes only case-sensitive rule matches when there is no record', async () => {
    const fixture = await runOnZack('Zack ZT 98 zt', [CLEAR_MATCHED]);
    expect(fixture.getNickname()).toBe('Zack zt');
  });

  it('removes the tags of a name that has since changed', async () => {
    const fixture = await runOnZack('Zack', [LETTERS]);
    await fixture.addressBook.patchContact('contact-1', { familyName: 'Brown' });
    await fixture.runRequest(CLEAR_MATCHED);
    expect(fixture.getNickname()).toBe('Zack');
  });
});

describe('Clear all', () => {
  it('backs up the nickname that it empties', async () => {
    const fixture = await runOnZack('Zack', [CLEAR_ALL]);
    expect(fixture.getNickname()).toBeNull();
    expect(fixture.getOriginals()).toEqual(['Zack']);
  });
});

describe('restore', () => {
  it.each([
    ['a batch', [COMBO]],
    ['Clear all', [LETTERS, CLEAR_ALL]],
    ['Clear all and a new batch', [CLEAR_ALL, LETTERS]],
    ['an earlier restore and a new batch', [LETTERS, RESTORE, DIGITS]],
  ])('returns the original after %s', async (_description, requests) => {
    const fixture = await runOnZack('Zack', [...requests, RESTORE]);
    expect(fixture.getNickname()).toBe('Zack');
  });

  it('returns a word of the user that Clear matched removed without a record', async () => {
    const fixture = await runOnZack('uncle zack', [CLEAR_MATCHED, RESTORE]);
    expect(fixture.getNickname()).toBe('uncle zack');
  });

  it('returns a missing nickname as null', async () => {
    const fixture = await runOnZack(null, [LETTERS, RESTORE]);
    expect(fixture.getNickname()).toBeNull();
  });

  it('follows a contact whose id changed', async () => {
    const fixture = await runOnZack('Zack', [LETTERS]);
    fixture.addressBook.changeContactId('contact-1', 'synced');
    await fixture.runRequest(RESTORE);
    expect(fixture.getNickname('synced')).toBe('Zack');
  });

  it('sees no conflict in tags that were deleted outside the app', async () => {
    const fixture = await runOnZack('Zack', [LETTERS]);
    await fixture.addressBook.setNickname('contact-1', 'Zack');
    expect(await hasConflict(fixture)).toBe(false);
  });
});

describe('restore after a later edit', () => {
  async function editAfterTagging(nickname = 'Zacky ZT') {
    const fixture = await runOnZack('Zack', [LETTERS]);
    await fixture.addressBook.setNickname('contact-1', nickname);
    return fixture;
  }

  it('flags the conflict', async () => {
    expect(await hasConflict(await editAfterTagging())).toBe(true);
  });

  it('flags a nickname that the user deleted', async () => {
    expect(await hasConflict(await editAfterTagging(null))).toBe(true);
  });

  it('removes the tags and keeps the edit by default', async () => {
    const fixture = await editAfterTagging();
    await fixture.runRequest(RESTORE);
    expect(fixture.getNickname()).toBe('Zacky');
  });

  it('keeps an edit that a later batch wrote after', async () => {
    const fixture = await editAfterTagging();
    await fixture.runRequest(DIGITS);
    await fixture.runRequest(RESTORE);
    expect(fixture.getNickname()).toBe('Zacky');
  });

  it("keeps an edit made in the app's editor", async () => {
    const fixture = await runOnZack('Zack', [LETTERS]);
    await editNickname(fixture.dependencies, 'contact-1', 'Zacky ZT');
    await fixture.runRequest(RESTORE);
    expect(fixture.getNickname()).toBe('Zacky');
  });

  it('writes the exact original on request', async () => {
    const fixture = await editAfterTagging();
    await fixture.runRequest(RESTORE_ORIGINAL);
    expect(fixture.getNickname()).toBe('Zack');
  });
});
