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

/** The comment by which a connector knows a deal as ours: the id's bytes in base64url. */
export function connectorMarkOf(id: string): string {
  const bytes = id.replace(/-?(\w\w)/g, (_, hex: string) => String.fromCharCode(parseInt(hex, 16)));
  return `OD:${btoa(bytes).replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '')}`;
}

export function differenceLabel(difference: Funds, currency: string): string {
  const text = fundsText(difference, currency);
  const part = (name: keyof typeof text) =>
    difference[`${name}Minor`] !== 0 &&
    `${t(`terms.figure.${name}`)} ${moneyLabel(text[name], currency, { signed: true })}`;
  return dotted(part('balance'), part('credit'));
}
