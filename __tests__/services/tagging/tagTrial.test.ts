import { tokenizeName } from '../../../src/services/names/tokenizeName';
import { BUILT_IN_RULE_SETS } from '../../../src/services/tagging/ruleSet';
import {
  getTrialDigits,
  listTrialCandidates,
  listTrialRuleSets,
} from '../../../src/services/tagging/tagTrial';
import { createPerson } from '../../support/createPerson';

function createNamedContact(fullName, number = '555-0100') {
  const contact = createPerson(fullName, number);
  return { contact, name: tokenizeName(contact) };
}

describe('the one-contact test', () => {
  it('leaves out a contact that a dialer cannot list', () => {
    expect(listTrialCandidates([createNamedContact('Anna Berg', null)], new Map())).toEqual([]);
  });

  it('prefers a name with two initials', () => {
    const [eva, zack] = [createNamedContact('Eva'), createNamedContact('Zack Taylor')];
    expect(listTrialCandidates([eva, zack], new Map())).toEqual([zack, eva]);
  });

  it('starts with the selected mode and tries each mode once', () => {
    const modes = listTrialRuleSets(BUILT_IN_RULE_SETS.digits).map((ruleSet) => ruleSet.id);
    expect(modes).toEqual(['digits', 'letters', 'combo']);
  });

  it('asks for the first ten digits of the longest tag', () => {
    const target = createNamedContact('Zackary Taylor');
    expect(getTrialDigits(target, BUILT_IN_RULE_SETS.combo)).toBe('9225279829');
  });
});
