import { Refusal } from '@/domain/refusal';

/** What each of some racing calls ended in, sorted: its outcome, `done`, or the refusal's reason. */
export async function endsOf(calls) {
  const ends = calls.map((call) =>
    call.then(
      (result) => result.outcome ?? 'done',
      (error) => (error instanceof Refusal ? error.details.reason : Promise.reject(error)),
    ),
  );
  return (await Promise.all(ends)).sort();
}

export const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

export const moneyEvent = (account, amount, rest = {}) => ({
  kind: 'money',
  account: account.number,
  type: 'deposit',
  amount,
  ...rest,
});

export const balanceOf = async (brokerage, account) =>
  (await brokerage.read('accounts', account.id)).balanceMinor;

/** 5,000 USD at 1:100, holding a lot of EURUSD at its open price: 1,100 of margin is in use. */
export async function tradingDesk(brokerage, fields = {}) {
  const desk = await brokerage.desk(fields);
  const deposit = await brokerage.admin.post(desk.account, 'deposit', '5000');
  await brokerage.feed.symbols('EURUSD');
  await brokerage.feed.quote({ EURUSD: '1.10000' });
  return { ...desk, deposit, ticket: await brokerage.feed.open(desk.account) };
}

/** The rows of every page of a call. */
export async function allRows(person, name, input) {
  const { rows, next } = await person.call(name, input);
  return next ? [...rows, ...(await allRows(person, name, { ...input, cursor: next }))] : rows;
}

/** An office with an approval limit of 1,000, a second administrator and a dealer. */
export async function limitedDesk(brokerage, fields = {}) {
  const second = await brokerage.dealer([], { role: 'admin' });
  const desk = await brokerage.desk({ office: { approvalAbove: '1000' }, ...fields });
  return { ...desk, second, dealer: await brokerage.dealer([desk.office]) };
}
