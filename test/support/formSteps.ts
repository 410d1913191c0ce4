import { HOST, PORTS, PROJECT_ID } from '@/dev/settings';
import { expect } from './browserTest';

const AUTH = `http://${HOST}:${PORTS.auth}`;

export async function fill(phone, fields) {
  for (const [label, text] of Object.entries(fields)) await phone.field(label).fill(text);
}

/** Opens a picker, searches it, and takes the option that is named so. */
export async function pick(phone, label, search, option = new RegExp(search, 'i')) {
  await phone.tap(new RegExp(`^${label}: `));
  await phone.field('Search').fill(search);
  await phone.radio(option).click();
  await expect(phone.field('Search')).toHaveCount(0);
}

/** The next call is carried out, and its answer never arrives. */
export const loseNextAnswer = (phone, callable) =>
  phone.page.route(
    `**/${callable}`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

/** The password links that the Auth emulator would have mailed. */
export async function mailedLinks({ server }) {
  const tenant = `projects/${PROJECT_ID}/tenants/${server.auth.tenantId}`;
  const response = await fetch(`${AUTH}/emulator/v1/${tenant}/oobCodes`);
  return (await response.json()).oobCodes;
}

export async function setPasswordByLink(brokerage, email, password) {
  const mails = await mailedLinks(brokerage);
  const link = new URL(mails.findLast((mail) => mail.email === email).oobLink);
  link.searchParams.set('newPassword', password);
  expect((await fetch(link)).ok).toBe(true);
  return { email, password };
}
