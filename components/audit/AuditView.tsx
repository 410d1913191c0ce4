import { useState, type ReactNode } from 'react';
import { dealerName } from '@/domain/records/people';
import type { Day } from '@/domain/time';
import { useAuditExport } from '@/hooks/files/useAuditExport';
import { TABLE_FORMATS } from '@/hooks/files/useExport';
import { useOffices } from '@/hooks/live/places';
import { usePagedList } from '@/hooks/queries/usePagedList';
import { useStaff } from '@/hooks/session/useStaff';
import { useServerClock } from '@/hooks/time/useServerClock';
import { t } from '@/i18n';
import type { Summary } from '@/lib/files/table';
import { officeCodesById } from '@/lib/labels/directory';
import { dayLabel } from '@/lib/labels/format';
import type { Selection } from '@/lib/lists/selection';
import { ChoiceChip } from '../common/ChoiceChip';
import { DayCalendar } from '../common/DayCalendar';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { SaveButton } from '../files/SaveButton';
import { Button } from '../ui/Button';
import { Chip, ChipLine } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { AuditCard } from './AuditCard';

interface Props extends Pick<Selection<'auditEntries'>, 'where'> {
  title: string;
  toolbar?: ReactNode;
  /** `where` in words, for a file. */
  filters?: Summary['notes'];
}

function AuditScreen({ title, toolbar, where, filters = [] }: Props) {
  const codes = officeCodesById(useOffices().data);
  const selection = { from: 'auditEntries', where, orderBy: [['createdAt', 'desc']] } as const;
  const reading = usePagedList(selection);
  const exporter = useAuditExport(selection, filters, codes);
  const save = (
    <SaveButton formats={TABLE_FORMATS} exporter={exporter} disabled={!reading.data?.length} />
  );
  return (
    <PushedScreen title={title} toolbar={toolbar} actions={save}>
      <ListBody
        reading={reading}
        keyOf={({ id }) => id}
        renderRow={(entry) => (
          <AuditCard entry={entry} officeCode={codes.get(entry.officeId ?? '')} />
        )}
        empty={{
          icon: 'book-open',
          title: t('controls.audit.empty'),
          body: t('controls.audit.emptyHint'),
        }}
      />
    </PushedScreen>
  );
}

const dayChoiceLabel = (day?: Day) => (day ? dayLabel(day) : t('controls.audit.anyDay'));

function DayChip({ day, onChange }: { day: Day | undefined; onChange: (day?: Day) => void }) {
  const today = useServerClock()?.today;
  const [isOpen, setOpen] = useState(false);
  const choose = (chosen?: Day) => {
    setOpen(false);
    onChange(chosen);
  };
  return (
    <>
      <Chip
        role="button"
        icon="calendar"
        label={dayChoiceLabel(day)}
        selected={day !== undefined}
        onPress={() => setOpen(true)}
      />
      {isOpen && today && (
        <Sheet title={t('controls.audit.day')} onClose={() => setOpen(false)}>
          <DayCalendar range={day ? { from: day, to: day } : null} today={today} onPick={choose} />
          <Button kind="link" label={t('controls.audit.anyDay')} onPress={() => choose()} />
        </Sheet>
      )}
    </>
  );
}

export function AuditView({ firstDealerId }: { firstDealerId?: string }) {
  const [dealerId, setDealerId] = useState(firstDealerId);
  const [day, setDay] = useState<Day>();
  const dealers = (useStaff() ?? []).map((one) => ({ value: one.id, label: dealerName(one) }));
  const options = [
    { value: undefined, label: t('controls.audit.anyDealer') },
    ...dealers.sort((a, b) => a.label.localeCompare(b.label)),
  ];
  const filters = (
    <ChipLine>
      <ChoiceChip
        title={t('terms.dealer')}
        options={options}
        value={dealerId}
        onChange={setDealerId}
      />
      <DayChip day={day} onChange={setDay} />
    </ChipLine>
  );
  return (
    <AuditScreen
      title={t('controls.audit.title')}
      toolbar={filters}
      where={{ dealerId, day }}
      filters={[
        [t('terms.dealer'), options.find(({ value }) => value === dealerId)?.label ?? ''],
        [t('controls.audit.day'), dayChoiceLabel(day)],
      ]}
    />
  );
}

export function HistoryView({ subjectId }: { subjectId: string }) {
  return <AuditScreen title={t('controls.audit.history')} where={{ subjectId }} />;
}
