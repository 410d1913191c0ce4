import type { JobKind } from '@/domain/records/jobs';
import { t } from '@/i18n';
import { numberLabel } from '../labels/format';

/** For a plural whose number is shown with its digits grouped. */
export const counted = (count: number) => ({ count, number: numberLabel(count) });

export const rowsLabel = (kind: JobKind, count: number): string =>
  t(`imports.${kind}.count`, counted(count));
