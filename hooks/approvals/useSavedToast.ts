import type { Saved } from '@/domain/calls/directory';
import { t } from '@/i18n';
import { awaitAnswer } from '@/stores/awaited';
import { useAnnounce } from '../device/useAnnounce';

/** Tells that a record is saved, or that part of the save waits, and then has the answer told too. */
export function useSavedToast() {
  const announce = useAnnounce();
  return ({ approvalId }: Saved, title: string, detail?: string) => {
    if (!approvalId) return announce('success', title, detail);
    awaitAnswer({ from: 'approvals', id: approvalId });
    announce('waiting', t('approvals.saveWaits'), t('approvals.saveWaitsDetail'));
  };
}
