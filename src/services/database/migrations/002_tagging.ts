export const taggingMigration: readonly string[] = [];
