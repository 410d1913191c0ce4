import { useState } from 'react';
import { PERIODS, rangeOfPeriod, type Day, type DayRange, type Period } from '@/domain/time';
import { useServerClock } from '@/hooks/time/useServerClock';
import { t } from '@/i18n';
import { fieldMessage } from '@/lib/labels/failures';
import { dayLabel } from '@/lib/labels/format';
import { rangeLabel } from '@/lib/reports/labels';
import { DayCalendar } from '../common/DayCalendar';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field, useFieldFrame } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { Segments } from '../ui/Segments';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A period is left for the server to cut, so that "Today" is the brokerage's and never goes stale. */
export type RangeChoice = { period: Period } | DayRange;

export const DEFAULT_RANGE: RangeChoice = { period: 'this-month' };
export const DEFAULT_DAY: RangeChoice = { period: 'today' };

const ENDED_PERIODS = ['yesterday', 'last-week', 'last-month'] as const;

/** Where one day is chosen, a period stands for its last. */
const KINDS = {
  range: { title: 'title', periods: PERIODS },
  day: { title: 'day', periods: ['today', ...ENDED_PERIODS] },
  endedDay: { title: 'endedDay', periods: ENDED_PERIODS },
} as const;

export const choiceLabel = (choice: RangeChoice): string =>
  'period' in choice ? t(`terms.period.${choice.period}`) : rangeLabel(choice);

export const daysOf = (choice: RangeChoice, today: Day) =>
  'period' in choice ? rangeOfPeriod(choice.period, today) : choice;

const ENDS = ['from', 'to'] as const;

interface Props {
  value: RangeChoice;
  onChange: (choice: RangeChoice) => void;
  kind?: keyof typeof KINDS;
}

function Days({ value, onChange, today }: Props & { today: Day }) {
  const [range, setRange] = useState(daysOf(value, today));
  const [end, setEnd] = useState<keyof DayRange>('from');
  const isBackwards = range.from > range.to;

  function pick(day: Day) {
    if (end === 'to') return setRange({ from: range.from, to: day });
    setRange({ from: day, to: day > range.to ? day : range.to });
    setEnd('to');
  }

  return (
    <>
      <Segments
        label={t('reports.range.end')}
        options={ENDS.map((name) => ({
          value: name,
          label: t(`reports.range.${name}`, { day: dayLabel(range[name]) }),
        }))}
        value={end}
        onChange={setEnd}
      />
      <DayCalendar range={range} today={today} onPick={pick} />
      {isBackwards && <Notice tone="down" text={fieldMessage('backwards-range')} />}
      <Button
        label={t('reports.range.apply')}
        disabled={isBackwards}
        onPress={() => onChange(range)}
      />
    </>
  );
}

function OneDay({ value, onChange, today }: Props & { today: Day }) {
  const { to } = daysOf(value, today);
  return (
    <DayCalendar
      range={{ from: to, to }}
      today={today}
      onPick={(day) => onChange({ from: day, to: day })}
    />
  );
}

export function RangeSheet({
  value,
  onChange,
  onClose,
  kind = 'range',
}: Props & { onClose: () => void }) {
  const today = useServerClock()?.today;
  const Calendar = kind === 'range' ? Days : OneDay;
  const choose = (choice: RangeChoice) => {
    onClose();
    onChange(choice);
  };
  return (
    <Sheet title={t(`reports.range.${KINDS[kind].title}`)} onClose={onClose}>
      <Row role="radiogroup" aria-label={t('reports.range.period')} wrap>
        {KINDS[kind].periods.map((period) => (
          <Chip
            key={period}
            role="radio"
            label={t(`terms.period.${period}`)}
            selected={'period' in value && value.period === period}
            onPress={() => choose({ period })}
          />
        ))}
      </Row>
      {today !== undefined && <Calendar value={value} onChange={choose} today={today} />}
    </Sheet>
  );
}

export function RangeField({ value, onChange, kind = 'range' }: Props) {
  const [isOpen, setOpen] = useState(false);
  const today = useServerClock()?.today;
  const frame = useFieldFrame({}, isOpen);
  const label = t(`reports.range.${KINDS[kind].title}`);
  return (
    <Field label={label}>
      <Touchable
        aria-label={`${label}: ${choiceLabel(value)}`}
        onPress={() => setOpen(true)}
        style={frame}
      >
        <Column grow gap="none">
          <Text variant="input">{choiceLabel(value)}</Text>
          {'period' in value && today !== undefined && (
            <Text variant="small" tone="muted">
              {kind === 'range'
                ? rangeLabel(daysOf(value, today))
                : dayLabel(daysOf(value, today).to)}
            </Text>
          )}
        </Column>
        <Icon name="calendar" size={16} tone="muted" />
      </Touchable>
      {isOpen && (
        <RangeSheet kind={kind} value={value} onChange={onChange} onClose={() => setOpen(false)} />
      )}
    </Field>
  );
}
