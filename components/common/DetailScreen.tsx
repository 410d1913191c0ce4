import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import type { Reading } from '@/hooks/queries/reading';
import { useCanWrite } from '@/hooks/device/useConnection';
import { IconButton } from '../ui/IconButton';
import { Loaded } from './Loaded';
import { PushedScreen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface Props<Data> {
  title: string;
  reading: Reading<Data>;
  edit?: { label: string; href: Href };
  children: (data: NonNullable<Data>) => ReactNode;
}

/** A pushed screen about one thing. */
export function DetailScreen<Data>({ title, reading, edit, children }: Props<Data>) {
  const canWrite = useCanWrite();
  const actions = edit && Boolean(reading.data) && (
    <IconButton
      icon="edit-2"
      label={edit.label}
      disabled={!canWrite}
      onPress={() => router.push(edit.href)}
    />
  );
  return (
    <PushedScreen title={title} actions={actions}>
      <ScrollBody onRefresh={reading.refresh}>
        <Loaded reading={reading}>{children}</Loaded>
      </ScrollBody>
    </PushedScreen>
  );
}
