import type { JobKind } from '@/domain/records/jobs';
import { t } from '@/i18n';
import { counted } from '../labels/format';

export const jobRowsLabel = (kind: JobKind, count: number): string =>
  t(`imports.${kind}.count`, counted(count));
