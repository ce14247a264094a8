import { createContact } from '../../../src/services/contacts/contact';
import { createPerson } from '../../support/createPerson';
import { createTaggingFixture, LETTERS } from '../../support/createTaggingFixture';

async function tagOneContact() {
  const phones = [{ label: 'mobile', number: '138 0000 4321' }];
  const fixture = await createTaggingFixture([
    createContact({ familyName: '张', givenName: '乐', phones }),
  ]);
  await fixture.runRequest(LETTERS);
  return fixture;
}

describe('the pending count', () => {
  it.each([
    ['a rename', { givenName: '明' }, 1],
    ['a phonetic edit', { phoneticGiven: 'Yue' }, 1],
    ['an edit outside the name', { company: 'Acme' }, 0],
  ])('follows %s', async (_description, patch, expectedCount) => {
    const fixture = await tagOneContact();
    await fixture.addressBook.patchContact('contact-1', patch);
    expect((await fixture.getProgress()).pendingCount).toBe(expectedCount);
  });

  it('includes a contact whose tags were deleted outside the app', async () => {
    const fixture = await tagOneContact();
    await fixture.addressBook.setNickname('contact-1', 'Boss');
    expect((await fixture.getProgress()).pendingCount).toBe(1);
  });

  it('never includes a contact with nothing to tag', async () => {
    const fixture = await createTaggingFixture([createPerson('🌟', '555-0100')]);
    expect(await fixture.getProgress()).toMatchObject({ pendingCount: 0, taggableCount: 0 });
  });

  it('counts a refused write as failed', async () => {
    const fixture = await createTaggingFixture([createPerson('Zack Taylor')]);
    fixture.addressBook.readOnlyIds.add('contact-1');
    await fixture.runRequest(LETTERS);
    expect(await fixture.getProgress()).toMatchObject({ pendingCount: 0, failedCount: 1 });
  });
});
