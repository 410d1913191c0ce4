import { getExposure } from './getExposure';
import { getMarginWatch } from './getMarginWatch';
import { getSymbolHolders } from './getSymbolHolders';

export const riskHandlers = { getMarginWatch, getExposure, getSymbolHolders };
