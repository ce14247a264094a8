import { createContact } from '../../../src/services/contacts/contact';
import { readOperations } from '../../../src/services/database/operationRepository';
import { AddressBookError } from '../../../src/services/platform/addressBook';
import { isResumable } from '../../../src/services/tagging/operation';
import { createJobControl } from '../../support/createJobControl';
import { createPerson } from '../../support/createPerson';
import {
  CLEAR_MATCHED,
  COMBO,
  createBatchRequest,
  createSingleRequest,
  createTaggingFixture,
  DIGITS,
  LETTERS,
} from '../../support/createTaggingFixture';

const ZACK = createPerson('Zack Taylor', '555-0100', { nickname: 'Zack' });
const ANNA = createPerson('Anna Berg', '555-0101');
const BEN = createPerson('Ben Okafor', '555-0102');

describe('a batch', () => {
  it('logs the nickname before and after', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    const operation = await fixture.runRequest(LETTERS);
    expect(fixture.getEntries(operation)).toMatchObject([{ before: 'Zack', after: 'Zack ZT' }]);
  });

  it('changes no other field', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    const before = await fixture.addressBook.readContact('contact-1');
    await fixture.runRequest(LETTERS);
    const after = await fixture.addressBook.readContact('contact-1');
    expect(after).toEqual({ ...before, nickname: 'Zack ZT' });
  });

  it('adds Digits to the tags of Letters', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await fixture.runRequest(LETTERS);
    await fixture.runRequest(DIGITS);
    expect(fixture.getNickname()).toBe('Zack ZT 98');
  });

  it('never overwrites the first backup', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await fixture.runRequest(LETTERS);
    await fixture.runRequest(DIGITS);
    expect(fixture.getOriginals()).toEqual(['Zack']);
  });

  it('replaces its tags after a rename', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await fixture.runRequest(COMBO);
    await fixture.addressBook.patchContact('contact-1', { familyName: 'Brown' });
    await fixture.runRequest(COMBO);
    expect(fixture.getNickname()).toBe('Zack ZB zackbrown');
  });

  it('removes its tags after the name is deleted', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await fixture.runRequest(LETTERS);
    await fixture.addressBook.patchContact('contact-1', { givenName: '', familyName: '' });
    await fixture.runRequest(LETTERS);
    expect(fixture.getNickname()).toBe('Zack');
  });

  it('writes a tag again after it was deleted outside the app', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await fixture.runRequest(LETTERS);
    await fixture.addressBook.setNickname('contact-1', 'Zacky');
    await fixture.runRequest(LETTERS);
    expect(fixture.getNickname()).toBe('Zacky ZT');
  });

  it('builds on a nickname that changed after the contacts were listed', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    const control = createJobControl();
    control.reportProgress = async (completedCount) => {
      if (completedCount === 0) await fixture.addressBook.setNickname('contact-1', 'Boss');
    };
    await fixture.runRequest(LETTERS, control);
    expect(fixture.getNickname()).toBe('Boss ZT');
  });

  it('skips a contact with nothing to tag', async () => {
    const fixture = await createTaggingFixture([createContact({ phones: ZACK.phones })]);
    const operation = await fixture.runRequest(LETTERS);
    expect(fixture.getEntries(operation)).toMatchObject([{ reason: 'nothingToTag' }]);
  });

  it('skips a contact that is deleted while it runs', async () => {
    const fixture = await createTaggingFixture([ZACK, ANNA, BEN]);
    const control = createJobControl();
    control.reportProgress = async (completedCount) => {
      if (completedCount === 1) await fixture.addressBook.deleteContact('contact-2');
    };
    const { counts } = await fixture.runRequest(LETTERS, control);
    expect(counts).toEqual({ written: 2, unchanged: 0, skipped: 1, failed: 0 });
  });

  it('stops after the current contact when cancelled, and keeps its counts', async () => {
    const fixture = await createTaggingFixture([ZACK, ANNA, BEN]);
    const operation = await fixture.runRequest(LETTERS, createJobControl({ cancelAfterCount: 1 }));
    expect(operation).toMatchObject({ counts: { written: 1 }, remainingCount: 2 });
    expect(fixture.getNicknames()).toEqual(['Zack ZT', null, null]);
  });
});

