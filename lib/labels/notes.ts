import { CALL_OUTCOMES, type Note } from '@/domain/records/notes';
import { t } from '@/i18n';
import type { TimeLabels } from './times';

/** Null where the note records no call. */
export function outcomeLabel(note: Note, timeLabel: TimeLabels['timeLabel']): string | null {
  const known = CALL_OUTCOMES.find((one) => one === note.outcome);
  const outcome = known ? t(`notes.outcome.${known}`) : note.outcome;
  if (!outcome || !note.promisedBy) return outcome;
  return t('notes.promised', { outcome, time: timeLabel(note.promisedBy) });
}
