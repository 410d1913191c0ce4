import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import type { Permission } from '@/domain/access';
import type { Reading } from '@/hooks/queries/reading';
import { useCanWrite } from '@/hooks/device/useConnection';
import { useMay } from '@/hooks/session/useDealer';
import { IconButton } from '../ui/IconButton';
import { Loaded } from './Loaded';
import { PushedScreen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface Props<Data> {
  title: string;
  reading: Reading<Data>;
  edit?: { label: string; href: Href; needs?: Permission };
  children: (data: NonNullable<Data>) => ReactNode;
}

/** A pushed screen about one thing. */
export function DetailScreen<Data>({ title, reading, edit, children }: Props<Data>) {
  const canWrite = useCanWrite();
  const mayEdit = useMay(edit?.needs ?? 'edit-records');
  const actions = edit && mayEdit && Boolean(reading.data) && (
    <IconButton
      icon="edit-2"
      label={edit.label}
      disabled={!canWrite}
      onPress={() => router.navigate(edit.href)}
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
