export const recycleBinMigration: readonly string[] = [];
