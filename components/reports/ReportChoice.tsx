import { RADIUS, SPACE } from '@/constants/layout';
import { tintOf } from '@/constants/palette';
import { REPORTS, type ReportName } from '@/domain/reports/terms';
import { paletteStyles } from '@/hooks/appearance/usePalette';
import { useTileWidth } from '@/hooks/appearance/useIsLargeText';
import { t } from '@/i18n';
import { Icon, type IconName } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS: Record<ReportName, IconName> = {
  'account-statement': 'file-text',
  transactions: 'repeat',
  'office-summary': 'bar-chart-2',
  'open-positions': 'layers',
  balances: 'book-open',
  'closed-trades': 'check-square',
};

interface Props {
  value: ReportName;
  onChange: (report: ReportName) => void;
}

export function ReportChoice({ value, onChange }: Props) {
  const styles = useStyles();
  const flexBasis = useTileWidth();
  return (
    <Column>
      <Row role="radiogroup" aria-label={t('reports.report')} wrap align="stretch">
        {REPORTS.map((report) => {
          const isChosen = report === value;
          return (
            <Touchable
              key={report}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(report)}
              style={[styles.tile, { flexBasis }, isChosen && styles.chosen]}
            >
              <Icon name={ICONS[report]} tone={isChosen ? 'accent' : 'muted'} />
              <Column grow>
                <Text
                  variant="value"
                  tone={isChosen ? 'accent' : 'plain'}
                  numberOfLines={2}
                  adjustsFontSizeToFit
                >
                  {t(`reports.name.${report}`)}
                </Text>
              </Column>
            </Touchable>
          );
        })}
      </Row>
      <Text variant="caption" tone="muted">
        {t(`reports.about.${value}`)}
      </Text>
    </Column>
  );
}

const useStyles = paletteStyles((palette) => ({
  tile: {
    flexGrow: 1,
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: SPACE.row,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderColor: palette.border.faint,
    backgroundColor: palette.panel,
  },
  chosen: tintOf(palette.tone.accent),
}));
