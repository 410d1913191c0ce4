import { useOffices } from '@/hooks/live/places';
import { useMay } from '@/hooks/session/useDealer';
import { t } from '@/i18n';
import { Facts } from '../ui/Facts';
import { Section } from '../ui/Section';
import { signOffFact } from './signOffFact';

/** How far each office is signed off, for those who can take it further. */
export function SignOffs() {
  const offices = useOffices().data;
  if (!useMay('sign-off') || !offices) return null;
  return (
    <Section title={t('reports.signOff.through')}>
      <Facts
        facts={offices.map((office) => ({ ...signOffFact(office, true), label: office.code }))}
      />
    </Section>
  );
}
