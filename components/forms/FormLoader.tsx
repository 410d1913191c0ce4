import { useState, type ReactNode } from 'react';
import type { Reading } from '@/hooks/queries/reading';
import { Loaded } from '../common/Loaded';
import { PushedScreen } from '../common/Screen';
import { ScrollBody } from '../common/ScrollBody';

interface Props<Data> {
  title: string;
  reading: Reading<Data>;
  children: (data: NonNullable<Data>) => ReactNode;
}

/** Opens a form once its record is here, and keeps it open while the record is read again. */
export function FormLoader<Data>({ title, reading, children }: Props<Data>) {
  const [latest, setLatest] = useState(reading.data);
  if (reading.data !== undefined && reading.data !== latest) setLatest(reading.data);
  if (latest !== undefined && latest !== null) return children(latest);
  return (
    <PushedScreen title={title}>
      <ScrollBody>
        <Loaded reading={reading} shape="rows">
          {() => null}
        </Loaded>
      </ScrollBody>
    </PushedScreen>
  );
}
