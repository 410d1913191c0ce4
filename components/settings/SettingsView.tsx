import { router } from 'expo-router';
import { may } from '@/domain/access';
import { dealerName } from '@/domain/records/people';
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

const LINKS = [
  { name: 'team', needs: 'manage-team', href: '/dealers', icon: 'users', tone: 'accent' },
  { name: 'audit', needs: 'read-audit', href: '/audit', icon: 'list', tone: 'second' },
  { name: 'health', needs: 'reconcile', href: '/health', icon: 'activity', tone: 'up' },
] as const;

export function SettingsView() {
  const dealer = useDealer();
  const offices = useOffices().data;
  const clock = useServerClock();
  const signOut = useSignOut();
  const links = LINKS.filter(({ needs }) => may(dealer, needs));
  return (
    <PushedScreen title={t('common.settings')}>
      <ScrollBody>
        <RecordHead icon="user" title={dealerName(dealer)} badges={[roleBadge(dealer)]} />
        {links.length > 0 && (
          <Section title={t('settings.administration')}>
            {links.map(({ name, href, icon, tone }) => (
              <EntryRow
                key={name}
                icon={icon}
                tone={tone}
                title={t(`settings.${name}.title`)}
                lines={[t(`settings.${name}.detail`)]}
                onPress={() => router.navigate(href)}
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
              { label: t('directory.dealers.email'), value: dealer.name && dealer.email },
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
