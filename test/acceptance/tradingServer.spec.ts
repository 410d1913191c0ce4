import { moneyEvent, tradingDesk } from '../functions/scenes';
import { closeEvent, openEvent } from '../support/feedEvents';
import { expect, test } from '../support/browserTest';

test('a trade shows its swap, commission, reason and correction, and charges have lines of their own', async ({
  brokerage,
  phone,
}) => {
  const { account, ticket: position } = await tradingDesk(brokerage);
  const charge = { kind: 'charge', account: account.number };
  await brokerage.feed.events(
    { ...charge, category: 'commission', amount: '-3.50', position },
    { kind: 'increase', position, volume: '2', price: '1.10100' },
    { kind: 'accrual', position, amount: '-12' },
    closeEvent(position, '500', { swap: '-12', commission: '-7', reason: 'take-profit' }),
    { kind: 'amend', of: 5, settledPl: '100', swap: '-14' },
    { ...charge, category: 'dividend', amount: '9' },
    { kind: 'cancel', of: 7 },
    moneyEvent(account, '70', { type: 'credit_in' }),
    { kind: 'amend', of: 9, amount: '80' },
  );
  await phone.signIn(brokerage.admin, '/log');
  await expect(phone.text('Dividend: cancelled')).toBeVisible();
  await phone.text('Credit in: corrected').click();
  await expect(phone.text('+70.00')).toBeVisible();
  await phone.tap('Back');

  await phone.text('Charge').click();
  await expect(phone.text('Dividend: cancelled')).toBeHidden();
  await phone.text('Commission').click();
  await phone.tap(/^Ticket /);
  await expect(phone.fact('Of which swap')).toContainText('−14.00');
  await expect(phone.fact('Of which commission')).toContainText('−7.00');
  await expect(phone.fact('Reason')).toContainText('Take profit');
  await expect(phone.text('Position closed: corrected')).toBeVisible();

  await phone.fact('Account').click();
  await phone.tap('Statement');
  await expect(phone.text('Dividend: cancelled')).toBeVisible();
  await phone.text('Position closed: corrected').click();
  await expect(phone.heading(/^Ticket /)).toBeVisible();
});

test('System health rounds a held amount, lists other positions and margin, and retires a server', async ({
  brokerage,
  phone,
}) => {
  const { account, ticket } = await tradingDesk(brokerage);
  const owner = { account: account.number };
  const positions = [{ position: 'theirs', volume: '2' }];
  brokerage.setClock(Date.now() - 3_600_000);
  await brokerage.feed.events(
    openEvent(owner, 'second'),
    closeEvent(ticket, '99.995'),
    closeEvent('second', '1', { volume: '5' }),
    { kind: 'balance', ...owner, balance: '0', credit: '0', margin: '900', positions },
  );
  brokerage.setClock(null);

  await phone.signIn(brokerage.admin, '/health');
  await phone.tap('Retire live-1');
  await phone.tap('Retire');
  await expect(phone.button('Retire live-1')).toBeHidden();

  await phone.tap(/^Differences/);
  await expect(phone.fact('Ticket theirs')).toContainText('Theirs 2, ours 0');
  await expect(phone.fact('Used margin')).toContainText('Theirs 900.00, ours 2,200.00');
  await phone.tap('Back');

  await phone.tap(/^Held events/);
  await phone.tap(/live-1 #3/);
  await phone.tap('Round and book');
  await phone.expectToast('Rounded and booked');
  await phone.tap(/live-1 #4/);
  await phone.field('Comment').fill('Sent in error');
  await phone.tap('Dismiss');
  await expect(phone.text('All clear')).toBeVisible();
  expect(await brokerage.read('accounts', account.id)).toMatchObject({
    balanceMinor: 510_000,
    openPositions: 0,
  });
});
