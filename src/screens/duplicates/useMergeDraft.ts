import { useMemo, useState } from 'react';

import type { MergePlan, MergeSource } from '../../services/duplicates/mergePlan';
import { planMerge } from '../../services/duplicates/planMerge';
import { useAppStore } from '../../stores/StoresContext';
import { useSelection } from '../shared/useSelection';

export interface MergeDraft {
  sources: readonly MergeSource[];
  kept: MergeSource;
  otherIds: string[];
  plan: MergePlan;
  /** Also includes the contact, if it was excluded. */
  setKeptId(contactId: string): void;
  toggleMember(contactId: string): void;
}

/** The user's choices in the merge review, and their result. Null until `sources` are read. */
export function useMergeDraft(sources: readonly MergeSource[] | null): MergeDraft | null {
  const defaultRegion = useAppStore('contacts', (state) => state.defaultRegion);
  const [keptId, setKeptId] = useState<string | null>(null);
  const { selectedIds: excludedIds, toggleId } = useSelection<string>();

  return useMemo(() => {
    const kept = sources?.find(({ contact }) => contact.id === keptId) ?? sources?.[0];
    if (!sources || !kept) return null;
    const others = sources.filter(
      (source) => source !== kept && !excludedIds.has(source.contact.id),
    );
    return {
      sources,
      kept,
      otherIds: others.map(({ contact }) => contact.id),
      plan: planMerge(kept, others, defaultRegion),
      setKeptId(contactId) {
        if (excludedIds.has(contactId)) toggleId(contactId);
        setKeptId(contactId);
      },
      toggleMember: toggleId,
    };
  }, [sources, keptId, excludedIds, toggleId, defaultRegion]);
}
