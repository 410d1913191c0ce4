import type { Account } from '@/domain/records/directory';
import { t } from '@/i18n';
import { accountLabel } from '@/lib/labels/directory';
import { dotted } from '@/lib/labels/format';
import { HistoryLink } from '../audit/HistoryLink';
import { PushedScreen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { Notice } from '../ui/Notice';
import { RecordRow } from '../ui/RecordRow';
import { Activity } from './Activity';

export function DeletedAccountView({ account }: { account: Account }) {
  const { type, currency, source, login } = account;
  return (
    <PushedScreen title={accountLabel(account)}>
      <ScrollBody>
        <RecordRow
          title={account.clientName}
          badges={[{ label: t('account.deleted'), tone: 'muted' }]}
          subtitle={dotted(t(`account.kind.${type}`), currency, source, login)}
        />
        <Notice tone="muted" text={t('account.deletedHint')} />
        <Activity account={account} />
        <HistoryLink subjectId={account.id} />
      </ScrollBody>
    </PushedScreen>
  );
}
