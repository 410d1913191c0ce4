import { router } from 'expo-router';
import { decimal } from '@/domain/decimal';
import { minorText } from '@/domain/money';
import { foundTrade } from '@/domain/search/found';
import { useVisit } from '@/hooks/find/useVisit';
import { useTicket, useTicketEntries, type Ticket } from '@/hooks/live/ticket';
import { symbolSegment } from '@/hooks/quotes/useSymbolParam';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted, numberLabel } from '@/lib/labels/format';
import { DetailScreen } from '../common/DetailScreen';
import { ENTRY_LOOKS } from '../common/entryLooks';
import { RelatedRows } from '../common/RelatedRows';
import { AmountCard } from '../ui/AmountCard';
import { Facts } from '../ui/Facts';
import { Figure } from '../ui/Figure';
import { Section } from '../ui/Section';
import { HistoryRow } from './LogRow';

const settledFigure = (
  ticket: Ticket,
  part: 'settledPl' | 'swap' | 'commission' = 'settledPl',
) => ({
  value: minorText(ticket[`${part}Minor`], ticket.position.currency),
  unit: ticket.position.currency,
  signed: true,
});

function Outcome({ ticket }: { ticket: Ticket }) {
  const { position, valued, closedLots } = ticket;
  const isDemo = position.accountType === 'demo';
  if (position.status !== 'open') {
    return (
      <AmountCard
        badge={{
          label: t(`log.trade.status.${position.status}`),
          tone: ENTRY_LOOKS.position_close.tone,
        }}
        isDemo={isDemo}
        figure={settledFigure(ticket)}
        caption={dotted(t('terms.figure.settledPl'), ticket.isCorrected && t('log.corrected'))}
      />
    );
  }
  return (
    <AmountCard
      badge={{
        label: t(`log.trade.status.${closedLots === '0' ? 'open' : 'partlyClosed'}`),
        tone: ENTRY_LOOKS.position_open.tone,
      }}
      isDemo={isDemo}
      figure={{
        value: valued?.floatingPl ?? null,
        blank: valued ? undefined : t('common.dash'),
        unit: position.currency,
        signed: true,
      }}
      caption={t('terms.figure.floatingPl')}
    />
  );
}

function Trade({ ticket }: { ticket: Ticket }) {
  const { instantLabel } = useTimeLabels();
  const { position, valued, closedLots } = ticket;
  const { symbol, accountId, closePrice, closedAt, reason } = position;
  const isOpen = position.status === 'open';
  const isPartlyClosed = isOpen && closedLots !== '0';
  const lots = decimal(closedLots).plus(position.status === 'closed' ? 0 : position.volume);
  return (
    <>
      <Outcome ticket={ticket} />
      <Facts
        facts={[
          {
            label: t('terms.account'),
            value: String(position.accountNumber),
            onPress: () => router.navigate(`/accounts/${accountId}`),
          },
          { label: t('terms.client'), value: ticket.clientName },
          {
            label: t('quotes.symbol'),
            value: symbol,
            onPress: () => router.navigate(`/symbols/${symbolSegment(symbol)}`),
          },
          { label: t('log.trade.side'), value: t(`terms.side.${position.side}`) },
          { label: t('log.trade.volume'), value: <Figure value={lots.toFixed()} /> },
          {
            label: t('log.trade.stillOpen'),
            value: isPartlyClosed && <Figure value={position.volume} />,
          },
          {
            label: t('log.trade.settledSoFar'),
            value: isPartlyClosed && <Figure {...settledFigure(ticket)} />,
          },
          { label: t('log.trade.openPrice'), value: <Figure value={position.openPrice} /> },
          {
            label: t('log.trade.currentPrice'),
            value: valued && <Figure value={valued.currentPrice} />,
          },
          {
            label: t('terms.accrued'),
            value: valued && Boolean(Number(valued.accrued)) && (
              <Figure value={valued.accrued} unit={valued.currency} signed />
            ),
          },
          {
            // Closed in parts, it has a price for each, which its history shows.
            label: t('log.trade.closePrice'),
            value: closePrice && lots.eq(position.volume) && <Figure value={closePrice} />,
          },
          { label: t('log.trade.reason'), value: reason && t(`terms.closeReason.${reason}`) },
          ...(['swap', 'commission'] as const).map((item) => ({
            label: t(`log.trade.${item}`),
            value: ticket[`${item}Minor`] !== 0 && <Figure {...settledFigure(ticket, item)} />,
          })),
        ]}
      />
      <RelatedRows
        title={t('log.trade.history')}
        none={t('log.empty')}
        reading={useTicketEntries(position)}
      >
        {(entry) => <HistoryRow entry={entry} />}
      </RelatedRows>
      <Section title={t('account.details')}>
        <Facts
          facts={[
            { label: t('log.trade.openedAt'), value: instantLabel(position.openedAt) },
            { label: t('log.trade.closedAt'), value: closedAt && instantLabel(closedAt) },
            { label: t('quotes.contract.size'), value: numberLabel(position.contractSize) },
            { label: t('terms.tradingServer'), value: position.source },
            { label: t('log.trade.ticket'), value: position.ticket },
          ]}
        />
      </Section>
    </>
  );
}

export function TradeView({ id }: { id: string }) {
  const reading = useTicket(id);
  const { position, clientName = '' } = reading.data ?? {};
  useVisit(id, position && foundTrade({ ...position, clientName }));
  return (
    <DetailScreen
      title={position ? t('log.ticket', { ticket: position.ticket }) : t('log.trade.title')}
      reading={reading}
    >
      {(ticket) => <Trade ticket={ticket} />}
    </DetailScreen>
  );
}
