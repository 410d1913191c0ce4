export const verifyCalls = {};
