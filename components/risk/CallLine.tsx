import type { Tone } from '@/constants/palette';
import { useStaffName } from '@/hooks/session/useStaff';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { commentedLines } from '@/lib/labels/format';
import { outcomeLabel } from '@/lib/labels/notes';
import type { LastCall } from '@/lib/risk/calls';
import { Text } from '../ui/Text';

const TONES: Record<LastCall['state'], Tone> = {
  open: 'warning',
  'dealt-with': 'up',
  overdue: 'down',
};

interface Props {
  call: LastCall;
  accountId: string;
  numberOfLines?: number;
}

export function CallLine({ call: { note, state }, accountId, numberOfLines }: Props) {
  const { minuteOrDayLabel } = useTimeLabels();
  const nameOf = useStaffName();
  const isElsewhere = (note.accountId ?? accountId) !== accountId;
  const facts = [
    state === 'overdue' && t('risk.call.overdue'),
    outcomeLabel(note, minuteOrDayLabel),
    t('risk.call.rang', { name: nameOf(note.dealerEmail), time: minuteOrDayLabel(note.createdAt) }),
    isElsewhere && t('risk.call.about', { account: String(note.accountNumber) }),
  ];
  return commentedLines(facts, note.text).map((line, index) => (
    <Text key={index} variant="small" tone={TONES[state]} numberOfLines={numberOfLines}>
      {line}
    </Text>
  ));
}
