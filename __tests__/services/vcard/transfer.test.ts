import { InMemoryAddressBook } from '../../../dev/standIns/InMemoryAddressBook';
import {
  insertGroup,
  insertGroupMembers,
  readGroups,
} from '../../../src/services/database/groupRepository';
import { AddressBookError } from '../../../src/services/platform/addressBook';
import { createExportFile } from '../../../src/services/vcard/exporting/createExportFile';
import { planImport } from '../../../src/services/vcard/importing/planImport';
import { runImport } from '../../../src/services/vcard/importing/runImport';
import { parseVCardFile } from '../../../src/services/vcard/parseVCardFile';
import { createJobControl } from '../../support/createJobControl';
import { createPerson } from '../../support/createPerson';
import {
  CLEAR_MATCHED,
  createSingleRequest,
  createTaggingFixture,
  LETTERS,
} from '../../support/createTaggingFixture';
import { createTestDatabase } from '../../support/createTestDatabase';
import { createCard, encodeUtf8 } from '../../support/vcardFixtures';

const ADA_LINES = ['N:Byron;Ada;;;', 'TEL;TYPE=CELL:(415) 555-0100'];
const ADA = createCard(...ADA_LINES);
const GRACE = createCard('N:Hopper;Grace;;;', 'TEL:415-555-0101');
const PHOTO_LINE = 'PHOTO;ENCODING=b:AQID';
const createAda = (fields = {}) =>
  createPerson('Ada Byron', '+14155550100', { id: 'ada', ...fields });

async function createDependencies(contacts = []) {
  const addressBook = new InMemoryAddressBook(contacts);
  return { addressBook, database: await createTestDatabase(), defaultRegion: 'US' };
}

function planText(dependencies, text) {
  return planImport(dependencies, parseVCardFile(encodeUtf8(text)), createJobControl());
}

async function importText(dependencies, text, jobControl = createJobControl()) {
  return runImport(dependencies, await planText(dependencies, text), jobControl);
}

async function exportText(dependencies, includeTags = true) {
  const contactIds = [...dependencies.addressBook.state.contacts.keys()];
  const request = { contactIds, includeTags };
  return (await createExportFile(dependencies, request, createJobControl())).file.text;
}

const NOTHING_TO_WRITE = { additions: [], supplements: [] };

describe('planImport', () => {
  test('finds nothing to write in a file that was already imported', async () => {
    const dependencies = await createDependencies();
    const text = GRACE + createCard(...ADA_LINES, PHOTO_LINE, 'BDAY:--1210', 'CATEGORIES:Family');
    await importText(dependencies, text);
    expect(await planText(dependencies, text)).toMatchObject({
      ...NOTHING_TO_WRITE,
      presentCount: 2,
    });
  });

  test('ignores number formatting and details that only the existing contact has', async () => {
    const dependencies = await createDependencies([createAda({ company: 'Engines' })]);
    expect(await planText(dependencies, ADA)).toMatchObject(NOTHING_TO_WRITE);
  });

  test.each([
    ['written', 'Countess', 'Countess AB adabyron'],
    ['cleared', 'Countess AB adabyron', 'Countess'],
  ])('recognizes an export after tags were %s', async (_, exportedNickname, laterNickname) => {
    const dependencies = await createDependencies([createAda({ nickname: exportedNickname })]);
    const text = await exportText(dependencies);
    await dependencies.addressBook.setNickname('ada', laterNickname);
    expect(await planText(dependencies, text)).toMatchObject(NOTHING_TO_WRITE);
  });

  test('recognizes an export after custom tags were cleared', async () => {
    const { dependencies, runRequest } = await createTaggingFixture([createAda()]);
    await runRequest(createSingleRequest({ customTags: ['maths'] }));
    const text = await exportText(dependencies);
    await runRequest(CLEAR_MATCHED);
    const plan = await planText({ ...dependencies, defaultRegion: 'US' }, text);
    expect(plan).toMatchObject(NOTHING_TO_WRITE);
  });

  test.each([
    'TEL:415-555-0199',
    'EMAIL:ada@example.com',
    'ADR:;;1 Pier St',
    'ORG:Engines',
    'NOTE:Met in London',
    'NICKNAME:Countess',
    'BDAY:1815-12-10',
  ])('adds a card whose namesake lacks %s', async (line) => {
    const dependencies = await createDependencies([createAda()]);
    const { additions } = await planText(dependencies, createCard(...ADA_LINES, line));
    expect(additions).toMatchObject([{ hasNamesake: true }]);
  });

  test('adds a different person who shares a number', async () => {
    const dependencies = await createDependencies([createAda({ givenName: 'Anne' })]);
    expect((await planText(dependencies, ADA)).additions).toMatchObject([{ hasNamesake: false }]);
  });

  test('adds a repeated card once, with the groups of both', async () => {
    const text = ['A', 'B'].map((name) => createCard(...ADA_LINES, `CATEGORIES:${name}`)).join('');
    expect(await planText(await createDependencies(), text)).toMatchObject({
      additions: [{ groupNames: ['A', 'B'] }],
      presentCount: 1,
    });
  });

  describe('without note support', () => {
    const text = GRACE + createCard(...ADA_LINES, 'NOTE:Met in London');

    test('counts the notes that will be lost', async () => {
      const dependencies = await createDependencies();
      dependencies.addressBook.supportsNotes = false;
      expect((await planText(dependencies, text)).lostNoteCount).toBe(1);
    });

    test('does not add a card again for its note', async () => {
      const dependencies = await createDependencies();
      dependencies.addressBook.supportsNotes = false;
      await importText(dependencies, text);
      expect(await planText(dependencies, text)).toMatchObject(NOTHING_TO_WRITE);
    });
  });
});

