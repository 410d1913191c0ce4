import type { ExposureFigures } from '@/domain/risk/netExposure';
import { t } from '@/i18n';
import { dotted } from '@/lib/labels/format';
import { Facts } from '../ui/Facts';
import { Figure } from '../ui/Figure';
import { leanLabel, sideLabel } from './lean';

interface Props {
  exposure: ExposureFigures;
  currency: string;
}

export function NetFacts({ exposure, currency }: Props) {
  const { bought, sold, netValue, floatingPl, partial } = exposure;
  return (
    <Facts
      facts={[
        { label: t('risk.exposure.bought'), value: sideLabel(bought) },
        { label: t('risk.exposure.sold'), value: sideLabel(sold) },
        { label: t('risk.exposure.netLots'), value: leanLabel(exposure) },
        {
          label: t('risk.exposure.netValue'),
          value: <Figure value={netValue} unit={currency} />,
        },
        {
          label: dotted(
            t('risk.exposure.clientsPl'),
            partial && floatingPl !== null && t('common.partial'),
          ),
          value: <Figure signed value={floatingPl} unit={currency} />,
        },
      ]}
    />
  );
}
