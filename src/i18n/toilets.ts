export const toilets = {};
