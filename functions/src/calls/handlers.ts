import type { CallName } from '@/domain/calls';
import { decideApproval, markDecisionsRead, withdrawApproval } from '../approvals/decide';
import { createAccount, deleteAccount, saveAccount } from '../directory/accounts';
import { deleteClient, saveClient } from '../directory/clients';
import { saveDealer } from '../directory/dealers';
import { saveGroup } from '../directory/groups';
import { addNote } from '../directory/notes';
import { saveOffice } from '../directory/offices';
import { getLastSignIn, getStaff } from '../directory/staff';
import { thenApplyAnnounced } from '../feed/arrivals';
import { retireSource } from '../feed/retire';
import { dismissHeldEvent, retryHeldEvents, roundHeldEvent } from '../feed/review';
import { checkImport } from '../imports/check';
import { postLeftRow, runImport } from '../jobs/run';
import { markPostingEntered, resendPosting } from '../outbox/review';
import { resolvePosting } from '../postings/keys';
import { postMoneyTransaction } from '../postings/post';
import { previewOrder } from '../postings/preview';
import { reverseTransaction } from '../postings/reverse';
import { transferMoney } from '../postings/transfer';
import { runReport } from '../reports/runReport';
import { getExposure } from '../risk/getExposure';
import { getMarginPrices } from '../risk/getMarginPrices';
import { getMarginWatch } from '../risk/getMarginWatch';
import { getSymbolHolders } from '../risk/getSymbolHolders';
import { previewGroupTerms } from '../risk/previewGroupTerms';
import { prepareWriteOffs } from '../risk/writeOffs';
import { search } from '../search/search';
import { signOff } from '../signOff/signOff';
import { getUnfinished } from '../signOff/unfinished';
import { getBreakdown } from '../status/getBreakdown';
import { getServerTime } from '../status/getServerTime';
import { getStatus } from '../status/getStatus';
import { valueAccount } from '../status/valueAccount';
import { valueClient } from '../status/valueClient';
import { verifyBooks } from '../verify/verifyBooks';
import type { Handler } from './context';

export const HANDLERS: { [Name in CallName]: Handler<Name> } = {
  saveOffice,
  saveGroup,
  saveClient,
  createAccount: thenApplyAnnounced(createAccount),
  saveAccount: thenApplyAnnounced(saveAccount),
  deleteClient,
  deleteAccount,
  addNote,
  saveDealer,
  getStaff,
  getLastSignIn,
  postMoneyTransaction,
  transferMoney,
  previewOrder,
  resolvePosting,
  reverseTransaction,
  decideApproval,
  withdrawApproval,
  markDecisionsRead,
  checkImport,
  runImport,
  postLeftRow,
  getServerTime,
  getStatus,
  getBreakdown,
  valueAccount,
  valueClient,
  search,
  resendPosting,
  markPostingEntered,
  retryHeldEvents,
  roundHeldEvent,
  dismissHeldEvent,
  retireSource,
  runReport,
  getUnfinished,
  signOff,
  getMarginWatch,
  getMarginPrices,
  prepareWriteOffs,
  previewGroupTerms,
  getExposure,
  getSymbolHolders,
  verifyBooks,
};
