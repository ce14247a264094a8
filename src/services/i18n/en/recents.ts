export const recents = {};
