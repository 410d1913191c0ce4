import { router } from 'expo-router';
import { useState } from 'react';
import type { DryRun } from '@/hooks/imports/useImportCheck';
import { useJobRun } from '@/hooks/imports/useJobRun';
import { useOffice } from '@/hooks/live/places';
import { t } from '@/i18n';
import { jobRowsLabel } from '@/lib/imports/labels';
import {
  fileFailureMessage,
  findProblem,
  needsFixing,
  problemLabel,
  problemRowsOf,
} from '@/lib/imports/problems';
import { dotted, namesLabel, numberLabel } from '@/lib/labels/format';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { JobTotals } from '../jobs/JobTotals';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Questions } from './Questions';

interface Props {
  dryRun: DryRun;
  leave: (go: () => void) => void;
}

/** What the file would do, and the button that does it. */
export function Verdict({ dryRun, leave }: Props) {
  const { id, request, check, isBusy, error } = dryRun;
  const { ready, totals, totalsRows, problemRows } = check;
  const office = useOffice(request.officeId);
  const { start } = useJobRun(id);
  const [isConfirming, setConfirming] = useState(false);
  const label = t(`imports.${request.kind}.run`, { rows: jobRowsLabel(request.kind, ready) });
  const toFix = problemRowsOf(check).filter(needsFixing).length;
  const ofColumns = findProblem(check, 'column-missing', 'column-twice');
  const lacksBalances =
    request.kind === 'accounts' && !dryRun.columns.some(({ field }) => field === 'balance');

  function confirm() {
    void start();
    setConfirming(false);
    leave(() => router.replace(`/jobs/${id}`));
  }

  return (
    <>
      <Column gap="xs">
        <Text role="heading" aria-level={2} variant="heading">
          {ofColumns
            ? t('imports.whichColumns')
            : t('imports.verdict', { ready: numberLabel(ready), toFix: numberLabel(toFix) })}
        </Text>
        <Text variant="caption" tone="muted">
          {dotted(request.name, office?.code, request.source)}
        </Text>
      </Column>
      <JobTotals totals={totals} />
      {problemRows.length > toFix && (
        <Text variant="caption" tone="muted">
          {t(`imports.${request.kind}.passedOver`, { count: problemRows.length - toFix })}
        </Text>
      )}
      {totalsRows.length > 0 && (
        <Text variant="caption" tone="muted">
          {t('imports.totalsRows', { rows: namesLabel(totalsRows.map(String)) })}
        </Text>
      )}
      {ofColumns && <Notice text={problemLabel(ofColumns)} />}
      {lacksBalances && <Notice text={t('imports.noBalances')} />}
      <Questions dryRun={dryRun} />
      {error && <Notice tone="down" text={fileFailureMessage(error)} />}
      {dryRun.isOutdated ? (
        <Button
          writes
          label={t('imports.checkAgain')}
          busy={isBusy}
          onPress={() => dryRun.correct({})}
        />
      ) : (
        <Button
          writes
          label={label}
          busy={isBusy}
          disabled={ready === 0}
          onPress={() => setConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={label}
          body={t(`imports.${request.kind}.confirm`)}
          confirm={{ label: t('imports.confirm'), onPress: confirm }}
          onClose={() => setConfirming(false)}
        >
          <JobTotals totals={totals} />
          {problemRows.length > 0 && (
            <Notice text={t('imports.leftOut', { count: problemRows.length })} />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
