import { decimal } from '@/domain/decimal';
import type { SymbolSpec } from '@/domain/schemas/symbols';
import { useSymbols } from '@/hooks/live/market';
import { useQuote, useQuoteListener } from '@/hooks/live/quotes';
import { readingOf } from '@/hooks/queries/reading';
import { t } from '@/i18n';
import { leverageLabel } from '@/lib/labels/directory';
import { numberLabel } from '@/lib/labels/format';
import { Loaded, Unloaded } from '../common/Loaded';
import { PushedScreen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { SymbolExposure } from '../risk/SymbolExposure';
import { EmptyState } from '../ui/EmptyState';
import { Facts } from '../ui/Facts';
import { Figure } from '../ui/Figure';
import { Section } from '../ui/Section';
import { FavouriteStar } from './FavouriteStar';
import { SymbolDay } from './SymbolDay';

function Prices({ symbol }: { symbol: string }) {
  useQuoteListener(symbol);
  const quote = useQuote(symbol);
  if (quote === undefined) return <Unloaded reading={readingOf(quote)} shape="hero" />;
  if (quote === null)
    return <EmptyState icon="clock" title={t('quotes.noPrice')} body={t('quotes.noPriceHint')} />;
  return <SymbolDay quote={quote} />;
}

function Contract({ spec }: { spec: SymbolSpec }) {
  return (
    <Section title={t('quotes.contract.title')}>
      <Facts
        facts={[
          { label: t('quotes.contract.size'), value: numberLabel(spec.contractSize) },
          { label: t('quotes.contract.baseCurrency'), value: spec.baseCurrency },
          { label: t('quotes.contract.quoteCurrency'), value: spec.quoteCurrency },
          {
            label: t('quotes.contract.maxLeverage'),
            value: spec.maxLeverage && leverageLabel({ leverage: spec.maxLeverage }),
          },
          {
            label: t('quotes.contract.marginRate'),
            value: spec.marginRate && (
              <Figure value={decimal(spec.marginRate).times(100).toFixed()} unit="%" />
            ),
          },
          {
            label: t('quotes.contract.marginPerLot'),
            value: spec.marginPerLot && (
              <Figure value={spec.marginPerLot} unit={spec.quoteCurrency} />
            ),
          },
        ]}
      />
    </Section>
  );
}

export function SymbolView({ symbol }: { symbol: string }) {
  const reading = useSymbols();
  const spec = reading.data?.find((other) => other.symbol === symbol);
  return (
    <PushedScreen title={symbol} actions={spec && <FavouriteStar symbol={symbol} />}>
      <ScrollBody>
        <Loaded reading={reading}>
          {() =>
            spec ? (
              <>
                <Prices symbol={symbol} />
                <SymbolExposure symbol={symbol} />
                <Contract spec={spec} />
              </>
            ) : (
              <EmptyState icon="slash" title={t('quotes.unknown')} body={t('quotes.unknownHint')} />
            )
          }
        </Loaded>
      </ScrollBody>
    </PushedScreen>
  );
}
