import { useState, type ReactElement } from 'react';
import type { ImportCheck } from '@/domain/calls/imports';
import { useDryRun, type CheckedFile } from '@/hooks/imports/useImportCheck';
import { readingOf } from '@/hooks/queries/reading';
import { t } from '@/i18n';
import { needsFixing, problemRowsOf } from '@/lib/imports/problems';
import { ListBody } from '../common/ListBody';
import { PushedScreen } from '../common/Screen';
import { PostingCard } from '../jobs/PostingCard';
import { Button } from '../ui/Button';
import type { EmptyStateProps } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Segments } from '../ui/Segments';
import { Column, Row } from '../ui/Stack';
import { AccountPicker } from './AccountPicker';
import { ColumnCard, ProblemCard } from './rows';
import { Verdict } from './Verdict';

const PARTS = {
  accounts: ['problems', 'columns'],
  postings: ['problems', 'ready', 'columns'],
} as const;
type Part = (typeof PARTS.postings)[number];

const WHEN_EMPTY: Partial<Record<Part, EmptyStateProps>> = {
  problems: { icon: 'check-circle', title: t('imports.nothingToFix') },
  ready: { icon: 'inbox', title: t('imports.nothingReady'), body: t('imports.nothingReadyHint') },
};

const firstPartOf = ({ problemRows, postings }: ImportCheck): Part =>
  problemRows.length > 0 ? 'problems' : postings.length > 0 ? 'ready' : 'columns';

interface Props {
  first: CheckedFile;
  onBack: () => void;
  leave: (go: () => void) => void;
}

export function DryRunView({ first, onBack, leave }: Props) {
  const dryRun = useDryRun(first);
  const { check, columns, assign, isBusy } = dryRun;
  const { kind, officeId } = dryRun.request;
  const [part, setPart] = useState(firstPartOf(check));
  const [assigning, setAssigning] = useState<number | null>(null);

  // One list for all parts, so that it keeps its place when the part changes.
  const cards: Record<Part, () => ReactElement[]> = {
    problems: () =>
      problemRowsOf(check)
        .sort((a, b) => Number(needsFixing(b)) - Number(needsFixing(a)))
        .map((line) => (
          <ProblemCard
            key={line.row}
            line={line}
            dryRun={dryRun}
            onAssign={() => setAssigning(line.row)}
          />
        )),
    ready: () =>
      check.postings.map((posting) => (
        <Row key={posting.row} gap="none">
          <Column grow>
            <PostingCard posting={posting} />
          </Column>
          <IconButton
            look="bare"
            icon="x"
            label={t('imports.skipRow', { row: String(posting.row) })}
            disabled={isBusy}
            onPress={() => assign(posting.row, null)}
          />
        </Row>
      )),
    columns: () =>
      columns.map((column, index) => (
        <ColumnCard
          key={index}
          kind={kind}
          column={column}
          onChange={(field) => dryRun.readAs(index, field)}
        />
      )),
  };

  return (
    <PushedScreen title={t(`imports.${kind}.title`)} onBack={onBack}>
      <ListBody
        reading={readingOf(cards[part]())}
        keyOf={({ key }) => `${part} ${key}`}
        renderRow={(card) => card}
        empty={WHEN_EMPTY[part]}
        header={
          <>
            <Verdict dryRun={dryRun} leave={leave} />
            <Segments<Part>
              label={t('imports.parts')}
              options={PARTS[kind].map((value) => ({ value, label: t(`imports.part.${value}`) }))}
              value={part}
              onChange={setPart}
            />
            {part === 'problems' && check.problemRows.length > 0 && (
              <Button kind="link" label={t('imports.saveProblems')} onPress={dryRun.saveProblems} />
            )}
          </>
        }
      />
      {assigning !== null && (
        <AccountPicker
          officeId={officeId}
          onPick={(id) => assign(assigning, id)}
          close={() => setAssigning(null)}
        />
      )}
    </PushedScreen>
  );
}
