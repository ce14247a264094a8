import type { Group } from '../../services/contacts/group';
import { useAppStore } from '../../stores/StoresContext';

export function useGroup(groupId: number | null): Group | undefined {
  return useAppStore('groups', (state) => state.groups.find((group) => group.id === groupId));
}
