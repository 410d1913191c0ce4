import { router } from 'expo-router';
import { useState } from 'react';
import type { WatchRow } from '@/domain/calls/risk';
import { jobTotalsOf } from '@/domain/ledger/jobTotals';
import { writeOffMinorOf } from '@/domain/ledger/writeOff';
import { minorText, toMinor } from '@/domain/money';
import { mustExist } from '@/domain/refusal';
import { useJobRun } from '@/hooks/imports/useJobRun';
import { useCommand } from '@/hooks/mutations/useCommand';
import { useServices } from '@/hooks/session/useServices';
import { t } from '@/i18n';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { JobTotals } from '../jobs/JobTotals';

interface Props {
  rows: WatchRow[];
  onStarted: () => void;
  onClose: () => void;
}

function debtOf({ accountId, type: accountType, equity, currency }: WatchRow) {
  const minor = writeOffMinorOf(toMinor(mustExist(equity), currency), currency);
  return { figure: 'adjustment' as const, accountId, accountType, currency, minor };
}

export function WriteOffSheet({ rows, onStarted, onClose }: Props) {
  const [id] = useState(useServices().device.newId);
  const prepare = useCommand('prepareWriteOffs');
  const { start } = useJobRun(id);
  const debts = rows.map(debtOf);

  async function confirm() {
    await prepare({
      id,
      officeId: mustExist(rows[0]).officeId,
      debts: debts.map(({ accountId, minor, currency }) => ({
        accountId,
        amount: minorText(minor, currency),
      })),
    });
    void start();
    onStarted();
    onClose();
    router.navigate(`/jobs/${id}`);
  }
  return (
    <ConfirmSheet
      title={t('risk.negative.writeOff', { count: rows.length })}
      body={t('risk.negative.confirm')}
      confirm={{ label: t('imports.confirm'), onPress: confirm }}
      onClose={onClose}
    >
      <JobTotals totals={jobTotalsOf(debts)} />
    </ConfirmSheet>
  );
}
