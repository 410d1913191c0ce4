import { PAGE_SIZE } from '@/domain/limits';
import type { Entry } from '@/domain/records/journal';
import { useLiveList } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { Section } from '../ui/Section';
import { HistoryRow } from './LogRow';

/** What a trading server first booked and how it has changed that, if it has. Newest first. */
export function Corrections({
  of: { officeId, eventId },
}: {
  of: Pick<Entry, 'officeId' | 'eventId'>;
}) {
  const entries =
    useLiveList(
      {
        from: 'logEvents',
        where: { officeId, eventId },
        orderBy: [['accountSeq', 'desc']],
        limit: PAGE_SIZE,
      },
      { enabled: eventId !== undefined },
    ).data ?? [];
  if (entries.length < 2) return null;
  return (
    <Section title={t('log.corrected')}>
      {entries.map((entry) => (
        <HistoryRow key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}