describe('runImport', () => {
  test('maps CATEGORIES to existing and new groups, ignoring case', async () => {
    const dependencies = await createDependencies();
    insertGroup(dependencies.database, 'Family');
    await importText(dependencies, createCard(...ADA_LINES, 'CATEGORIES:family,Clients'));
    expect(readGroups(dependencies.database)).toMatchObject([
      { name: 'Family', memberIds: ['contact-1'] },
      { name: 'Clients', memberIds: ['contact-1'] },
    ]);
  });

  test('gives an existing contact the photo that it lacks', async () => {
    const dependencies = await createDependencies([createAda()]);
    await importText(dependencies, createCard(...ADA_LINES, PHOTO_LINE));
    expect([...(await dependencies.addressBook.readPhoto('ada'))]).toEqual([1, 2, 3]);
  });

  test('counts an existing contact that joins a group as updated, not added', async () => {
    const dependencies = await createDependencies([createAda()]);
    const result = await importText(dependencies, createCard(...ADA_LINES, 'CATEGORIES:Family'));
    expect(result).toMatchObject({ addedCount: 0, updatedCount: 1 });
  });

  test('never replaces an existing photo', async () => {
    const dependencies = await createDependencies([createAda()]);
    await dependencies.addressBook.setPhoto('ada', Uint8Array.of(9));
    await importText(dependencies, createCard(...ADA_LINES, PHOTO_LINE));
    expect([...(await dependencies.addressBook.readPhoto('ada'))]).toEqual([9]);
  });

  test('adds a contact whose photo is corrupt, and reports the photo', async () => {
    const text = createCard(...ADA_LINES, 'PHOTO;ENCODING=b:!!!');
    expect(await importText(await createDependencies(), text)).toMatchObject({
      addedCount: 1,
      problems: [{ name: 'Ada Byron', reason: 'photoNotSaved' }],
    });
  });

  test('counts a refused write and goes on', async () => {
    const dependencies = await createDependencies();
    jest
      .spyOn(dependencies.addressBook, 'addContact')
      .mockRejectedValueOnce(new AddressBookError('writeRefused', 'Refused'));
    expect(await importText(dependencies, ADA + GRACE)).toEqual({
      status: 'completed',
      addedCount: 1,
      updatedCount: 0,
      failedCount: 1,
      problems: [{ position: 1, name: 'Ada Byron', reason: 'writeRefused' }],
    });
  });

  test('stops when permission is lost', async () => {
    const dependencies = await createDependencies();
    const jobControl = {
      isCancelled: () => false,
      reportProgress: async () => (dependencies.addressBook.state.permission = 'denied'),
    };
    expect(await importText(dependencies, ADA + GRACE, jobControl)).toMatchObject({
      status: 'permissionDenied',
      addedCount: 1,
      failedCount: 0,
    });
  });

  test('keeps the groups of the contacts added before a cancellation', async () => {
    const dependencies = await createDependencies();
    const text = createCard(...ADA_LINES, 'CATEGORIES:Family') + GRACE;
    const result = await importText(dependencies, text, createJobControl({ cancelAfterCount: 1 }));
    expect(result).toMatchObject({ status: 'cancelled', addedCount: 1 });
    expect(readGroups(dependencies.database)).toMatchObject([{ memberIds: ['contact-1'] }]);
  });
});

describe('createExportFile', () => {
  test('writes groups as CATEGORIES', async () => {
    const dependencies = await createDependencies([createAda()]);
    const { database } = dependencies;
    insertGroupMembers(database, insertGroup(database, 'Family'), ['ada']);
    expect(await exportText(dependencies)).toContain('CATEGORIES:Family\r\n');
  });

  test('writes the photo', async () => {
    const dependencies = await createDependencies([createAda()]);
    await dependencies.addressBook.setPhoto('ada', Uint8Array.of(1, 2, 3));
    expect(await exportText(dependencies)).toContain('PHOTO;ENCODING=b;TYPE=JPEG:AQID\r\n');
  });

  test.each([
    [true, 'NICKNAME:Countess AB\r\n'],
    [false, 'NICKNAME:Countess\r\n'],
  ])('with includeTags %s writes %j', async (includeTags, expectedLine) => {
    const { dependencies, runRequest } = await createTaggingFixture([
      createAda({ nickname: 'Countess' }),
    ]);
    await runRequest(LETTERS);
    expect(await exportText(dependencies, includeTags)).toContain(expectedLine);
  });

  test('reports a contact that no longer exists and exports the rest', async () => {
    const request = { contactIds: ['deleted', 'ada'], includeTags: true };
    const dependencies = await createDependencies([createAda()]);
    expect(await createExportFile(dependencies, request, createJobControl())).toMatchObject({
      exportedCount: 1,
      unreadableIds: ['deleted'],
    });
  });

  test('gives no file when cancelled', async () => {
    const request = { contactIds: ['ada'], includeTags: true };
    const jobControl = createJobControl({ cancelAfterCount: 1 });
    const dependencies = await createDependencies([createAda()]);
    expect(await createExportFile(dependencies, request, jobControl)).toBeNull();
  });
});
