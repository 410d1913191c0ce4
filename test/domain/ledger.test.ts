import { expect, test } from 'vitest';
import { decideOrder } from '@/domain/ledger/decide';
import { changeOfFlows, sumFlows } from '@/domain/ledger/flows';
import { postingTerms } from '@/domain/ledger/orders';
import { attempt, Refusal } from '@/domain/refusal';
import { parseOrRefuse } from '@/domain/schemas/parse';
import { postingEntrySchema } from '@/domain/schemas/posting';
import { accountState } from './markets';

const DISABLED = { status: 'disabled' };
const NO_RATE = { usedMargin: null };
const LOSING = { usedMargin: '100', floatingPl: '-400' };

// The account holds 500.00 and 100.00 of credit. Of two faults, the higher row's is told.
test.for([
  ['invalid-input', 'reversal', '0', DISABLED],
  ['invalid-amount', 'adjustment', '0', DISABLED],
  ['comment-required', 'adjustment', '-20', DISABLED],
  ['account-disabled', 'withdrawal', '600', { ...DISABLED, ...NO_RATE }],
  ['rate-unavailable', 'withdrawal', '600', NO_RATE],
  ['insufficient-funds', 'withdrawal', '400.01', LOSING],
  ['insufficient-funds', 'withdrawal', '400', { usedMargin: '100.0001' }],
  ['insufficient-credit', 'credit_out', '100.01', LOSING],
  ['margin-call', 'withdrawal', '100', LOSING],
  ['unvalued held-events', 'credit_out', '1', { ...NO_RATE, heldEvents: 1 }],
  ['unvalued source-silent', 'withdrawal', '1', { floatingPl: null, sourceSilent: true }],
  ['no objection', 'withdrawal', '99.99', LOSING],
  ['no objection', 'withdrawal', '500', {}],
  ['no objection', 'deposit', '1', { ...NO_RATE, heldEvents: 1, sourceSilent: true }],
  ['no objection', 'credit_in', '1', { creditMinor: -500 }],
] as const)('%s: a %s of %s with %j', ([verdict, type, amount, state]) => {
  const before = accountState({ balanceMinor: 50000, creditMinor: 10000, ...state });
  const decision = attempt(() =>
    decideOrder(before, postingTerms(parseOrRefuse(postingEntrySchema, { type, amount }), 'USD')),
  );
  const objections = decision instanceof Refusal ? [decision.details.reason] : decision.risks;
  expect(objections.join(' ') || 'no objection').toBe(verdict);
});

test('day totals add up over a range that includes both its ends', () => {
  const months = [
    { days: { '2024-02-28': { deposit: 1 }, '2024-02-29': { deposit: 20, credit_in: 7 } } },
    {
      days: {
        '2024-03-01': { withdrawal: -5, settledPl: 300 },
        '2024-03-02': { movedBalance: 4000 },
      },
    },
  ];
  const changeIn = (range) => changeOfFlows(sumFlows(months, range));
  expect(changeIn({ from: '2024-02-29', to: '2024-03-01' })).toEqual({
    balanceMinor: 315n,
    creditMinor: 7n,
  });
  expect(changeIn({ from: '2024-03-01' })).toEqual({ balanceMinor: 4295n, creditMinor: 0n });
});
