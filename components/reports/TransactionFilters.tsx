import type { ReportQuery } from '@/domain/calls/reports';
import { unique } from '@/domain/lists';
import { TRANSACTION_TYPES } from '@/domain/records/history';
import { useGroups } from '@/hooks/live/places';
import { useStaff } from '@/hooks/session/useStaff';
import { t } from '@/i18n';
import { ChoiceChip } from '../common/ChoiceChip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Stack';

export type Filters = Pick<ReportQuery, 'type' | 'dealerId' | 'currency'>;

export const NO_FILTERS: Filters = { type: null, dealerId: null, currency: null };

interface Props {
  value: Filters;
  onChange: (filters: Filters) => void;
}

export function TransactionFilters({ value, onChange }: Props) {
  const staff = useStaff() ?? [];
  const currencies = unique((useGroups().data ?? []).map(({ currency }) => currency)).sort();
  return (
    <Field label={t('reports.filters.title')}>
      <Row wrap>
        <ChoiceChip
          title={t('terms.type')}
          options={[
            { value: null, label: t('reports.filters.allTypes') },
            ...TRANSACTION_TYPES.map((type) => ({ value: type, label: t(`terms.entry.${type}`) })),
          ]}
          value={value.type}
          onChange={(type) => onChange({ ...value, type })}
        />
        <ChoiceChip
          title={t('terms.dealer')}
          options={[
            { value: null, label: t('reports.filters.allDealers') },
            ...staff.map(({ id, name, email }) => ({ value: id, label: name ?? email })),
          ]}
          value={value.dealerId}
          onChange={(dealerId) => onChange({ ...value, dealerId })}
        />
        <ChoiceChip
          title={t('terms.currency')}
          options={[
            { value: null, label: t('reports.filters.allCurrencies') },
            ...currencies.map((code) => ({ value: code, label: code })),
          ]}
          value={value.currency}
          onChange={(currency) => onChange({ ...value, currency })}
        />
      </Row>
    </Field>
  );
}
