import type { TranslationKey } from '../../services/i18n/en';
import type { Addition } from '../../services/vcard/importing/importPlan';
import type { WriteProblem } from '../../services/vcard/importing/runImport';
import type { SkippedCard } from '../../services/vcard/parsedCard';

type Problem = SkippedCard | WriteProblem;

interface SegmentPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type ImportListItem =
  | { type: 'heading'; titleKey: TranslationKey; messageKey: TranslationKey }
  | ({ type: 'problem'; problem: Problem } & SegmentPosition)
  | ({ type: 'addition'; addition: Addition } & SegmentPosition);

/** One section for each reason, so that its cause and fix are stated once above its cards. */
export function createProblemItems(problems: readonly Problem[]): ImportListItem[] {
  const reasons = [...new Set(problems.map(({ reason }) => reason))];
  return reasons.flatMap((reason): ImportListItem[] => [
    {
      type: 'heading',
      titleKey: `transfer.problems.${reason}.title`,
      messageKey: `transfer.problems.${reason}.fix`,
    },
    ...problems
      .filter((problem) => problem.reason === reason)
      .map((problem, index, { length }): ImportListItem => ({
        type: 'problem',
        problem,
        ...getSegmentPosition(index, length),
      })),
  ]);
}

export function createAdditionItems(additions: readonly Addition[]): ImportListItem[] {
  if (additions.length === 0) return [];
  return [
    {
      type: 'heading',
      titleKey: 'transfer.preview.newContacts',
      messageKey: 'transfer.preview.footnote',
    },
    ...additions.map((addition, index): ImportListItem => ({
      type: 'addition',
      addition,
      ...getSegmentPosition(index, additions.length),
    })),
  ];
}

function getSegmentPosition(index: number, count: number): SegmentPosition {
  return { isFirst: index === 0, isLast: index === count - 1 };
}
