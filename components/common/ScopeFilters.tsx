import { ACCOUNT_TYPE_CHOICES, type AccountTypeChoice } from '@/domain/schemas/scope';
import { useGroups, useOffices } from '@/hooks/live/places';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { Segments } from '../ui/Segments';
import { ChoiceChip } from './ChoiceChip';

interface Props<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function OfficeChip(props: Props<string | null>) {
  const offices = useOffices().data ?? [];
  const options = offices.map(({ id, code, name }) => ({ value: id, label: code, detail: name }));
  return (
    <ChoiceChip
      title={t('terms.office')}
      options={[{ value: null, label: t('terms.allOffices') }, ...options]}
      {...props}
    />
  );
}

export function GroupChip({
  officeId,
  ...props
}: Props<string | null> & { officeId: string | null }) {
  const offices = useOffices().data;
  const options = (useGroups(officeId).data ?? []).map((group) => ({
    value: group.id,
    label: group.name,
    detail: dotted(offices?.find(({ id }) => id === group.officeId)?.code, group.currency),
  }));
  return (
    <ChoiceChip
      title={t('terms.group')}
      options={[{ value: null, label: t('terms.allGroups') }, ...options]}
      {...props}
    />
  );
}

export function AccountTypeSegments({
  asChip = false,
  ...props
}: Props<AccountTypeChoice> & { asChip?: boolean }) {
  const options = ACCOUNT_TYPE_CHOICES.map((value) => ({
    value,
    label: t(`terms.accountType.${value}`),
  }));
  if (asChip) return <ChoiceChip title={t('status.accountType')} options={options} {...props} />;
  return <Segments label={t('status.accountType')} options={options} {...props} />;
}
