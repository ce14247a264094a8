export const cardScanMigration: readonly string[] = [];
