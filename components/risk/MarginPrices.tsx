import { useMarginPrices } from '@/hooks/queries/risk';
import { t } from '@/i18n';
import { numberLabel } from '@/lib/labels/format';
import { Facts } from '../ui/Facts';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

const levelLabel = (price: string | null | undefined) =>
  price === null ? t('risk.prices.none') : price && numberLabel(price);

export function MarginPrices({ accountId }: { accountId: string }) {
  const { data, copyFromMs } = useMarginPrices(accountId);
  if (!data?.prices) return null;
  const { symbol, side, now, call, stopOut } = data.prices;
  return (
    <Section title={t('risk.prices.title')}>
      <Facts
        facts={[
          { label: t(`risk.prices.${side}`, { symbol }), value: numberLabel(now) },
          { label: t('risk.prices.call'), value: levelLabel(call) },
          { label: t('risk.prices.stopOut'), value: levelLabel(stopOut) },
        ]}
      />
      <Text variant="small" tone={copyFromMs === null ? 'muted' : 'warning'}>
        {t(copyFromMs === null ? 'risk.prices.hint' : 'risk.prices.old')}
      </Text>
    </Section>
  );
}
