import type { ReactNode } from 'react';
import { PERIODS } from '@/domain/time';
import { useStatusScope } from '@/hooks/queries/status';
import { t } from '@/i18n';
import { setStatusFilters } from '@/stores/statusFilters';
import { ChoiceChip } from '../common/ChoiceChip';
import { AccountTypeSegments, GroupChip, OfficeChip } from '../common/ScopeFilters';
import { ChipLine } from '../ui/Chip';
import { Column } from '../ui/Stack';

interface Props {
  withPeriod?: boolean;
  /** All on one line, to leave room for the figures. */
  compact?: boolean;
  /** A screen's own chips, which come first. */
  children?: ReactNode;
}

/** The filters that Status shares with its breakdowns and the risk screens. */
export function StatusFilters({ withPeriod = false, compact = false, children }: Props) {
  const scope = useStatusScope();
  const periods = PERIODS.map((value) => ({ value, label: t(`terms.period.${value}`) }));
  const accountType = (
    <AccountTypeSegments
      asChip={compact}
      value={scope.accountType}
      onChange={(chosen) => setStatusFilters({ accountType: chosen })}
    />
  );
  return (
    <Column>
      <ChipLine>
        {children}
        {compact && accountType}
        {withPeriod && (
          <ChoiceChip
            title={t('status.period')}
            options={periods}
            value={scope.period}
            onChange={(period) => setStatusFilters({ period })}
          />
        )}
        <OfficeChip
          value={scope.officeId}
          onChange={(officeId) => setStatusFilters({ officeId, groupId: null })}
        />
        <GroupChip
          officeId={scope.officeId}
          value={scope.groupId}
          onChange={(groupId) => setStatusFilters({ groupId })}
        />
      </ChipLine>
      {!compact && accountType}
    </Column>
  );
}
