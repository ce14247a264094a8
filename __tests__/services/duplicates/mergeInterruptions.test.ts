import { readOperations } from '../../../src/services/database/operationRepository';
import { mergeContacts } from '../../../src/services/duplicates/mergeContacts';
import { undoMerge } from '../../../src/services/duplicates/undoMerge';
import { createMergeFixture, MERGE_SELECTION, readPeople } from '../../support/createMergeFixture';

const WRITE_METHODS = ['addContact', 'patchContact', 'deleteContact', 'setNickname', 'setPhoto'];

/**
 * A step boundary lies before each SQL write or commit, and on both sides of each address book
 * write. From the chosen boundary on every step throws, as if the process had been killed.
 */
async function createInterruptibleFixture() {
  let remainingStepCount = Infinity;
  function passBoundary() {
    if (remainingStepCount-- <= 0) throw new Error('Interrupted');
  }

  const fixture = await createMergeFixture({
    onQuery: (statement) => /^\s*(select|rollback)/i.test(statement) || passBoundary(),
  });
  for (const method of WRITE_METHODS) {
    const write = fixture.addressBook[method].bind(fixture.addressBook);
    fixture.addressBook[method] = async (...parameters) => {
      passBoundary();
      const result = await write(...parameters);
      passBoundary();
      return result;
    };
  }

  /** Resolves to whether `operation` was interrupted before it finished. */
  async function interruptAt(stepIndex, operation) {
    remainingStepCount = stepIndex;
    await operation().catch(() => undefined);
    const wasInterrupted = remainingStepCount < 0;
    remainingStepCount = Infinity;
    await fixture.relaunchApp();
    return wasInterrupted;
  }
  return { ...fixture, interruptAt };
}

/** Runs `checkStep` for each boundary, until it reports an uninterrupted run. */
async function forEachBoundary(checkStep) {
  let stepIndex = 0;
  while (await checkStep(await createInterruptibleFixture(), stepIndex)) stepIndex++;
  expect(stepIndex).toBeGreaterThan(30);
}

test('merging again after an interruption at any step gives the uninterrupted result', async () => {
  const reference = await createMergeFixture();
  await mergeContacts(reference, MERGE_SELECTION);
  const expectedPeople = await readPeople(reference);

  await forEachBoundary(async (fixture, stepIndex) => {
    const runMerge = () => mergeContacts(fixture, MERGE_SELECTION);
    const wasInterrupted = await fixture.interruptAt(stepIndex, runMerge);
    const otherIds = MERGE_SELECTION.otherIds.filter((id) =>
      fixture.addressBook.state.contacts.has(id),
    );
    if (otherIds.length > 0) await mergeContacts(fixture, { keptId: 'kept', otherIds });
    expect([stepIndex, await readPeople(fixture)]).toEqual([stepIndex, expectedPeople]);
    return wasInterrupted;
  });
});

test('undoing after an interruption at any step of a merge gives the original contacts', async () => {
  await forEachBoundary(async (fixture, stepIndex) => {
    const originalPeople = await readPeople(fixture);
    const runMerge = () => mergeContacts(fixture, MERGE_SELECTION);
    const wasInterrupted = await fixture.interruptAt(stepIndex, runMerge);
    for (const { id } of readOperations(fixture.database)) await undoMerge(fixture, id);
    expect([stepIndex, await readPeople(fixture)]).toEqual([stepIndex, originalPeople]);
    return wasInterrupted;
  });
});

test('undoing again after an interruption at any step gives the original contacts', async () => {
  await forEachBoundary(async (fixture, stepIndex) => {
    const originalPeople = await readPeople(fixture);
    const operationId = await mergeContacts(fixture, MERGE_SELECTION);
    const runUndo = () => undoMerge(fixture, operationId);
    const wasInterrupted = await fixture.interruptAt(stepIndex, runUndo);
    await runUndo();
    expect([stepIndex, await readPeople(fixture)]).toEqual([stepIndex, originalPeople]);
    return wasInterrupted;
  });
});
