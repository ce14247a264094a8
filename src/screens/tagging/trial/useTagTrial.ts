import { useState } from 'react';

import type { NamedContact } from '../../../services/tagging/namedContact';
import type { OperationEntry } from '../../../services/tagging/operation';
import type { RuleSet } from '../../../services/tagging/ruleSet';
import { useAppStore } from '../../../stores/StoresContext';

/** One rule set written to one contact. */
export interface TrialAttempt {
  target: NamedContact;
  ruleSet: RuleSet;
  operationId: number;
  isChanged: boolean;
  answer: 'found' | 'notFound' | null;
}

interface TagTrial {
  attempt: TrialAttempt | null;
  /** Why the last write or undo failed. */
  failureReason: OperationEntry['reason'];
  /** Undoes the current attempt first, so that each rule set is tested alone. */
  writeAttempt(target: NamedContact, ruleSet: RuleSet): Promise<void>;
  answerAttempt(answer: TrialAttempt['answer']): void;
  /** Resolves to false when the tags could not be removed. */
  undoAttempt(): Promise<boolean>;
}

export function useTagTrial(): TagTrial {
  const writeOneContact = useAppStore('operations', (state) => state.writeOneContact);
  const [attempt, setAttempt] = useState<TrialAttempt | null>(null);
  const [failureReason, setFailureReason] = useState<OperationEntry['reason']>(null);

  async function undoAttempt(): Promise<boolean> {
    if (!attempt?.isChanged) return true;
    const { operationId, target } = attempt;
    const { reason } = await writeOneContact({ kind: 'undo', operationId }, target);
    setFailureReason(reason);
    return reason === null;
  }

  async function writeAttempt(target: NamedContact, ruleSet: RuleSet): Promise<void> {
    if (!(await undoAttempt())) return;
    const { reason, ...result } = await writeOneContact({ kind: 'trial', ruleSet }, target);
    setFailureReason(reason);
    const hasTags = reason === null || result.isChanged;
    setAttempt(hasTags ? { ...result, target, ruleSet, answer: null } : null);
  }

  return {
    attempt,
    failureReason,
    writeAttempt,
    undoAttempt,
    answerAttempt: (answer) => setAttempt(attempt && { ...attempt, answer }),
  };
}
