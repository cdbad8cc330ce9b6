export const ambulance = {};
