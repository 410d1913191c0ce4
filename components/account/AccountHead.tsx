import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '@/constants/layout';
import type { Account } from '@/domain/records/directory';
import { useDialler } from '@/hooks/device/useDialler';
import { useLiveRecord } from '@/hooks/live/useLive';
import { t } from '@/i18n';
import { leverageLabel } from '@/lib/labels/directory';
import { dotted } from '@/lib/labels/format';
import { Badges } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { accountBadges } from './accountBadges';

/** Whose the account is, how to reach them, and what they may not do. */
export function AccountHead({ account }: { account: Account }) {
  const { clientId, clientName, groupId, login, leverage, blocks } = account;
  const phone = useLiveRecord('clients', clientId).data?.phone ?? '';
  const group = useLiveRecord('groups', groupId).data;
  const dial = useDialler();
  return (
    <Card shape="row" style={[styles.card, !blocks?.length && styles.withoutBadges]}>
      <Row justify="space-between">
        <Touchable
          testID={`fact:${t('terms.client')}`}
          style={styles.link}
          onPress={() => router.navigate(`/clients/${clientId}`)}
        >
          <Text variant="subheading" style={styles.words}>
            {clientName}
          </Text>
          <Icon name="chevron-right" size={18} tone="accent" />
        </Touchable>
        {phone !== '' && (
          <IconButton
            icon="phone"
            tone="accent"
            label={t('risk.watch.ring', { name: clientName })}
            onPress={() => dial(phone)}
          />
        )}
      </Row>
      <Row wrap justify="space-between" style={styles.terms}>
        <Text variant="caption" tone="muted" selectable testID={`fact:${t('terms.login')}`}>
          {login ? t('account.login', { login }) : t('account.noLogin')}
        </Text>
        {group && (
          <Touchable
            testID={`fact:${t('terms.group')}`}
            style={styles.link}
            onPress={() => router.navigate(`/groups/${groupId}`)}
          >
            <Text variant="caption" tone="accent" style={styles.words}>
              {dotted(group.name, leverageLabel({ leverage: leverage ?? group.leverage }))}
            </Text>
            <Icon name="chevron-right" size={16} tone="accent" />
          </Touchable>
        )}
      </Row>
      <Badges badges={accountBadges({ blocks })} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  withoutBadges: { paddingBottom: 0 },
  terms: { minHeight: TOUCH_TARGET, rowGap: 0, alignContent: 'center' },
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: SPACE.xs,
  },
  words: { flexShrink: 1, minWidth: 0 },
});
