export const riskCalls = {};
