import type { CallInput } from '@/domain/calls';
import type { PostingType } from '@/domain/records/history';
import { derivedId } from '@/functions/src/database/ids';
import type { SampleAccount } from './accounts';
import type { Staff } from './staff';

/** What a dealer does for an account, at a moment of the sample's history. */
export class Desk {
  private lastReference = 7_310_400;

  constructor(private readonly staff: Staff) {}

  post(
    account: SampleAccount,
    entry: { type: PostingType; amount: string; comment: string },
    atMs: number,
  ) {
    const isBanked = entry.type === 'deposit' || entry.type === 'withdrawal';
    return this.dealerOf(account)(atMs, 'postMoneyTransaction', {
      accountId: account.id,
      ...entry,
      reference: isBanked ? `FT${(this.lastReference += 137)}` : null,
      idempotencyKey: derivedId('sample-posting', account.id, atMs),
      acknowledgeRisk: true,
    });
  }

  reverse(id: string, comment: string, atMs: number) {
    return this.staff.admin(atMs, 'reverseTransaction', { id, comment, acknowledgeRisk: true });
  }

  transfer(from: SampleAccount, to: SampleAccount, amount: string, atMs: number) {
    return this.dealerOf(from)(atMs, 'transferMoney', {
      ...{ fromAccountId: from.id, toAccountId: to.id, amount, comment: 'Requested by phone' },
      idempotencyKey: derivedId('sample-transfer', from.id, atMs),
      acknowledgeRisk: true,
    });
  }

  async edit(account: SampleAccount, changes: Partial<CallInput<'saveAccount'>>, atMs: number) {
    const stored = await this.staff.read('accounts', account.id);
    return this.dealerOf(account)(atMs, 'saveAccount', { ...stored, ...changes });
  }

  note(account: SampleAccount, content: Partial<CallInput<'addNote'>>, atMs: number) {
    const { id: accountId, clientId } = account;
    const id = derivedId('sample-note', accountId, atMs);
    return this.dealerOf(account)(atMs, 'addNote', { id, clientId, accountId, ...content });
  }

  private dealerOf({ group }: SampleAccount) {
    return this.staff.deskOf(group.officeId);
  }
}
