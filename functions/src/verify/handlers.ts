import { verifyBooks } from './verifyBooks';

export const verifyHandlers = { verifyBooks };
