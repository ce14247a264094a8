import { readOperations } from '../../../src/services/database/operationRepository';
import { findUndoneOperationIds } from '../../../src/services/tagging/operation';
import { createPerson } from '../../support/createPerson';
import {
  CLEAR_ALL,
  CLEAR_MATCHED,
  createTaggingFixture,
  createUndoRequest,
  DIGITS,
  LETTERS,
  RESTORE,
} from '../../support/createTaggingFixture';

async function tagZack(nickname = 'Zack') {
  const fixture = await createTaggingFixture([createPerson('Zack Taylor', null, { nickname })]);
  const undoOperation = (operation) => fixture.runRequest(createUndoRequest(operation));
  return { ...fixture, undoOperation, batch: await fixture.runRequest(LETTERS) };
}

describe('undo', () => {
  it('reverts a batch and makes the contact pending', async () => {
    const fixture = await tagZack();
    await fixture.undoOperation(fixture.batch);
    expect(fixture.getNickname()).toBe('Zack');
    expect((await fixture.getProgress()).pendingCount).toBe(1);
  });

  it.each([CLEAR_MATCHED, CLEAR_ALL, RESTORE])('reverts $kind', async (request) => {
    const fixture = await tagZack();
    await fixture.undoOperation(await fixture.runRequest(request));
    expect(fixture.getNickname()).toBe('Zack ZT');
  });

  it('can itself be undone, with the tags clearable again', async () => {
    const fixture = await tagZack();
    await fixture.undoOperation(await fixture.undoOperation(fixture.batch));
    expect(fixture.getNickname()).toBe('Zack ZT');
    await fixture.runRequest(CLEAR_MATCHED);
    expect(fixture.getNickname()).toBe('Zack');
  });

  it('keeps the tags of a later batch', async () => {
    const fixture = await tagZack();
    await fixture.runRequest(DIGITS);
    await fixture.undoOperation(fixture.batch);
    expect(fixture.getNickname()).toBe('Zack 98');
  });

  it('keeps a later edit while it removes the tags', async () => {
    const fixture = await tagZack();
    await fixture.addressBook.setNickname('contact-1', 'Zacky ZT');
    await fixture.undoOperation(fixture.batch);
    expect(fixture.getNickname()).toBe('Zacky');
  });

  it('skips and reports a contact whose later edit it would overwrite', async () => {
    const fixture = await tagZack();
    const clear = await fixture.runRequest(CLEAR_ALL);
    await fixture.addressBook.setNickname('contact-1', 'Boss');
    const undo = await fixture.undoOperation(clear);
    expect(fixture.getEntries(undo)).toMatchObject([{ reason: 'editedLater', after: 'Boss' }]);
  });

  it("still knows the user's words after reverting the first batch", async () => {
    const fixture = await tagZack('zack');
    await fixture.undoOperation(fixture.batch);
    await fixture.runRequest(CLEAR_MATCHED);
    expect(fixture.getNickname()).toBe('zack');
  });
});

describe('findUndoneOperationIds', () => {
  it('lists a batch that was undone', async () => {
    const fixture = await tagZack();
    await fixture.undoOperation(fixture.batch);
    expect([...findUndoneOperationIds(readOperations(fixture.database))]).toEqual([
      fixture.batch.id,
    ]);
  });

  it('lists only the undo once that is undone', async () => {
    const fixture = await tagZack();
    const undo = await fixture.undoOperation(fixture.batch);
    await fixture.undoOperation(undo);
    expect([...findUndoneOperationIds(readOperations(fixture.database))]).toEqual([undo.id]);
  });
});
