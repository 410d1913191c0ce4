import { t } from '@/i18n';
import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Figure, type FigureProps } from './Figure';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface Props {
  badge: BadgeProps;
  figure: FigureProps;
  caption: string;
  /** Demo money is marked wherever it shows. */
  isDemo?: boolean;
}

/** The head of a detail screen: a centred status pill and amount. */
export function AmountCard({ badge, figure, caption, isDemo = false }: Props) {
  return (
    <Card>
      <Column align="center">
        <Row wrap gap="xs" justify="center">
          <Badge {...badge} />
          {isDemo && <Badge tone="second" label={t('terms.accountType.demo')} />}
        </Row>
        <Figure variant="amount" align="center" fit {...figure} />
        <Text variant="caption" tone="muted" align="center">
          {caption}
        </Text>
      </Column>
    </Card>
  );
}
