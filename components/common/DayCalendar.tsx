import { Calendar } from 'react-native-calendars';
import { RADIUS, TOUCH_TARGET } from '@/constants/layout';
import { tintOf } from '@/constants/palette';
import type { Day, DayRange } from '@/domain/time';
import { paletteStyles, usePalette } from '@/hooks/usePalette';
import { dayLabel } from '@/lib/format';
import { Icon } from '../ui/Icon';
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
        maxFontSizeMultiplier={1.3}
        tone={isChosen || day === today ? 'accent' : 'plain'}
      >
        {Number(day.slice(-2))}
      </Text>
    </Touchable>
  );
}

export function DayCalendar(props: Props) {
  const palette = usePalette();
  return (
    <Calendar
      key={palette.scheme}
      current={props.range?.to ?? props.today}
      firstDay={1}
      hideExtraDays
      renderArrow={(direction) => <Icon name={`chevron-${direction}`} tone="accent" />}
      dayComponent={({ date }) => date && <DayCell {...props} day={date.dateString} />}
      theme={{
        calendarBackground: 'transparent',
        monthTextColor: palette.ink.plain,
        textMonthFontWeight: '700',
        textSectionTitleColor: palette.ink.muted,
      }}
    />
  );
}

const useStyles = paletteStyles((palette) => ({
  day: {
    width: '100%',
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
  chosen: tintOf(palette.tone.accent),
}));
