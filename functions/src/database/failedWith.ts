import type { GrpcStatus } from 'firebase-admin/firestore';

export const failedWith = (error: unknown, ...statuses: GrpcStatus[]): boolean =>
  error instanceof Error && 'code' in error && statuses.some((status) => status === error.code);
