import { createContact } from '../../../src/services/contacts/contact';
import { AddressBookError } from '../../../src/services/platform/addressBook';
import { addCardPhotos, MAYA_CARD, ZHOU_CARD } from '../../support/cardScanFixtures';
import { createPerson } from '../../support/createPerson';
import { createTestEnvironment, launchStores } from '../../support/createTestEnvironment';

async function launchScanner(environment) {
  const { cardScan } = await launchStores(environment);
  return { ...environment, ...cardScan.getState(), getDrafts: () => cardScan.getState().drafts };
}

/** Returns a scanner whose drafts, with ids from 1, are still `reading`. */
async function addCards(cards, contacts = []) {
  const scanner = await launchScanner(await createTestEnvironment(contacts));
  await scanner.addImages(addCardPhotos(scanner.device, ...cards));
  return scanner;
}

async function scanCards(cards, contacts = []) {
  const scanner = await addCards(cards, contacts);
  await scanner.recognizeDrafts();
  return scanner;
}

function getStates(scanner) {
  return scanner.getDrafts().map((draft) => draft.state);
}

function editFirstDraft(scanner, changes) {
  scanner.editDraft(1, { ...scanner.getDrafts()[0].fields, ...changes });
}

describe('reading', () => {
  test('each image becomes a draft with its fields', async () => {
    const scanner = await scanCards([MAYA_CARD, ZHOU_CARD]);

    expect(scanner.getDrafts()).toMatchObject([
      { state: 'ready', fields: { name: 'Maya Collins' } },
      { state: 'ready', fields: { name: '周文静' } },
    ]);
  });

  test('an image with no text gives an error draft', async () => {
    expect(getStates(await scanCards([[]]))).toEqual(['error']);
  });

  test('a failure of the recognizer does not stop the later images', async () => {
    const scanner = await addCards([MAYA_CARD, ZHOU_CARD]);
    jest.spyOn(scanner.services.textReader, 'readLines').mockRejectedValueOnce(new Error());

    await scanner.recognizeDrafts();

    expect(getStates(scanner)).toEqual(['error', 'ready']);
  });

  test('an error draft can be read again', async () => {
    const scanner = await addCards([MAYA_CARD]);
    jest.spyOn(scanner.services.textReader, 'readLines').mockRejectedValueOnce(new Error());
    await scanner.recognizeDrafts();

    await scanner.retryDraft(1);

    expect(getStates(scanner)).toEqual(['ready']);
  });

  test('overlapping calls read each image once', async () => {
    const scanner = await addCards([MAYA_CARD, ZHOU_CARD]);
    const readLines = jest.spyOn(scanner.services.textReader, 'readLines');

    await Promise.all([scanner.recognizeDrafts(), scanner.recognizeDrafts()]);

    expect(readLines).toHaveBeenCalledTimes(2);
  });

  test('a draft that is discarded while it is read stays discarded', async () => {
    const scanner = await addCards([MAYA_CARD]);
    scanner.services.textReader.readLines = async () => {
      await scanner.discardDrafts(scanner.getDrafts());
      return [{ text: 'Maya Collins', height: 20 }];
    };

    await scanner.recognizeDrafts();

    expect(getStates(scanner)).toEqual(['discarded']);
  });

  test('50 images are accepted', async () => {
    expect((await addCards(Array(50).fill([]))).getDrafts()).toHaveLength(50);
  });

  test('51 images are refused before any is stored', async () => {
    const scanner = await addCards([]);

    const result = await scanner.addImages(Array(51).fill('file:///card.jpg'));

    expect(result).toEqual({ outcome: 'overLimit' });
    expect(scanner.device.storedImageKeys.size).toBe(0);
  });

  test('an image that cannot be stored is counted, and the others are added', async () => {
    const scanner = await addCards([]);
    jest.spyOn(scanner.services.imageStore, 'saveImage').mockRejectedValueOnce(new Error());

    const result = await scanner.addImages(addCardPhotos(scanner.device, MAYA_CARD, ZHOU_CARD));

    expect(result.failedCount).toBe(1);
    expect(scanner.getDrafts()).toHaveLength(1);
  });
});

describe('editing', () => {
  test('an edit survives a restart', async () => {
    const scanner = await scanCards([MAYA_CARD]);

    editFirstDraft(scanner, { name: 'Maya Colling' });

    expect((await launchScanner(scanner)).getDrafts()[0].fields.name).toBe('Maya Colling');
  });

  test('typing into an error draft makes it ready', async () => {
    const scanner = await scanCards([[]]);

    editFirstDraft(scanner, { name: 'Maya' });

    expect(getStates(scanner)).toEqual(['ready']);
  });
});

