import { Calendar } from 'react-native-calendars';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { tintOf } from '@/constants/palette';
import { DENSE_FONT_SCALE } from '@/constants/typeScale';
import type { Day, DayRange } from '@/domain/time';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { t } from '@/i18n';
import { dayLabel } from '@/lib/labels/format';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  range: DayRange | null;
  /** The brokerage's day, which may not be the phone's. */
  today: Day;
  onPick: (day: Day) => void;
}

function DayCell({ day, range, today, onPick }: Props & { day: Day }) {
  const styles = useStyles();
  const isChosen = range !== null && day >= range.from && day <= range.to;
  return (
    <Touchable
      role="checkbox"
      aria-label={dayLabel(day)}
      aria-checked={isChosen}
      disabled={day > today}
      onPress={() => onPick(day)}
      style={[styles.day, isChosen && styles.chosen]}
    >
      <Text
        variant="value"
        maxFontSizeMultiplier={DENSE_FONT_SCALE}
        tone={isChosen || day === today ? 'accent' : 'plain'}
      >
        {Number(day.slice(-2))}
      </Text>
    </Touchable>
  );
}

const STEPS = {
  previousYear: ['chevrons-left', -12],
  previousMonth: ['chevron-left', -1],
  nextMonth: ['chevron-right', 1],
  nextYear: ['chevrons-right', 12],
} as const;

interface HeadProps {
  month: { toString: (format: string) => string };
  addMonth: (count: number) => void;
}

/** The calendar's own head has unlabelled arrows, and none for a year. */
function MonthHead({ month, addMonth }: HeadProps) {
  const arrow = (name: keyof typeof STEPS) => (
    <IconButton
      look="bare"
      tone="accent"
      icon={STEPS[name][0]}
      label={t(`reports.range.${name}`)}
      onPress={() => addMonth(STEPS[name][1])}
    />
  );
  return (
    <Column gap="none">
      <Row gap="none">
        {arrow('previousYear')}
        {arrow('previousMonth')}
        <Column grow>
          <Text variant="value" align="center" maxFontSizeMultiplier={DENSE_FONT_SCALE}>
            {month.toString('MMMM yyyy')}
          </Text>
        </Column>
        {arrow('nextMonth')}
        {arrow('nextYear')}
      </Row>
      <Row gap="none" aria-hidden style={useStyles().weekdays}>
        {t('reports.range.weekdays')
          .split(' ')
          .map((weekday) => (
            <Column key={weekday} grow>
              <Text
                variant="tab"
                tone="muted"
                align="center"
                maxFontSizeMultiplier={DENSE_FONT_SCALE}
              >
                {weekday}
              </Text>
            </Column>
          ))}
      </Row>
    </Column>
  );
}

export function DayCalendar(props: Props) {
  return (
    <Calendar
      current={props.range?.to ?? props.today}
      firstDay={1}
      hideExtraDays
      customHeader={MonthHead}
      dayComponent={({ date }) => date && <DayCell {...props} day={date.dateString} />}
      style={useStyles().calendar}
      theme={{ calendarBackground: 'transparent', weekVerticalMargin: 1 }}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { paddingVertical: SPACE.xs },
  day: {
    width: '100%',
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
  chosen: tintOf(palette.tone.accent),
}));
