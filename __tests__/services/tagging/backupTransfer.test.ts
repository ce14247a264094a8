import { readBackupFile } from '../../../src/services/tagging/backupFile';
import {
  createBackupFile,
  importBackupRecords,
} from '../../../src/services/tagging/backupTransfer';
import { createPerson } from '../../support/createPerson';
import { COMBO, createTaggingFixture, DIGITS, RESTORE } from '../../support/createTaggingFixture';

const ZACK = createPerson('Zack Taylor', '555-0100', { nickname: 'zack 老板' });
const TAGGED_ZACK = { ...ZACK, nickname: 'zack 老板 ZT zacktaylor' };
const ANNA = createPerson('Anna Berg', '555-0101', { nickname: 'Annie' });

function createPickedFile(text) {
  const bytes = new TextEncoder().encode(text);
  return { name: 'backup.json', byteCount: bytes.length, readBytes: async () => bytes };
}

async function exportZack() {
  const fixture = await createTaggingFixture([ZACK]);
  await fixture.runRequest(COMBO);
  return createBackupFile(fixture.database).text;
}

async function importZack(fixture) {
  const records = await readBackupFile(createPickedFile(await exportZack()));
  return importBackupRecords(fixture.database, records, await fixture.addressBook.listContacts());
}

describe('importing a backup file', () => {
  it('restores the right person after a reinstall that changed the ids', async () => {
    const fixture = await createTaggingFixture([ANNA, TAGGED_ZACK]);
    await importZack(fixture);
    await fixture.runRequest(RESTORE);
    expect(fixture.getNicknames()).toEqual(['Annie', 'zack 老板']);
  });

  it('brings back the record of applied tags', async () => {
    const fixture = await createTaggingFixture([TAGGED_ZACK]);
    await importZack(fixture);
    expect(await fixture.getProgress()).toMatchObject({ taggedCount: 1, pendingCount: 0 });
  });

  it('leaves out a record that matches two contacts', async () => {
    const fixture = await createTaggingFixture([TAGGED_ZACK, TAGGED_ZACK]);
    expect(await importZack(fixture)).toMatchObject({ importedCount: 0, unmatchedCount: 1 });
  });

  it('never overwrites an existing backup', async () => {
    const fixture = await createTaggingFixture([{ ...ZACK, nickname: 'Boss' }]);
    await fixture.runRequest(DIGITS);
    expect(await importZack(fixture)).toMatchObject({ existingCount: 1 });
    expect(fixture.getOriginals()).toEqual(['Boss']);
  });
});

describe('readBackupFile', () => {
  it.each([
    ['an empty file', () => '', 'invalid'],
    ['a vCard', () => 'BEGIN:VCARD\nEND:VCARD', 'invalid'],
    ['other JSON', () => '{"records":[]}', 'invalid'],
    ['a truncated backup', (text) => text.slice(0, -20), 'invalid'],
    ['a damaged record', (text) => text.replace('"appliedTags"', '"x"'), 'invalid'],
    ['a newer format', (text) => text.replace('"version":1', '"version":2'), 'newerVersion'],
  ])('rejects %s', async (_description, transformText, code) => {
    const file = createPickedFile(transformText(await exportZack()));
    await expect(readBackupFile(file)).rejects.toMatchObject({ code });
  });

  it('rejects an oversized file without reading it', async () => {
    const file = { name: 'video.mp4', byteCount: 2 ** 30, readBytes: jest.fn() };
    await expect(readBackupFile(file)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});
