import { router } from 'expo-router';
import type { Client } from '@/domain/records/directory';
import type { Note } from '@/domain/records/notes';
import { useGrowingList } from '@/hooks/live/useGrowingList';
import { useStaffName } from '@/hooks/session/useStaff';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { outcomeLabel } from '@/lib/labels/notes';
import { RelatedRows } from '../common/RelatedRows';
import { Card } from '../ui/Card';
import { Text, WrittenText } from '../ui/Text';

function NoteCard({ note }: { note: Note }) {
  const { timeLabel, instantLabel } = useTimeLabels();
  const staffName = useStaffName();
  const outcome = outcomeLabel(note, timeLabel);
  return (
    <Card shape="row" testID="note">
      {Boolean(outcome) && <Text variant="caption">{outcome}</Text>}
      {note.text !== '' && (
        <WrittenText variant="caption" selectable>
          {note.text}
        </WrittenText>
      )}
      <Text variant="small" tone="muted">
        {dotted(staffName(note.dealerEmail), instantLabel(note.createdAt), note.accountNumber)}
      </Text>
    </Card>
  );
}

export function ClientNotes({ client: { id: clientId, officeId } }: { client: Client }) {
  const reading = useGrowingList({
    from: 'notes',
    where: { officeId, clientId },
    orderBy: [['createdAt', 'desc']],
  });
  return (
    <RelatedRows
      title={t('notes.title')}
      none={t('notes.none')}
      reading={reading}
      add={{
        label: t('notes.add'),
        needs: 'edit-records',
        onPress: () => router.navigate(`/clients/${clientId}/note`),
      }}
    >
      {(note) => <NoteCard note={note} />}
    </RelatedRows>
  );
}
