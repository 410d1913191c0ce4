import { dealerName } from '@/domain/records/people';
import { useLiveRecord } from '@/hooks/live/useLive';
import { usePagedList } from '@/hooks/queries/usePagedList';
import { useTimeLabels } from '@/hooks/time/useTimeLabels';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { MoneyRow } from '../transaction/MoneyRow';
import { RecordRow } from '../ui/RecordRow';

export function DealerPostingsView({ id }: { id: string }) {
  const { timeLabel } = useTimeLabels();
  const dealer = useLiveRecord('dealers', id).data;
  const postings = usePagedList({
    from: 'moneyTransactions',
    where: { dealerId: id },
    orderBy: [['createdAt', 'desc']],
  });
  return (
    <PushedScreen title={t('directory.dealers.postings')}>
      <ListBody
        reading={postings}
        header={
          dealer && (
            <RecordRow title={dealerName(dealer)} subtitle={t(`terms.role.${dealer.role}`)} />
          )
        }
        keyOf={(money) => money.id}
        renderRow={(money) => (
          <MoneyRow
            money={money}
            lines={[
              dotted(
                money.accountNumber,
                money.accountType === 'demo' && t('terms.accountType.demo'),
                timeLabel(money.createdAt),
              ),
              money.comment,
            ]}
          />
        )}
        empty={{
          icon: 'inbox',
          title: t('directory.dealers.noPostings'),
          body: t('directory.dealers.noPostingsHint'),
        }}
      />
    </PushedScreen>
  );
}
