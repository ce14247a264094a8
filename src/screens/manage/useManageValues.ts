import { useTranslation } from '../../components/TranslationContext';
import type { StackRoutes } from '../../navigation/routes';
import { useAppStore } from '../../stores/StoresContext';

/** The short value at the end of each Manage row. A count of zero is left out. */
export function useManageValues(): Partial<Record<keyof StackRoutes, string>> {
  const { formatCount } = useTranslation();
  const groupCount = useAppStore('groups', (state) => state.groups.length);

  return {
    Groups: groupCount > 0 ? formatCount(groupCount) : undefined,
  };
}
