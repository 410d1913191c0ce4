import { useSymbolExposure } from '@/hooks/queries/risk';
import { t } from '@/i18n';
import { Loaded } from '../common/Loaded';
import { StatusFilters } from '../status/StatusFilters';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { NetFacts } from './NetFacts';
import { openHolders } from './openHolders';

/** What clients hold of one symbol. It shows Status's filters, since they decide the figures. */
export function SymbolExposure({ symbol }: { symbol: string }) {
  const reading = useSymbolExposure(symbol);
  const exposure = reading.data?.rows[0];
  return (
    <Section
      title={t('risk.exposure.title')}
      action={
        exposure && { label: t('risk.exposure.seeHolders'), onPress: () => openHolders(symbol) }
      }
    >
      <StatusFilters />
      <Loaded reading={reading} shape="row">
        {({ currency }) =>
          exposure ? (
            <NetFacts exposure={exposure} currency={currency} />
          ) : (
            <Notice tone="muted" text={t('risk.exposure.notHeldHint')} />
          )
        }
      </Loaded>
    </Section>
  );
}
