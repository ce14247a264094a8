import { createContact } from '../../../src/services/contacts/contact';
import { applyContactEdits, createContactPatch } from '../../../src/services/contacts/contactPatch';
import { createCompleteContact } from '../../support/createCompleteContact';

const mobile = { id: 'row-1', label: 'mobile', number: '111' };
const work = { id: 'row-2', label: 'work', number: '222' };

function mergePhones({ original, edited, current }) {
  const withPhones = (phones) => createContact({ phones });
  return applyContactEdits(withPhones(original), withPhones(edited), withPhones(current)).phones;
}

describe('createContactPatch', () => {
  test('equal contacts give an empty patch', () => {
    expect(createContactPatch(createCompleteContact(), createCompleteContact())).toEqual({});
  });

  test.each([
    { jobTitle: 'Captain' },
    { note: '' },
    { emails: [] },
    { birthday: null },
    { birthday: { year: 1996, month: 2, day: 29 } },
  ])('holds only the changed field of %j', (fields) => {
    expect(createContactPatch(createCompleteContact(), createCompleteContact(fields))).toEqual(
      fields,
    );
  });

  test('leaves out the nickname and the photo', () => {
    const after = createCompleteContact({ nickname: 'Z', imageUri: 'file:///photo.jpg' });

    expect(createContactPatch(createCompleteContact(), after)).toEqual({});
  });

  test('a changed list keeps its row ids', () => {
    const phones = [mobile, { ...work, label: 'Boat' }];

    const patch = createContactPatch(
      createContact({ phones: [mobile, work] }),
      createContact({ phones }),
    );

    expect(patch).toEqual({ phones });
  });
});

describe('applyContactEdits', () => {
  test('an outside change to an untouched field survives', () => {
    const merged = applyContactEdits(
      createCompleteContact(),
      createCompleteContact({ jobTitle: 'Captain' }),
      createCompleteContact({ company: 'Northwind' }),
    );

    expect(merged).toEqual(createCompleteContact({ jobTitle: 'Captain', company: 'Northwind' }));
  });

  test('the edit wins when both sides changed a field', () => {
    const merged = applyContactEdits(
      createCompleteContact(),
      createCompleteContact({ company: 'Typed' }),
      createCompleteContact({ company: 'Synced' }),
    );

    expect(merged.company).toBe('Typed');
  });

  test('a row added outside survives an edit of the same list', () => {
    const edited = { ...mobile, number: '999' };

    const phones = mergePhones({ original: [mobile], edited: [edited], current: [mobile, work] });

    expect(phones).toEqual([edited, work]);
  });

  test('a row removed outside stays removed', () => {
    const phones = mergePhones({
      original: [mobile, work],
      edited: [mobile, work],
      current: [work],
    });

    expect(phones).toEqual([work]);
  });

  test('an edited row that was removed outside is added again', () => {
    const phones = mergePhones({
      original: [mobile],
      edited: [{ ...mobile, number: '999' }],
      current: [],
    });

    expect(phones).toEqual([{ label: 'mobile', number: '999' }]);
  });

  test('a row removed in the editor is removed', () => {
    const phones = mergePhones({
      original: [mobile, work],
      edited: [work],
      current: [mobile, work],
    });

    expect(phones).toEqual([work]);
  });

  test('a removed row that was changed outside is kept', () => {
    const current = [{ ...mobile, number: '333' }];

    expect(mergePhones({ original: [mobile], edited: [], current })).toEqual(current);
  });

  test('changes to different values of one row are combined', () => {
    const phones = mergePhones({
      original: [mobile],
      edited: [{ ...mobile, label: 'Boat' }],
      current: [{ ...mobile, number: '333' }],
    });

    expect(phones).toEqual([{ id: 'row-1', label: 'Boat', number: '333' }]);
  });

  test('an edit follows a row whose id was replaced by a sync', () => {
    const phones = mergePhones({
      original: [mobile],
      edited: [{ ...mobile, number: '999' }],
      current: [{ ...mobile, id: 'row-9' }],
    });

    expect(phones).toEqual([{ id: 'row-9', label: 'mobile', number: '999' }]);
  });

  test('a row added on both sides appears once', () => {
    const phones = mergePhones({
      original: [],
      edited: [{ label: 'work', number: '222' }],
      current: [work],
    });

    expect(phones).toEqual([work]);
  });
});
