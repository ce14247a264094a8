import { readOperations } from '../../../src/services/database/operationRepository';
import { editNickname } from '../../../src/services/tagging/editNickname';
import { createPerson } from '../../support/createPerson';
import { CLEAR_MATCHED, createTaggingFixture, LETTERS } from '../../support/createTaggingFixture';

const ZACK = createPerson('Zack Taylor', null, { nickname: 'Zack' });

describe('editNickname', () => {
  it('backs up and logs the change', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await editNickname(fixture.dependencies, 'contact-1', 'Boss');
    const [operation] = readOperations(fixture.database);
    expect(fixture.getOriginals()).toEqual(['Zack']);
    expect(fixture.getEntries(operation)).toMatchObject([{ before: 'Zack', after: 'Boss' }]);
  });

  it('stores the empty string as no nickname', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await editNickname(fixture.dependencies, 'contact-1', '');
    expect(fixture.getNickname()).toBeNull();
  });

  it('logs nothing for an equal nickname', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await editNickname(fixture.dependencies, 'contact-1', 'Zack');
    expect(readOperations(fixture.database)).toEqual([]);
  });

  it('rejects when the write changes nothing', async () => {
    const fixture = await createTaggingFixture([ZACK]);
    fixture.addressBook.ignoredWriteIds.add('contact-1');
    await expect(editNickname(fixture.dependencies, 'contact-1', 'Boss')).rejects.toMatchObject({
      code: 'writeRefused',
    });
  });

  it("treats a tag that the user deletes and types again as the user's word", async () => {
    const fixture = await createTaggingFixture([ZACK]);
    await fixture.runRequest(LETTERS);
    await editNickname(fixture.dependencies, 'contact-1', 'Zack');
    await editNickname(fixture.dependencies, 'contact-1', 'Zack ZT');
    await fixture.runRequest(CLEAR_MATCHED);
    expect(fixture.getNickname()).toBe('Zack ZT');
  });
});
