import { useEffect, useRef, type ReactNode } from 'react';
import { useAttempt } from '@/hooks/mutations/useAttempt';
import { t } from '@/i18n';
import { writeFailureMessage } from '@/lib/labels/failures';
import { Button, type ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  body?: string;
  /** Its `onPress` runs once however often it is tapped, and what it throws is worded in the sheet. */
  confirm: ButtonProps;
  cancelLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before acting. Mount it to open it, and unmount it once the action is done. */
export function ConfirmSheet({
  title,
  body,
  confirm,
  cancelLabel = t('common.cancel'),
  onClose,
  children,
}: Props) {
  const { run, isBusy, error } = useAttempt();
  // The button can still be hit while the sheet slides away.
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => {
      isOpen.current = false;
    };
  }, []);

  return (
    <Sheet title={title} onClose={onClose} closable={!isBusy}>
      {body !== undefined && <Text tone="muted">{body}</Text>}
      {children}
      {error && <Notice tone="down" text={writeFailureMessage(error)} />}
      <Column gap="xs">
        <Button
          writes
          {...confirm}
          busy={isBusy}
          onPress={() => isOpen.current && run(confirm.onPress)}
        />
        <Button kind="link" label={cancelLabel} disabled={isBusy} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
