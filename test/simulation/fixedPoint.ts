// Exact arithmetic on BigInt, so that the simulation does not lean on the ledger's own.

/** '12.3' with 2 decimals is 1230n. */
export function scaled(text, decimals) {
  const [whole, fraction = ''] = text.split('.');
  if (fraction.length > decimals) throw new Error(`${text} has more than ${decimals} decimals`);
  return BigInt(whole + fraction.padEnd(decimals, '0'));
}

export function unscaled(value, decimals) {
  const digits = String(value < 0 ? -value : value).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  return `${value < 0 ? '-' : ''}${digits.slice(0, point)}${decimals ? '.' : ''}${digits.slice(point)}`;
}

export const POSTING_TYPES = ['deposit', 'withdrawal', 'adjustment', 'credit_in', 'credit_out'];

/** What the specification says that a transaction does. */
export function effectOf(type, amount) {
  const signed = ['withdrawal', 'credit_out'].includes(type) ? -BigInt(amount) : BigInt(amount);
  return type.startsWith('credit')
    ? { balance: 0n, credit: signed }
    : { balance: signed, credit: 0n };
}

export const opposite = ({ balance, credit }) => ({ balance: -balance, credit: -credit });
