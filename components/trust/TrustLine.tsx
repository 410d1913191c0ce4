import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '@/constants/layout';
import { tintOf } from '@/constants/palette';
import { usePalette } from '@/hooks/appearance/usePalette';
import type { Reading } from '@/hooks/queries/reading';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { useTrust } from '@/hooks/trust/useTrust';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { TrustSheet } from './TrustSheet';

interface Props {
  reading: Reading<unknown>;
  /** Keeps its own distance from what follows, where its parent sets no gap. */
  spaced?: boolean;
  /** Leaves out the figures' time, where a heading gives it. */
  untimed?: boolean;
}

/** Says how far a reading can be relied on. Live data that nothing is wrong with needs no line. */
export function TrustLine({ reading, spaced = false, untimed = false }: Props) {
  const palette = usePalette();
  const { timeLabel } = useTimeLabels();
  const { doubts, isCurrent } = useTrust(reading);
  const [isOpen, setOpen] = useState(false);
  const asOf = reading.basis?.asOf;
  const isDoubted = doubts.length > 0;
  const tone = isDoubted ? 'warning' : 'muted';
  // It keeps its place while another scope loads, or the filters would jump under the finger.
  const [hadFigures, setHadFigures] = useState(false);
  if (asOf !== undefined && !hadFigures) setHadFigures(true);
  if (hadFigures && reading.data === undefined)
    return <View style={[styles.line, styles.quiet, spaced && styles.flush]} />;
  return (
    <>
      {(isDoubted || asOf !== undefined) && (
        <Touchable
          testID="trust"
          accessibilityHint={t('trust.title')}
          onPress={() => setOpen(true)}
          style={[
            styles.line,
            isDoubted ? tintOf(palette.tone.warning) : styles.quiet,
            spaced && (isDoubted ? styles.apart : styles.flush),
          ]}
        >
          <Icon
            size={16}
            name={isDoubted ? 'alert-triangle' : isCurrent ? 'check-circle' : 'clock'}
            tone={isCurrent ? 'up' : tone}
          />
          <Text variant="small" tone={tone} numberOfLines={2} style={styles.words}>
            {doubts.map(({ kind, brief }) => (
              <Fragment key={kind}>
                <Text variant="small" tone={tone}>
                  {brief}
                </Text>{' '}
              </Fragment>
            ))}
            {!isDoubted &&
              asOf !== undefined &&
              dotted(
                isCurrent && t('trust.current'),
                untimed
                  ? !isCurrent && t('trust.pull')
                  : t('trust.asOf', { time: timeLabel(asOf) }),
              )}
          </Text>
          <Icon name="chevron-right" size={16} tone={tone} />
        </Touchable>
      )}
      {isOpen && (
        <TrustSheet
          reading={reading}
          doubts={doubts}
          isCurrent={isCurrent}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.row,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.tile,
  },
  // With no fill to show, its target reaches into the gaps around it.
  quiet: { marginVertical: -SPACE.xs, paddingHorizontal: SPACE.xs },
  flush: { marginBottom: 0 },
  apart: { marginBottom: SPACE.row },
  words: { flex: 1 },
});