describe('a failed write', () => {
  it('is counted while the batch goes on', async () => {
    const fixture = await createTaggingFixture([ZACK, ANNA]);
    fixture.addressBook.readOnlyIds.add('contact-1');
    const operation = await fixture.runRequest(LETTERS);
    expect(fixture.getEntries(operation)).toMatchObject([
      { status: 'failed', reason: 'writeRefused' },
      { status: 'written' },
    ]);
  });

  it('is detected when the address book reports success and changes nothing', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    fixture.addressBook.ignoredWriteIds.add('contact-1');
    const operation = await fixture.runRequest(LETTERS);
    expect(fixture.getEntries(operation)).toMatchObject([{ status: 'failed', reason: 'notSaved' }]);
  });

  it('still replaces the old tags of a renamed contact on retry', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await fixture.runRequest(LETTERS);
    await fixture.addressBook.patchContact('contact-1', { familyName: 'Brown' });
    fixture.addressBook.readOnlyIds.add('contact-1');
    await fixture.runRequest(LETTERS);
    fixture.addressBook.readOnlyIds.clear();
    await fixture.runRequest(LETTERS);
    expect(fixture.getNickname()).toBe('Zack ZB');
  });

  it('keeps its tags clearable when only the read back failed', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    jest
      .spyOn(fixture.addressBook, 'readNickname')
      .mockResolvedValueOnce('Zack')
      .mockRejectedValueOnce(new AddressBookError('readFailed', 'Read failed'));
    const { counts } = await fixture.runRequest(LETTERS);
    await fixture.runRequest(CLEAR_MATCHED);
    expect(counts.failed).toBe(1);
    expect(fixture.getNickname()).toBe('Zack');
  });

  it('writes the tags that fit in 255 characters and flags the contact', async () => {
    const nickname = 'x'.repeat(251);
    const fixture = await createTaggingFixture([{ ...ZACK, nickname }]);
    const operation = await fixture.runRequest(COMBO);
    expect(fixture.getEntries(operation)).toMatchObject([
      { status: 'failed', reason: 'tooLong', after: `${nickname} ZT` },
    ]);
  });
});

describe('losing the permission during a batch', () => {
  async function losePermissionAfterOneContact() {
    const fixture = await createTaggingFixture([ZACK, ANNA]);
    const control = createJobControl();
    control.reportProgress = async (completedCount) => {
      if (completedCount === 1) fixture.addressBook.state.permission = 'denied';
    };
    const error = await fixture.runRequest(LETTERS, control).catch((reason) => reason);
    return { fixture, error, operation: readOperations(fixture.database)[0] };
  }

  it('rejects with the cause', async () => {
    const { error } = await losePermissionAfterOneContact();
    expect(error.code).toBe('permissionDenied');
  });

  it('leaves the batch resumable', async () => {
    const { fixture, operation } = await losePermissionAfterOneContact();
    fixture.addressBook.state.permission = 'granted';
    await fixture.resumeOperation(operation.id);
    expect(isResumable(operation)).toBe(true);
    expect(fixture.getNicknames()).toEqual(['Zack ZT', 'AB']);
  });
});

describe('tags chosen for one contact', () => {
  const SELECTION = createSingleRequest({ generatedTags: ['98'], customTags: ['boss'] });

  it('replace the tags of a batch', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await fixture.runRequest(LETTERS);
    await fixture.runRequest(SELECTION);
    expect(fixture.getNickname()).toBe('Zack 98 boss');
  });

  it('make batches skip the contact', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await fixture.runRequest(SELECTION);
    const operation = await fixture.runRequest(LETTERS);
    expect(fixture.getEntries(operation)).toMatchObject([{ reason: 'customTags' }]);
  });

  it('keep the typed tags when a batch follows a rename', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await fixture.runRequest(SELECTION);
    await fixture.addressBook.patchContact('contact-1', { familyName: 'Brown' });
    await fixture.runRequest(LETTERS);
    expect(fixture.getNickname()).toBe('Zack boss ZB');
  });

  it('return after a clear through a rule set with the custom component', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await fixture.runRequest(SELECTION);
    await fixture.runRequest(CLEAR_MATCHED);
    await fixture.runRequest(createBatchRequest(['custom', 'initials']));
    expect(fixture.getNickname()).toBe('Zack boss ZT');
  });
});
