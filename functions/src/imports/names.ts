const COMPANY = /,|\b(ltd|limited|llc|llp|inc|corp|plc|gmbh|ag|s\.?a|b\.?v|pty|fze)\.?$/i;

/** The last word is the last name. A company's name stays whole. */
export function splitName(whole: string) {
  const space = COMPANY.test(whole) ? -1 : whole.lastIndexOf(' ');
  return { firstName: whole.slice(0, space + 1), lastName: whole.slice(space + 1) };
}
