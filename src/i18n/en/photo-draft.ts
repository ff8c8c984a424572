export const photoDraft = {};