describe('saving', () => {
  test('the contact has the fields of the card, with the name split', async () => {
    const scanner = await scanCards([MAYA_CARD]);

    await scanner.saveDraft(1, 'skip');

    expect(await scanner.addressBook.listContacts()).toMatchObject([
      {
        givenName: 'Maya',
        familyName: 'Collins',
        company: 'Juniper Freight Inc.',
        phones: [{ label: 'mobile', number: '(628) 555-0136' }],
        emails: [{ label: 'work', address: 'maya@example.com' }],
      },
    ]);
  });

  test('the image is deleted', async () => {
    const scanner = await scanCards([MAYA_CARD]);

    await scanner.saveDraft(1, 'skip');

    expect(scanner.device.storedImageKeys.size).toBe(0);
  });

  test('saving twice adds one contact', async () => {
    const scanner = await scanCards([MAYA_CARD]);

    await scanner.saveDraft(1, 'add');
    await scanner.saveDraft(1, 'add');

    expect(await scanner.addressBook.listContacts()).toHaveLength(1);
  });

  test('a refused write keeps the draft and its image', async () => {
    const scanner = await scanCards([MAYA_CARD]);
    scanner.addressBook.addContact = () => Promise.reject(new AddressBookError('writeRefused', ''));

    await expect(scanner.saveDraft(1, 'skip')).rejects.toThrow(AddressBookError);

    expect(getStates(scanner)).toEqual(['ready']);
    expect(scanner.device.storedImageKeys.size).toBe(1);
  });

  test('a retry after a write that failed halfway reports a duplicate', async () => {
    const scanner = await scanCards([MAYA_CARD]);
    jest.spyOn(scanner.addressBook, 'readContact').mockRejectedValueOnce(new Error());
    await scanner.saveDraft(1, 'skip').catch(() => undefined);

    expect(await scanner.saveDraft(1, 'skip')).toEqual({ outcome: 'duplicate' });
  });

  test('a save after the app was killed just after the write reports a duplicate', async () => {
    const scanner = await scanCards([MAYA_CARD]);
    await new Promise((resolve) => {
      scanner.addressBook.readContact = () => new Promise(() => resolve());
      scanner.saveDraft(1, 'skip');
    });

    const relaunchedScanner = await launchScanner(scanner);

    expect(await relaunchedScanner.saveDraft(1, 'skip')).toEqual({ outcome: 'duplicate' });
  });

  test.each([
    ['name', createPerson('maya collins')],
    ['mobile number', createPerson('M C', '+1 628 555 0136')],
    ['email', createContact({ emails: [{ label: 'home', address: 'Maya@example.com' }] })],
  ])('a contact with the same %s is a duplicate', async (_, contact) => {
    const scanner = await scanCards([MAYA_CARD], [contact]);

    expect(await scanner.saveDraft(1, 'skip')).toEqual({ outcome: 'duplicate' });
  });

  test('a colleague with the same office number is not a duplicate', async () => {
    const colleague = createPerson('Ben Okafor', '628-555-0100');
    const scanner = await scanCards([['Maya Collins', 'Office 628-555-0100']], [colleague]);

    expect((await scanner.saveDraft(1, 'skip')).outcome).toBe('saved');
  });

  test('saving all adds two scans of one card once', async () => {
    const scanner = await scanCards([MAYA_CARD, MAYA_CARD, ZHOU_CARD]);

    expect(await scanner.saveReadyDrafts()).toMatchObject({ saved: 2, duplicate: 1 });
  });

  test('saving all leaves invalid and error drafts open', async () => {
    const scanner = await scanCards([MAYA_CARD, [], ZHOU_CARD]);
    editFirstDraft(scanner, { emails: [{ label: 'work', address: 'maya@' }] });

    await scanner.saveReadyDrafts();

    expect(getStates(scanner)).toEqual(['ready', 'error', 'saved']);
  });

  test('saving all continues after a failed write', async () => {
    const scanner = await scanCards([MAYA_CARD, ZHOU_CARD]);
    jest.spyOn(scanner.addressBook, 'addContact').mockRejectedValueOnce(new Error());

    expect(await scanner.saveReadyDrafts()).toMatchObject({ saved: 1, failed: 1 });
  });
});

describe('discarding', () => {
  test('the image is deleted', async () => {
    const scanner = await scanCards([MAYA_CARD]);

    await scanner.discardDrafts(scanner.getDrafts());

    expect(scanner.device.storedImageKeys.size).toBe(0);
  });

  test('an image that could not be deleted is deleted at the next launch', async () => {
    const scanner = await scanCards([MAYA_CARD]);
    jest.spyOn(scanner.services.imageStore, 'deleteImage').mockRejectedValueOnce(new Error());
    await scanner.discardDrafts(scanner.getDrafts());

    const relaunchedScanner = await launchScanner(scanner);

    expect(scanner.device.storedImageKeys.size).toBe(0);
    expect(relaunchedScanner.getDrafts()).toEqual([]);
  });
});
