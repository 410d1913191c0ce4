import { useEffect, useRef, useState, type ReactNode } from 'react';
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
  /** Why confirming would be refused, for as long as it would. */
  refusal?: string;
  cancelLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before acting. Mount it to open it, and unmount it once the action is done. */
export function ConfirmSheet({
  title,
  body,
  confirm,
  refusal,
  cancelLabel = t('common.cancel'),
  onClose,
  children,
}: Props) {
  const { run, isBusy, error } = useAttempt();
  // A refusal that is foreseen takes over from the one that came, so both go with their cause.
  const [outdated, setOutdated] = useState<Error | null>(null);
  if (refusal && error !== outdated) setOutdated(error);
  const failure = refusal ?? (error && error !== outdated ? writeFailureMessage(error) : undefined);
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
      {failure !== undefined && <Notice tone="down" text={failure} />}
      <Column gap="xs">
        <Button
          writes
          {...confirm}
          disabled={confirm.disabled || refusal !== undefined}
          busy={isBusy}
          onPress={() => isOpen.current && run(confirm.onPress)}
        />
        <Button kind="link" label={cancelLabel} disabled={isBusy} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
