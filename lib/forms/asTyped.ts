import { decimal } from '@/domain/decimal';
import { readTypedNumber } from '@/domain/typedNumber';

/** A stored number as text that reads back the same. `1.234` would be ambiguous; `1.2340` is not. */
export function asTyped(stored: string): string {
  const text = decimal(stored).toFixed();
  return 'value' in readTypedNumber(text) ? text : `${text}0`;
}
