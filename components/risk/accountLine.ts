import type { Account } from '@/domain/records/directory';
import { t } from '@/i18n';
import { dotted } from '@/lib/format';

export const accountLine = ({
  number,
  type,
  status,
}: Pick<Account, 'number' | 'type' | 'status'>) =>
  dotted(
    number,
    type === 'demo' && t('terms.accountType.demo'),
    status === 'disabled' && t('terms.accountStatus.disabled'),
  );
