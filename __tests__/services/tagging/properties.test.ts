import fc from 'fast-check';

import { createContact } from '../../../src/services/contacts/contact';
import { generateTags } from '../../../src/services/tagging/generateTags';
import { splitWords } from '../../../src/services/tagging/nicknameText';
import { RULE_COMPONENTS } from '../../../src/services/tagging/ruleSet';
import {
  CLEAR_MATCHED,
  createBatchRequest,
  createSingleRequest,
  createTaggingFixture,
  createUndoRequest,
  RESTORE,
} from '../../support/createTaggingFixture';

const OPTIONS = { seed: 9, numRuns: 50 };
const NAME_PARTS = ['Zack', 'Zimmer', 'Al', 'Anne-Marie', '王', '欧阳', 'Иван', '101', '🌟', ''];

const namePartArbitrary = fc.oneof(fc.constantFrom(...NAME_PARTS), fc.string({ maxLength: 8 }));
const nameArbitrary = fc.record({ givenName: namePartArbitrary, familyName: namePartArbitrary });

/** Nicknames mix odd whitespace, random text, long text and words that equal the contact's tags. */
const contactArbitrary = nameArbitrary.chain((name) => {
  const tags = generateTags(createContact(name), RULE_COMPONENTS);
  const fragmentArbitrary = fc.oneof(
    fc.constantFrom(' ', '  ', '\n', '\t', '\u3000', '老板', '😀', 'x'.repeat(240)),
    fc.constantFrom(' ', ...tags.flatMap((tag) => [tag, ` ${tag} `, tag.toUpperCase()])),
    fc.string({ maxLength: 6 }),
  );
  const phones = [{ label: 'mobile', number: '555-0100' }];
  return fc
    .array(fragmentArbitrary, { maxLength: 6 })
    .map((fragments) => createContact({ ...name, phones, nickname: fragments.join('') || null }));
});

const batchArbitrary = fc
  .shuffledSubarray([...RULE_COMPONENTS], { minLength: 1 })
  .map(createBatchRequest);
const batchesArbitrary = fc.array(batchArbitrary, { minLength: 1, maxLength: 3 });

async function runRequests(contact, requests) {
  const fixture = await createTaggingFixture([contact]);
  for (const request of requests) await fixture.runRequest(request);
  return fixture;
}

function assertProperty(...arbitrariesAndPredicate) {
  return fc.assert(fc.asyncProperty(...arbitrariesAndPredicate), OPTIONS);
}

describe('for random names and nicknames', () => {
  it('writing twice equals writing once', async () => {
    await assertProperty(contactArbitrary, batchArbitrary, async (contact, batch) => {
      const fixture = await runRequests(contact, [batch]);
      const expected = fixture.getNickname();
      await fixture.runRequest(batch);
      expect(fixture.getNickname()).toBe(expected);
    });
  });

  it('writing never takes a nickname past 255 characters', async () => {
    await assertProperty(contactArbitrary, batchesArbitrary, async (contact, batches) => {
      const fixture = await runRequests(contact, batches);
      const maxLength = Math.max(255, contact.nickname?.length ?? 0);
      expect(fixture.getNickname()?.length ?? 0).toBeLessThanOrEqual(maxLength);
    });
  });

  it("write then restore returns the user's exact text", async () => {
    await assertProperty(contactArbitrary, batchesArbitrary, async (contact, batches) => {
      const fixture = await runRequests(contact, [...batches, RESTORE]);
      expect(fixture.getNickname()).toBe(contact.nickname);
    });
  });

  it("write then Clear matched returns the user's exact text", async () => {
    await assertProperty(contactArbitrary, batchesArbitrary, async (contact, batches) => {
      const fixture = await runRequests(contact, [...batches, CLEAR_MATCHED]);
      expect(fixture.getNickname()).toBe(contact.nickname);
    });
  });

  it('no operation but Clear all removes a word that the user typed', async () => {
    const stepArbitrary = fc.oneof(
      batchArbitrary,
      fc.constantFrom(CLEAR_MATCHED, RESTORE, createSingleRequest({ customTags: ['vip'] })),
      fc.record({ undoIndex: fc.nat() }),
      fc.record({ newName: nameArbitrary }),
      fc.record({ typedWord: fc.constantFrom('friend', '同事', 'gym') }),
    );
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 10 });

    await assertProperty(
      contactArbitrary,
      batchArbitrary,
      stepsArbitrary,
      async (contact, firstBatch, steps) => {
        const fixture = await createTaggingFixture([contact]);
        const operations = [await fixture.runRequest(firstBatch)];
        const typedWords = splitWords(contact.nickname);
        for (const step of steps) {
          if (step.newName) {
            await fixture.addressBook.patchContact('contact-1', step.newName);
          } else if (step.typedWord) {
            typedWords.push(step.typedWord);
            const nickname = `${fixture.getNickname() ?? ''} ${step.typedWord}`;
            await fixture.addressBook.setNickname('contact-1', nickname);
          } else {
            const request = step.kind
              ? step
              : createUndoRequest(operations[step.undoIndex % operations.length]);
            operations.push(await fixture.runRequest(request));
          }
          expect(splitWords(fixture.getNickname())).toEqual(expect.arrayContaining(typedWords));
        }
      },
    );
  });
});
