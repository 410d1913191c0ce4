import { router } from 'expo-router';
import { keysOf } from '@/domain/lists';
import type { CollectionName } from '@/domain/records/collections';
import type { Source } from '@/domain/records/market';
import { isStale } from '@/domain/time';
import { useLiveList } from '@/hooks/live/useLive';
import { HEALTH_LISTS, type HealthListName } from '@/hooks/queries/health';
import { useServerNow } from '@/hooks/time/useServerClock';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { countLabel, MOST_COUNTED, numberLabel } from '@/lib/labels/format';
import type { Selection } from '@/lib/lists/selection';
import { DetailScreen } from '../common/DetailScreen';
import type { BadgeProps } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RecordRow } from '../ui/RecordRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { DroppedSymbols } from './DroppedSymbols';
import { RetireSource } from './RetireSource';
import { UnknownGroups } from './UnknownGroups';

function SourceRow({ source }: { source: Source }) {
  const { timeLabel } = useTimeLabels();
  const nowMs = useServerNow(5000);
  const isSilent = nowMs !== undefined && isStale(source.heartbeatAt, nowMs);
  const badges: BadgeProps[] = [];
  if (source.retiredAt) badges.push({ label: t('controls.health.retired'), tone: 'muted' });
  else if (isSilent) badges.push({ label: t('controls.health.silent'), tone: 'down' });
  else if (nowMs !== undefined) badges.push({ label: t('controls.health.alive'), tone: 'up' });
  if (source.accountType === 'demo')
    badges.push({ label: t('terms.accountType.demo'), tone: 'second' });
  return (
    <>
      <RecordRow
        title={source.name}
        badges={badges}
        subtitle={t('controls.health.heartbeat', { time: timeLabel(source.heartbeatAt) })}
        facts={[
          {
            icon: 'hash',
            text: t('controls.health.sequence', { seq: numberLabel(source.nextSeq) }),
          },
          { icon: 'filter', text: t('controls.health.dropped', { count: source.droppedTicks }) },
        ]}
      />
      {isSilent && !source.retiredAt && <RetireSource source={source.name} />}
    </>
  );
}

function ListLink({ name }: { name: HealthListName }) {
  const selection = HEALTH_LISTS[name] as Selection<CollectionName>;
  const count = useLiveList({ ...selection, limit: MOST_COUNTED + 1 }).data?.length;
  const badge: BadgeProps = count
    ? { label: countLabel(count), tone: 'warning' }
    : { label: t('controls.health.none'), tone: 'muted' };
  return (
    <RecordRow
      title={t(`controls.health.${name}`)}
      badges={count === undefined ? [] : [badge]}
      onPress={() => router.navigate(`/health/${name}`)}
    />
  );
}

export function HealthView() {
  return (
    <DetailScreen title={t('controls.health.title')} reading={useLiveList({ from: 'sources' })}>
      {(sources) => (
        <>
          <Section title={t('controls.health.sources')}>
            {sources.length === 0 && (
              <Text variant="caption" tone="muted">
                {t('controls.health.noSources')}
              </Text>
            )}
            {sources.map((source) => (
              <SourceRow key={source.name} source={source} />
            ))}
          </Section>
          <UnknownGroups />
          <Section title={t('controls.health.lists')}>
            {keysOf(HEALTH_LISTS).map((name) => (
              <ListLink key={name} name={name} />
            ))}
          </Section>
          <DroppedSymbols sources={sources} />
          <Button
            kind="outline"
            label={t('controls.verify.title')}
            onPress={() => router.navigate('/health/verify')}
          />
        </>
      )}
    </DetailScreen>
  );
}
