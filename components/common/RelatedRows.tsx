import { Fragment, type ReactNode } from 'react';
import type { ListReading } from '@/hooks/queries/reading';
import { useIsOnline } from '@/hooks/device/useConnection';
import { t } from '@/i18n';
import { readFailureMessage } from '@/lib/labels/failures';
import { TrustLine } from '../trust/TrustLine';
import { Button, type ButtonProps } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { Unloaded } from './Loaded';

interface Props<Row> {
  reading: ListReading<Row>;
  none: string;
  children: (row: Row) => ReactNode;
}

/** Rows within a screen that scrolls, a page at a time. */
export function PagedRows<Row extends { id: string }>({ reading, none, children }: Props<Row>) {
  const { data: rows, error, refresh, hasMore, loadMore } = reading;
  const isOnline = useIsOnline();
  return (
    <>
      {/* Offline, the screen's own line speaks for all of it. */}
      {isOnline && <TrustLine reading={reading} />}
      {!rows && <Unloaded reading={reading} shape="row" />}
      {rows?.length === 0 && (
        <Text variant="caption" tone="muted">
          {none}
        </Text>
      )}
      {rows?.map((row) => (
        <Fragment key={row.id}>{children(row)}</Fragment>
      ))}
      {rows && error && <Notice tone="down" text={readFailureMessage(error)} onPress={refresh} />}
      {hasMore && loadMore && (
        <Button
          kind="link"
          label={t('directory.showMore')}
          disabled={!isOnline}
          onPress={loadMore}
        />
      )}
    </>
  );
}

/** A section that lists what belongs to a record. */
export function RelatedRows<Row extends { id: string }>({
  title,
  add,
  ...rows
}: Props<Row> & { title: string; add?: ButtonProps }) {
  return (
    <Section title={title} action={add && { ...add, writes: true }}>
      <PagedRows {...rows} />
    </Section>
  );
}
