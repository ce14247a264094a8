export const callsMigration: readonly string[] = [];
