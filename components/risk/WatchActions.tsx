import { router } from 'expo-router';
import type { WatchRow } from '@/domain/calls/risk';
import { decimal } from '@/domain/decimal';
import { LIMITS } from '@/domain/limits';
import { amountText } from '@/domain/money';
import { useDialler } from '@/hooks/device/useDialler';
import { t } from '@/i18n';
import { moneyLabel } from '@/lib/labels/format';
import { asTyped } from '@/lib/forms/asTyped';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function WatchActions({ row }: { row: WatchRow }) {
  const ring = useDialler();
  const { accountId: id, currency, depositToEndCall: needed, phone } = row;
  const isAboveLimit = needed !== null && decimal(needed).gt(LIMITS.postingAmount);
  const offered = isAboveLimit ? amountText(decimal(LIMITS.postingAmount), currency) : needed;
  const amount = moneyLabel(offered, currency);

  const params = { id, type: 'deposit', ...(offered && { amount: asTyped(offered) }) };

  return (
    <>
      <Row>
        <Column grow>
          {row.status === 'disabled' ? (
            <Text variant="small" tone="muted">
              {t('risk.watch.disabled')}
            </Text>
          ) : (
            <Button
              compact
              writes
              needs="post"
              kind={offered ? 'primary' : 'outline'}
              label={offered ? t('risk.watch.depositFor', { amount }) : t('risk.watch.deposit')}
              onPress={() => router.push({ pathname: '/accounts/[id]/post', params })}
            />
          )}
        </Column>
        {phone !== '' && (
          <IconButton
            icon="phone"
            tone="accent"
            label={t('risk.watch.ring', { name: row.clientName })}
            onPress={() => ring(phone)}
          />
        )}
      </Row>
      {isAboveLimit && row.status === 'active' && (
        <Text variant="small" tone="muted">
          {t('risk.watch.aboveLimit', { amount })}
        </Text>
      )}
    </>
  );
}
