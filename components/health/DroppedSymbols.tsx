import type { Source } from '@/domain/records/market';
import { marketIdOf } from '@/domain/records/prices';
import { useLiveList } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { RecordRow } from '../ui/RecordRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** A retired server will never put its own right, so they are left out. */
export function DroppedSymbols({ sources }: { sources: Source[] }) {
  const retired = sources.filter(({ retiredAt }) => retiredAt).map(({ name }) => name);
  const { data = [] } = useLiveList({ from: 'marketHeads' });
  const heads = data.filter(({ source }) => !retired.includes(source));
  if (heads.every(({ dropped }) => dropped.length === 0)) return null;
  return (
    <Section title={t('quotes.dropped.title')}>
      <Text variant="caption" tone="muted">
        {t('quotes.dropped.hint')}
      </Text>
      {heads.flatMap((head) =>
        head.dropped.map(({ symbol, problem, field = '' }) => (
          <RecordRow
            key={`${marketIdOf(head)} ${problem} ${field} ${symbol}`}
            title={symbol.trim() || t('quotes.dropped.noName')}
            subtitle={t(`quotes.dropped.problem.${problem}`, { field })}
            facts={[{ icon: 'server', text: head.source }]}
          />
        )),
      )}
    </Section>
  );
}
