import { readFile } from 'node:fs/promises';
import { expect } from './browserTest';

export const clipboardOf = (phone) => phone.page.evaluate(() => navigator.clipboard.readText());

export async function download(phone, button) {
  const [file] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  const bytes = await readFile(await file.path());
  return { name: file.suggestedFilename(), bytes, text: bytes.toString() };
}

export async function saveAs(phone, format) {
  await phone.tap('Save as a file');
  return download(phone, new RegExp(format));
}

export async function openStatement({ brokerage, phone }, deposits, comment = '', fields = {}) {
  const { account } = await brokerage.desk(fields);
  const deposit = { kind: 'money', account: account.number, type: 'deposit', amount: '1', comment };
  await brokerage.feed.events(...Array(deposits).fill(deposit));
  await phone.signIn(brokerage.admin, `/report/account-statement?accountId=${account.id}`);
  await expect(phone.figure('total:Closing balance')).toContainText(`${deposits}.00`);
  await phone.page.evaluate(() => navigator.clipboard.writeText('untouched'));
  return account;
}
