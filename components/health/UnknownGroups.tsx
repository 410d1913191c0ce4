import { router } from 'expo-router';
import { PAGE_SIZE } from '@/domain/limits';
import { useLiveList } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { RecordRow } from '../ui/RecordRow';
import { Section } from '../ui/Section';

export function UnknownGroups() {
  // Ordering by a field leaves out what lacks it.
  const awaited = useLiveList({
    from: 'awaited',
    orderBy: [['group', 'asc']],
    limit: PAGE_SIZE,
  }).data;
  if (!awaited?.length) return null;
  return (
    <Section title={t('serverLink.unknown.title')}>
      {awaited.map(({ id, source, group: name = '', events: count, isDue }) => (
        <RecordRow
          key={id}
          title={name}
          badges={[
            isDue
              ? { label: t('serverLink.unknown.booking'), tone: 'up' }
              : { label: t('serverLink.unknown.link'), tone: 'warning' },
          ]}
          subtitle={t('serverLink.unknown.waiting', { count })}
          facts={[{ icon: 'server', text: source }]}
          onPress={isDue ? undefined : () => router.navigate(`/server-groups/${id}`)}
        />
      ))}
    </Section>
  );
}
