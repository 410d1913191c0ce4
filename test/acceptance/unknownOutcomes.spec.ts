import { expect, test } from '../support/browserTest';

const POSTING = '**/postMoneyTransaction';
const RESOLVING = '**/resolvePosting';

/** Posts a deposit of 500 over a line that `cut` breaks, and keeps the app from asking what became of it. */
async function postOverBadLine({ brokerage, phone }, cut) {
  const { account } = await brokerage.desk();
  await phone.signIn(brokerage.admin, `/accounts/${account.id}`);
  await phone.page.route(RESOLVING, (route) => route.abort());
  let onCut;
  const wasCut = new Promise((resolve) => (onCut = resolve));
  await phone.page.route(
    POSTING,
    (route) => cut(route, account).then(() => onCut(route.request())),
    { times: 1 },
  );
  await phone.post('Deposit', '500');
  return { account, request: await wasCut };
}

async function expectBlockedUntilTold(phone, button, verdict) {
  await expect(phone.text(/^Outcome unknown: Deposit of 500\.00/)).toBeVisible();
  await expect(phone.button(button)).toBeDisabled();
  await phone.page.unroute(RESOLVING);
  await expect(phone.text(verdict)).toBeVisible();
  await phone.tap('OK');
}

const afterCommit = (route) => route.fetch().then(() => route.abort());

test('cut before the request: it is told as not posted, and can be entered again', async ({
  brokerage,
  phone,
}) => {
  await postOverBadLine({ brokerage, phone }, (route) => route.abort());
  await expectBlockedUntilTold(phone, 'Review', /was not posted/);
  expect(await brokerage.list('moneyTransactions')).toHaveLength(0);

  await phone.tap('Review');
  await phone.tap('Confirm');
  await expect(phone.figure('Balance')).toContainText('500.00 USD');
});

test('cut after the commit: it is told as posted, and the form is closed', async ({
  brokerage,
  phone,
}) => {
  await postOverBadLine({ brokerage, phone }, afterCommit);
  // The balance already has it, so the form must not add it a second time.
  await expect(phone.text(/^Outcome unknown/)).toBeVisible();
  await expect(phone.figure('change:balance')).toHaveText([/before500\.00 USD.*After—/]);
  await expectBlockedUntilTold(phone, 'Review', /was posted\. Do not post it again/);
  await expect(phone.button('New transaction')).toBeEnabled();
  expect(await brokerage.list('moneyTransactions')).toHaveLength(1);
});

test('cut after a refusal: the refusal is told', async ({ brokerage, phone }) => {
  await postOverBadLine({ brokerage, phone }, async (route, account) => {
    await brokerage.admin.edit('accounts', account, { status: 'disabled' });
    await afterCommit(route);
  });
  await expectBlockedUntilTold(phone, 'Review', /was refused/);
  expect(await brokerage.list('moneyTransactions')).toHaveLength(0);
});

test('a delayed request cannot post once the dealer was told that it did not', async ({
  brokerage,
  phone,
}) => {
  const { request } = await postOverBadLine({ brokerage, phone }, (route) =>
    route.abort('timedout'),
  );
  await expectBlockedUntilTold(phone, 'Review', /was not posted/);

  const late = await phone.page.request.fetch(request);
  expect((await late.json()).error.details.reason).toBe('key-voided');
  expect(await brokerage.list('moneyTransactions')).toHaveLength(0);
});

test('closed in mid-send: the next start settles it', async ({ brokerage, phone }) => {
  const { account } = await postOverBadLine({ brokerage, phone }, (route) => route.fetch());
  await phone.page.goto(`/accounts/${account.id}`);
  await expectBlockedUntilTold(phone, 'New transaction', /was posted\. Do not post it again/);
  await expect(phone.button('New transaction')).toBeEnabled();
  expect(await brokerage.list('moneyTransactions')).toHaveLength(1);
});

test('a posting that the phone cannot note down is not sent', async ({ brokerage, phone }) => {
  const { account } = await brokerage.desk();
  await phone.signIn(brokerage.admin, `/accounts/${account.id}`);
  await phone.review('Deposit', '500');
  await phone.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('The disk is full');
    };
  });
  await phone.tap('Confirm');
  await expect(phone.text(/so it was not sent/)).toBeVisible();
  expect(await brokerage.list('postingKeys')).toHaveLength(0);
});

test('a phone that cannot read what it has sent says so, and posts once it can', async ({
  brokerage,
  phone,
}) => {
  const { account } = await brokerage.desk();
  await phone.page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function (key) {
      if (/sent/i.test(key) && !globalThis.isMended) throw new Error('The disk is busy.');
      return getItem.call(this, key);
    };
  });
  await phone.signIn(brokerage.admin, `/accounts/${account.id}/post`);
  await phone.field('Amount').fill('500');
  const retry = phone.button(/could not read.*Tap to try again/);
  await retry.click();
  await expect(phone.button('Review')).toBeDisabled();

  await phone.page.evaluate(() => (globalThis.isMended = true));
  await retry.click();
  await expect(retry).toHaveCount(0);
  await phone.tap('Review');
  await phone.tap('Confirm');
  await expect(phone.figure('Balance')).toContainText('500.00 USD');
});
