import type { OfficeTotals } from '@/domain/calls/status';
import { t } from '@/i18n';
import { dotted } from '@/lib/format';
import { setFilters } from '@/stores/filters';
import { EntryRow } from '../ui/EntryRow';
import { Section } from '../ui/Section';
import { isPartialTotal, totalFigure } from './totalFigure';

export function OfficeRows({ offices }: { offices: OfficeTotals[] }) {
  return (
    <Section title={t('status.offices')}>
      {offices.map((office) => (
        <EntryRow
          key={office.officeId}
          icon="briefcase"
          title={dotted(office.code, office.name)}
          lines={[
            dotted(
              t('status.accounts', { count: office.accounts }),
              t('status.positions', { count: office.openPositions }),
            ),
          ]}
          figure={totalFigure(office, 'equity')}
          note={dotted(
            t('terms.figure.equity'),
            isPartialTotal(office, 'equity') && t('common.partial'),
          )}
          onPress={
            offices.length > 1
              ? () => setFilters({ officeId: office.officeId, groupId: null })
              : undefined
          }
        />
      ))}
    </Section>
  );
}
