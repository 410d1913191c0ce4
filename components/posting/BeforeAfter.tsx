import type { AccountState } from '@/domain/ledger/decide';
import { addFunds } from '@/domain/ledger/funds';
import type { Funds } from '@/domain/records/directory';
import { useIsLargeText } from '@/hooks/appearance/useIsLargeText';
import { t } from '@/i18n';
import { accountFigure, type AccountFigureName } from '../account/accountFigure';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  before: AccountState;
  /** Null while there is no amount to apply. */
  change: Funds | null;
  names: AccountFigureName[];
}

export function BeforeAfter({ before, change, names }: Props) {
  const after = change && { ...before, ...addFunds(before, change) };
  const isStacked = useIsLargeText();
  const Pair = isStacked ? Column : Row;
  return (
    <Card shape="row">
      {names.map((name) => (
        <Pair key={name} testID={`change:${name}`}>
          <Column grow={!isStacked} gap="none">
            <Text variant="small" tone="muted">
              {t('posting.before', { figure: t(`terms.figure.${name}`) })}
            </Text>
            <Figure fit align="left" tone="muted" {...accountFigure(before, name)} />
          </Column>
          {!isStacked && <Icon name="arrow-right" size={16} tone="muted" />}
          <Column grow={!isStacked} gap="none">
            <Text variant="small" tone="muted" align="right">
              {t('posting.after')}
            </Text>
            <Figure
              fit
              variant="row"
              {...(after ? accountFigure(after, name) : { value: null, blank: t('common.dash') })}
            />
          </Column>
        </Pair>
      ))}
    </Card>
  );
}
