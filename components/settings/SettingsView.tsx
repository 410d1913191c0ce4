import { router } from 'expo-router';
import { may } from '@/domain/access';
import { useOffices } from '@/hooks/live/places';
import { useServerClock } from '@/hooks/time/useServerClock';
import { useDealer } from '@/hooks/session/useDealer';
import { useSignOut } from '@/hooks/session/useSignOut';
import { t } from '@/i18n';
import { PushedScreen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { reachOf, roleBadge } from '../team/dealerLooks';
import { Button } from '../ui/Button';
import { EntryRow } from '../ui/EntryRow';
import { Facts } from '../ui/Facts';
import { RecordHead } from '../ui/RecordHead';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { AppLockSetting } from './AppLockSetting';
import { PreferenceFields } from './PreferenceFields';

const ADMIN_LINKS = [
  { name: 'team', href: '/dealers', icon: 'users', tone: 'accent' },
  { name: 'audit', href: '/audit', icon: 'list', tone: 'second' },
  { name: 'health', href: '/health', icon: 'activity', tone: 'up' },
] as const;

export function SettingsView() {
  const dealer = useDealer();
  const offices = useOffices().data;
  const clock = useServerClock();
  const signOut = useSignOut();
  return (
    <PushedScreen title={t('common.settings')}>
      <ScrollBody>
        <RecordHead icon="user" title={dealer.email} badges={[roleBadge(dealer)]} />
        {may(dealer, 'manage-team') && (
          <Section title={t('settings.administration')}>
            {ADMIN_LINKS.map(({ name, href, ...look }) => (
              <EntryRow
                key={name}
                {...look}
                title={t(`settings.${name}.title`)}
                lines={[t(`settings.${name}.detail`)]}
                onPress={() => router.push(href)}
              />
            ))}
          </Section>
        )}
        <PreferenceFields />
        <Section title={t('settings.phone')}>
          <AppLockSetting />
        </Section>
        <Section title={t('settings.brokerage')}>
          <Facts
            facts={[
              { label: t('settings.yourOffices'), value: reachOf(dealer, offices).join(', ') },
              { label: t('settings.timeZone'), value: clock?.timeZone ?? t('common.dash') },
            ]}
          />
          <Text variant="small" tone="muted">
            {t('settings.timeZoneHint')}
          </Text>
        </Section>
        <Button kind="danger" label={t('session.signOut')} onPress={signOut} />
      </ScrollBody>
    </PushedScreen>
  );
}
