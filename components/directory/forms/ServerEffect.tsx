import { isTradingBlocked } from '@/domain/blocks';
import type { Account } from '@/domain/records/directory';
import { linkOf } from '@/domain/serverLink';
import { useLiveRecord } from '@/hooks/live/useLive';
import { useTakesCommands } from '@/hooks/live/useTakesCommands';
import { t } from '@/i18n';
import { accountForm, type AccountValues } from '@/lib/forms/account';
import { WillNotStop } from '../../blocks/WillNotStop';
import { Notice } from '../../ui/Notice';

/** What saving the account form will, or will not, do on its trading server. */
export function ServerEffect({ values, account }: { values: AccountValues; account?: Account }) {
  const { source, login, groupId, leverage } = values;
  const takesCommands = useTakesCommands(source);
  const group = useLiveRecord('groups', groupId).data;
  if (source === '' || takesCommands === undefined) return null;

  const saved = account && accountForm.valuesOf(account);
  const isMoving = saved !== undefined && saved.groupId !== groupId;
  if (!takesCommands) {
    if (isTradingBlocked(values) && !linkOf(account ?? {}).tradingStopped)
      return <WillNotStop source={source} />;
    const hasNewTerms = isMoving || (saved !== undefined && saved.leverage !== leverage);
    return hasNewTerms && <Notice text={t('serverLink.form.willNotHear', { source })} />;
  }

  const isOpening = saved?.source !== source && login.trim() === '';
  const isUnlinked = group && !group.serverGroups?.some((link) => link.source === source);
  return (
    <>
      {isOpening && <Notice tone="muted" text={t('serverLink.form.willOpen', { source })} />}
      {(isOpening || isMoving) && isUnlinked && (
        <Notice text={t('serverLink.form.unlinked', { source, group: group.name })} />
      )}
    </>
  );
}
