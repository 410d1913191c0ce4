import { useLog } from '@/hooks/live/log';
import { t } from '@/i18n';
import { ListBody } from '../common/ListBody';
import { TabScreen } from '../common/Screen';
import { LogChips } from './LogChips';
import { LogRow } from './LogRow';

export function LogView() {
  return (
    <TabScreen title={t('common.tabs.log')} subtitle={t('log.subtitle')} toolbar={<LogChips />}>
      <ListBody
        reading={useLog()}
        keyOf={({ id }) => id}
        renderRow={(entry) => <LogRow entry={entry} />}
        empty={{ icon: 'activity', title: t('log.empty'), body: t('log.emptyHint') }}
      />
    </TabScreen>
  );
}
