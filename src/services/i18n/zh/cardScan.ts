export const cardScan = {};
