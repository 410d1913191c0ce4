import { router } from 'expo-router';
import { useState } from 'react';
import { keysOf } from '@/domain/lists';
import type { Account } from '@/domain/records/directory';
import type { Entry } from '@/domain/records/journal';
import { ACTIVITY_KINDS, useActivity, type ActivityFilter } from '@/hooks/live/activity';
import { t } from '@/i18n';
import { PagedRows } from '../common/RelatedRows';
import { ActivityRow } from '../log/LogRow';
import { Section } from '../ui/Section';
import { Segments } from '../ui/Segments';

const FILTERS = keysOf(ACTIVITY_KINDS).map((value) => ({
  value,
  label: t(`account.activity.${value}`),
}));

function fateOf(entry: Entry, newestFirst: Entry[] = []): string | undefined {
  if (newestFirst.some(({ reversesId }) => reversesId === entry.refId))
    return t('posting.reversed');
  if (!entry.eventId || entry.corrects) return undefined;
  const { corrects } = newestFirst.find(({ eventId }) => eventId === entry.eventId) ?? {};
  return corrects && t(`account.activity.${corrects.isCancelled ? 'cancelled' : 'corrected'}`);
}

function Entries({ account, filter }: { account: Account; filter: ActivityFilter }) {
  const reading = useActivity(account, filter);
  return (
    <PagedRows reading={reading} none={t(`account.activity.none.${filter}`)}>
      {(entry) => <ActivityRow entry={entry} fate={fateOf(entry, reading.data)} />}
    </PagedRows>
  );
}

export function Activity({ account }: { account: Account }) {
  const [filter, setFilter] = useState<ActivityFilter>('all');
  const openStatement = () => router.navigate(`/report/account-statement?accountId=${account.id}`);
  return (
    <Section
      title={t('account.recent')}
      action={{ label: t('account.statement'), onPress: openStatement }}
    >
      <Segments label={t('terms.type')} options={FILTERS} value={filter} onChange={setFilter} />
      <Entries key={filter} account={account} filter={filter} />
    </Section>
  );
}
