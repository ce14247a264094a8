export interface Group {
  id: number;
  name: string;
  memberIds: string[];
}

/** Group names are compared without case or surrounding spaces. */
export function findGroupByName(groups: readonly Group[], name: string): Group | undefined {
  const normalizedName = name.trim().toLowerCase();
  return groups.find((group) => group.name.toLowerCase() === normalizedName);
}
