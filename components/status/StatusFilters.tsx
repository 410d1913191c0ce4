import { PERIODS } from '@/domain/time';
import { useStatusScope } from '@/hooks/queries/status';
import { t } from '@/i18n';
import { setStatusFilters } from '@/stores/statusFilters';
import { ChoiceChip } from '../common/ChoiceChip';
import { AccountTypeSegments, GroupChip, OfficeChip } from '../common/ScopeFilters';
import { ChipLine } from '../ui/Chip';
import { Column } from '../ui/Stack';

/** The filters that Status shares with its breakdowns and the risk screens. */
export function StatusFilters({ withPeriod = false }: { withPeriod?: boolean }) {
  const scope = useStatusScope();
  const periods = PERIODS.map((value) => ({ value, label: t(`terms.period.${value}`) }));
  return (
    <Column>
      <ChipLine>
        <OfficeChip
          value={scope.officeId}
          onChange={(officeId) => setStatusFilters({ officeId, groupId: null })}
        />
        <GroupChip
          officeId={scope.officeId}
          value={scope.groupId}
          onChange={(groupId) => setStatusFilters({ groupId })}
        />
        {withPeriod && (
          <ChoiceChip
            title={t('status.period')}
            options={periods}
            value={scope.period}
            onChange={(period) => setStatusFilters({ period })}
          />
        )}
      </ChipLine>
      <AccountTypeSegments
        value={scope.accountType}
        onChange={(accountType) => setStatusFilters({ accountType })}
      />
    </Column>
  );
}
