export const riskHandlers = {};
