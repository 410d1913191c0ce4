import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/device/useConnection';
import { t } from '@/i18n';
import { isRefused, writeFailureMessage } from '@/lib/labels/failures';
import { PushedScreen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';
import { LeaveGuard } from '../navigation/LeaveGuard';
import { Button, type ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface Props {
  title: string;
  /** From `useDeskForm`. */
  form: { isBusy: boolean; failure: Error | null; hasUnsavedChanges: boolean };
  submit: Partial<ButtonProps> & Pick<ButtonProps, 'onPress'>;
  /** Offered when someone else has changed the record. */
  onReload?: () => unknown;
  /** Follows the button. */
  footer?: ReactNode;
  children: ReactNode;
}

export function FormScreen({ title, form, submit, onReload, footer, children }: Props) {
  const isOnline = useIsOnline();
  const mustReload = onReload && isRefused(form.failure, 'changed-by-someone-else');
  return (
    <PushedScreen title={title}>
      <ScrollBody>
        {children}
        {form.failure && <Notice tone="down" text={writeFailureMessage(form.failure)} />}
        {!isOnline && <Notice icon="wifi-off" text={t('common.connection.needed')} />}
        {mustReload ? (
          <Button writes label={t('common.reload')} onPress={onReload} />
        ) : (
          <Button writes label={t('common.save')} busy={form.isBusy} {...submit} />
        )}
        {footer}
      </ScrollBody>
      <LeaveGuard active={form.hasUnsavedChanges} />
    </PushedScreen>
  );
}
