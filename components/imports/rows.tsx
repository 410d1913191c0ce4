import type { ImportCheck } from '@/domain/calls/imports';
import { COLUMN_FIELDS, type ColumnField, type ImportKind } from '@/domain/records/imports';
import type { DryRun } from '@/hooks/imports/useImportCheck';
import { t } from '@/i18n';
import { findProblem, needsFixing, problemLabel, type ProblemRow } from '@/lib/imports/problems';
import { dotted } from '@/lib/labels/format';
import { ChoiceChip } from '../common/ChoiceChip';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ColumnProps {
  kind: ImportKind;
  column: ImportCheck['columns'][number];
  onChange: (field: ColumnField | null) => void;
}

export function ColumnCard({ kind, column: { name, example, field }, onChange }: ColumnProps) {
  const options = [null, ...COLUMN_FIELDS[kind]].map((value) => ({
    value,
    label: value ? t(`imports.field.${value}`) : t('imports.unread'),
  }));
  return (
    <Card shape="row">
      <Row>
        <Column grow gap="none">
          <Text variant="row" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {example}
          </Text>
        </Column>
        <ChoiceChip title={name} options={options} value={field} onChange={onChange} />
      </Row>
    </Card>
  );
}

interface ProblemProps {
  line: ProblemRow;
  dryRun: DryRun;
  onAssign: () => void;
}

function Remedies({ line, dryRun: { assign, isBusy }, onAssign }: ProblemProps) {
  const { row, match } = line;
  const look = { compact: true, writes: true, kind: 'outline', disabled: isBusy } as const;
  if (findProblem(line, 'skipped'))
    return <Button {...look} label={t('imports.unskip')} onPress={() => assign(row, undefined)} />;
  if (!match && !findProblem(line, 'no-account', 'several-accounts')) return null;
  if (findProblem(line, 'duplicate-reference')) return null;
  return (
    <Row wrap>
      {match && findProblem(line, 'other-payer') && (
        <Button
          {...look}
          label={t('imports.accept', { number: String(match.accountNumber) })}
          onPress={() => assign(row, match.accountId, { anyPayer: true })}
        />
      )}
      <Button {...look} label={t('imports.assign')} onPress={onAssign} />
      <Button {...look} label={t('imports.skip')} onPress={() => assign(row, null)} />
    </Row>
  );
}

export function ProblemCard(props: ProblemProps) {
  const { row, cells, problems, match } = props.line;
  return (
    <Card shape="row" testID={`row:${row}`}>
      <Column gap="none">
        <Text variant="row">
          {dotted(t('imports.row', { row: String(row) }), match?.accountNumber, match?.clientName)}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={3}>
          {dotted(...cells)}
        </Text>
      </Column>
      {problems.map((one, index) => (
        <Text key={index} variant="caption" tone={needsFixing(props.line) ? 'warning' : 'muted'}>
          {problemLabel(one)}
        </Text>
      ))}
      {props.dryRun.request.kind === 'postings' && <Remedies {...props} />}
    </Card>
  );
}
