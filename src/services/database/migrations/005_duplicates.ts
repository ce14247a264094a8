export const duplicatesMigration: readonly string[] = [];
