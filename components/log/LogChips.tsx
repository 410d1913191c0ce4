import { LOG_TYPES } from '@/domain/records/journal';
import { useLogFilters } from '@/hooks/live/log';
import { useOffices } from '@/hooks/live/places';
import { t } from '@/i18n';
import type { LogFilters } from '@/stores/logFilters';
import { AccountTypeSegments } from '../common/ScopeFilters';
import { Chip, ChipLine } from '../ui/Chip';
import type { Option } from '../ui/Segments';

interface Props<Value> {
  allLabel: string;
  options: Option<Value>[];
  chosen: Value[];
  onChange: (chosen: Value[]) => void;
}

function AnyOfChips<Value extends string>({ allLabel, options, chosen, onChange }: Props<Value>) {
  // Sorted, so that one mix has one offline copy in whatever order it was tapped.
  const toggle = (value: Value) =>
    onChange(
      chosen.includes(value)
        ? chosen.filter((other) => other !== value)
        : [...chosen, value].sort(),
    );
  return (
    <>
      <Chip label={allLabel} selected={chosen.length === 0} onPress={() => onChange([])} />
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          selected={chosen.includes(value)}
          onPress={() => toggle(value)}
        />
      ))}
    </>
  );
}

export function LogChips({ onChange }: { onChange: (changes: Partial<LogFilters>) => void }) {
  const filters = useLogFilters();
  const offices = useOffices().data ?? [];
  return (
    <>
      <ChipLine>
        <AnyOfChips
          allLabel={t('log.allTypes')}
          options={LOG_TYPES.map((value) => ({ value, label: t(`terms.entry.${value}`) }))}
          chosen={filters.types}
          onChange={(types) => onChange({ types })}
        />
      </ChipLine>
      <ChipLine>
        <AccountTypeSegments
          value={filters.accountType}
          onChange={(accountType) => onChange({ accountType })}
        />
        {offices.length > 1 && (
          <AnyOfChips
            allLabel={t('terms.allOffices')}
            options={offices.map(({ id, code }) => ({ value: id, label: code }))}
            chosen={filters.officeIds}
            onChange={(officeIds) => onChange({ officeIds })}
          />
        )}
      </ChipLine>
    </>
  );
}
