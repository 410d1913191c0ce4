import { StyleSheet } from 'react-native';
import { WATCH_STATES, type WatchCounts } from '@/domain/risk/watch';
import { t } from '@/i18n';
import { Figure } from '../ui/Figure';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { WATCH_TONES } from './watchTones';

/** Negative accounts have a row of their own, with what they owe. */
const MARGIN_STATES = WATCH_STATES.filter((state) => state !== 'negative');

/** Counts that are not known yet are dashes, never 0. */
export function StateCounts({ counts }: { counts: WatchCounts | undefined }) {
  // Many groups have no stop-out level, and a count of 0 would reassure for no reason.
  const states = MARGIN_STATES.filter((state) => state !== 'stop-out' || counts?.[state]);
  return (
    <Row wrap align="flex-start">
      {states.map((state) => {
        const label = t(`risk.watch.count.${state}`);
        return (
          <Column key={state} gap="none" style={styles.count} testID={label}>
            <Figure
              variant="title"
              align="left"
              value={counts?.[state] ?? null}
              blank={t('risk.watch.notCounted')}
              tone={counts?.[state] ? WATCH_TONES[state] : 'muted'}
            />
            <Text variant="capitals" tone="muted">
              {label}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ count: { flexGrow: 1 } });
