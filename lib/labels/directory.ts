import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import type { Account, Group, Office } from '@/domain/records/directory';
import { t } from '@/i18n';
import { dotted } from './format';

export const officeLabel = ({ code, name }: Pick<Office, 'code' | 'name'>): string =>
  dotted(code, name);

export const officeCodesById = (offices: Office[] | undefined) =>
  new Map(offices?.map(({ id, code }) => [id, code]));

export const leverageLabel = ({ leverage }: Pick<Group, 'leverage'>): string => `1:${leverage}`;

export const accountLabel = ({ number }: Account): string =>
  t('terms.accountNumber', { number: String(number) });

export const phoneLabel = (phone: string): string =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;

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
