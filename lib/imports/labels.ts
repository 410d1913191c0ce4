import type { JobKind } from '@/domain/records/jobs';
import { t } from '@/i18n';

export const jobRowsLabel = (kind: JobKind, count: number): string =>
  t(`imports.${kind}.count`, { count });
