import type { TradingTerms } from '@/domain/approvals/terms';
import { keysOf } from '@/domain/lists';
import type { Group } from '@/domain/records/directory';
import { useCall } from '@/hooks/queries/useCall';
import { t } from '@/i18n';
import { changeLabel, fieldLabel } from '@/lib/labels/changes';
import { ConfirmSheet } from '../../common/ConfirmSheet';
import { Unloaded } from '../../common/Loaded';
import { Facts } from '../../ui/Facts';
import { Notice } from '../../ui/Notice';

export interface TermsChange {
  group: Group;
  terms: TradingTerms;
}

interface Props extends TermsChange {
  onConfirm: () => unknown;
  onClose: () => void;
}

export const changedTerms = ({ group, terms }: TermsChange) =>
  keysOf(terms)
    .map((field) => ({ field, before: group[field], after: terms[field] }))
    .filter(({ before, after }) => before !== after);

const accountsLabel = (count: number) => t('directory.groups.accountCount', { count });

/** What new terms would do to a group's accounts, at the latest prices. */
export function TermsSheet({ group, terms, onConfirm, onClose }: Props) {
  const preview = useCall('previewGroupTerms', { groupId: group.id, ...terms });
  const effect = preview.copyFromMs === null ? preview.data : undefined;
  return (
    <ConfirmSheet
      title={t('directory.groups.termsTitle', { name: group.name })}
      confirm={{ label: t('directory.groups.changeTerms'), disabled: !effect, onPress: onConfirm }}
      onClose={onClose}
    >
      <Facts
        facts={changedTerms({ group, terms }).map((change) => ({
          label: fieldLabel(change),
          value: changeLabel(change),
        }))}
      />
      {effect ? (
        <Facts
          facts={[
            { label: t('directory.groups.entering'), value: accountsLabel(effect.entering) },
            { label: t('directory.groups.leaving'), value: accountsLabel(effect.leaving) },
            {
              label: t('directory.groups.unvalued'),
              value: effect.unvalued > 0 && accountsLabel(effect.unvalued),
            },
          ]}
        />
      ) : (
        <Unloaded reading={preview} shape="row" />
      )}
      {effect?.waits && <Notice icon="user-check" text={t('directory.groups.termsWait')} />}
    </ConfirmSheet>
  );
}
