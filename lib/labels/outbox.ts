import type { Tone } from '@/constants/palette';
import { fundsText } from '@/domain/ledger/funds';
import type { Delivery, DeliveryState } from '@/domain/records/outbox';
import type { Funds } from '@/domain/records/directory';
import { t } from '@/i18n';
import { dotted, moneyLabel } from './format';

export const DELIVERY_TONES: Record<DeliveryState, Tone> = {
  waiting: 'warning',
  blocked: 'warning',
  accepted: 'up',
  rejected: 'down',
  cancelled: 'muted',
};

export function deliveryLabel({ kind, state, source, enteredByHand, rejection }: Delivery): string {
  if (enteredByHand) return t('posting.delivery.byHand');
  if (source === null) return t('posting.delivery.none');
  if (kind === 'command' && (state === 'blocked' || state === 'cancelled'))
    return t(`serverLink.command.${state}`, { source });
  const label = t(`posting.delivery.${state}`, { source });
  return rejection ? `${label}: ${rejection}` : label;
}

export function differenceLabel(difference: Funds, currency: string): string {
  const text = fundsText(difference, currency);
  const part = (name: keyof typeof text) =>
    difference[`${name}Minor`] !== 0 &&
    `${t(`terms.figure.${name}`)} ${moneyLabel(text[name], currency, { signed: true })}`;
  return dotted(part('balance'), part('credit'));
}
