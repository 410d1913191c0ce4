import {
  fieldProblemSchema,
  Refusal,
  type RefusalDetails,
  type RefusalReason,
} from '@/domain/refusal';
import { t } from '@/i18n';
import { moneyLabel, namesLabel } from './format';

/** It is certain that nothing happened. The message is already in a dealer's words. */
export class NotSent extends Error {}

/** The database has yet to build the index that one query needs. */
export class IndexNotReady extends Error {}

export const isRefused = (error: unknown, ...reasons: RefusalReason[]): boolean =>
  error instanceof Refusal && reasons.includes(error.details.reason);

export function refusalMessage(details: RefusalDetails): string {
  const { reason, available, missing, heldEvents, unfinished } = details;
  if (unfinished)
    return (['lead', ...unfinished] as const)
      .map((name) => t(`problems.unfinished.${name}`))
      .join(' ');
  const sentences = [
    t(`problems.refusal.${reason}`),
    available &&
      t('problems.available', { amount: moneyLabel(available.amount, available.currency) }),
    missing?.length && t('problems.missing', { names: namesLabel(missing) }),
    heldEvents?.length &&
      t('problems.held', {
        names: namesLabel(heldEvents.map(({ source, seq }) => `${source} #${seq}`)),
      }),
  ];
  return sentences.filter(Boolean).join(' ');
}

export function readFailureMessage(error: unknown): string {
  if (error instanceof IndexNotReady) return t('trust.indexNotReady');
  return error instanceof Refusal ? refusalMessage(error.details) : t('problems.unreachable');
}

/** A write with no answer may have happened, so it is never called failed. */
export function writeFailureMessage(error: unknown): string {
  if (error instanceof NotSent) return error.message;
  return error instanceof Refusal ? refusalMessage(error.details) : t('problems.unanswered');
}

export const fieldMessage = (problem: string | undefined): string =>
  t(`problems.field.${fieldProblemSchema.parse(problem)}`);
