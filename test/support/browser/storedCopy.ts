import { unseal } from '../phoneStorage';

/** The offline copy, decrypted, or '' where there is none. */
export async function storedCopy({ page }) {
  const stored = await page.evaluate(() => ({ ...localStorage }));
  return stored['offdesk.copy'] ? unseal(stored['offdesk.copy'], stored['offdesk.key']) : '';
}
