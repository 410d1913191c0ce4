import type { Status } from '@/domain/calls/status';
import { t } from '@/i18n';
import { officeLabel } from '@/lib/labels/directory';
import { dotted } from '@/lib/labels/format';
import { setStatusFilters } from '@/stores/statusFilters';
import { RoundingRow } from '../common/RoundingRow';
import { EntryRow } from '../ui/EntryRow';
import { Section } from '../ui/Section';
import { isPartialTotal, totalFigure } from './totalFigure';

export function OfficeRows({ status: { offices, equity, currency } }: { status: Status }) {
  // Rows in different currencies are not meant to add up.
  const isAlike = offices.every((office) => office.currency === currency);
  return (
    <Section title={t('status.offices')}>
      {offices.map((office) => (
        <EntryRow
          key={office.officeId}
          icon="briefcase"
          title={officeLabel(office)}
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
              ? () => setStatusFilters({ officeId: office.officeId, groupId: null })
              : undefined
          }
        />
      ))}
      {isAlike && (
        <RoundingRow
          of={t('terms.figure.equity')}
          total={equity}
          printed={offices.map((office) => office.equity)}
          currency={currency}
        />
      )}
    </Section>
  );
}
