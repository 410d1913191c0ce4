import type { ReactNode } from 'react';
import type { PostingRow } from '@/domain/records/jobs';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { ENTRY_LOOKS } from '../common/entryLooks';
import { EntryRow } from '../ui/EntryRow';

export function PostingCard({ posting, children }: { posting: PostingRow; children?: ReactNode }) {
  const { row, type, accountNumber, clientName, reference, comment, amount, currency } = posting;
  return (
    <EntryRow
      {...ENTRY_LOOKS[type]}
      title={dotted(accountNumber, clientName)}
      lines={[
        dotted(t('imports.row', { row: String(row) }), t(`terms.entry.${type}`), reference),
        comment,
      ]}
      figure={{ value: amount }}
      note={currency}
    >
      {children}
    </EntryRow>
  );
}
