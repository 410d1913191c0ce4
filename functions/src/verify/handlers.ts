export const verifyHandlers = {};
