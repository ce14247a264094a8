import { useCallback, useState } from 'react';

export interface Selection<Id> {
  selectedIds: ReadonlySet<Id>;
  toggleId(id: Id): void;
  setSelectedIds(ids: Iterable<Id>): void;
}

export function useSelection<Id>(): Selection<Id> {
  const [selectedIds, setIds] = useState<ReadonlySet<Id>>(new Set());

  const toggleId = useCallback((id: Id) => {
    setIds((previousIds) => {
      const ids = new Set(previousIds);
      if (!ids.delete(id)) ids.add(id);
      return ids;
    });
  }, []);
  const setSelectedIds = useCallback((ids: Iterable<Id>) => setIds(new Set(ids)), []);

  return { selectedIds, toggleId, setSelectedIds };
}
