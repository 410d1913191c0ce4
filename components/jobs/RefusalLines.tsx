import type { RefusalDetails } from '@/domain/refusal';
import { t } from '@/i18n';
import { fieldMessage, refusalMessage } from '@/lib/labels/failures';
import { Text } from '../ui/Text';

/** Why one row of many did not go through. */
export function RefusalLines({ refusal }: { refusal: RefusalDetails }) {
  const lines =
    refusal.reason === 'invalid-input'
      ? Object.values(refusal.fields ?? {}).map(fieldMessage)
      : (refusal.risks?.map((risk) => t(`problems.risk.${risk}`)) ?? [refusalMessage(refusal)]);
  return lines.map((line) => (
    <Text key={line} variant="caption" tone="warning">
      {line}
    </Text>
  ));
}
