import { Badge, type BadgeProps } from './Badge';
import { Card } from './Card';
import { Figure, type FigureProps } from './Figure';
import { Column } from './Stack';
import { Text } from './Text';

interface Props {
  badge: BadgeProps;
  figure: FigureProps;
  caption: string;
}

/** The head of a detail screen: a centred status pill and amount. */
export function AmountCard({ badge, figure, caption }: Props) {
  return (
    <Card>
      <Column align="center">
        <Badge {...badge} />
        <Figure variant="amount" align="center" fit {...figure} />
        <Text variant="caption" tone="muted" align="center">
          {caption}
        </Text>
      </Column>
    </Card>
  );
}
