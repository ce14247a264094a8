import type { Translate } from '../../../services/i18n/translator';
import type { OperationRequest } from '../../../services/tagging/operation';
import type { RuleSet } from '../../../services/tagging/ruleSet';

export function getRuleSetName(t: Translate, ruleSet: RuleSet): string {
  return ruleSet.builtIn ? t(`tagging.modes.${ruleSet.id}`) : ruleSet.name;
}

export function getRequestTitle(t: Translate, request: OperationRequest): string {
  const ruleSet = 'ruleSet' in request ? getRuleSetName(t, request.ruleSet) : '';
  return t(`tagging.kinds.${request.kind}`, { ruleSet });
}
