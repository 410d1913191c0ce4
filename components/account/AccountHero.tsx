import { router } from 'expo-router';
import type { Tone } from '@/constants/palette';
import { keysOf } from '@/domain/lists';
import { isInCall, marginStateOf } from '@/domain/valuation/account';
import type { ValuedAccount } from '@/hooks/live/account';
import { useSentPostings } from '@/hooks/postings/useUnknownOutcomes';
import { t } from '@/i18n';
import { accountFigure, type AccountFigureName } from './accountFigure';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Hero';
import { Row } from '../ui/Stack';
import { Tiles } from '../ui/Tiles';

const TILE_TONES = {
  equity: 'accent',
  credit: 'second',
  floatingPl: 'warning',
  freeFunds: 'up',
  usedMargin: 'muted',
  marginLevelPct: 'muted',
} as const satisfies Partial<Record<AccountFigureName, Tone>>;

export function AccountHero({ valued: { account, accountState } }: { valued: ValuedAccount }) {
  const state = marginStateOf(accountState);
  const isDisabled = account.status === 'disabled';
  const awaitsOutcome = useSentPostings()?.some(({ accountId }) => accountId === account.id);
  return (
    <>
      <Hero
        label={t('terms.figure.balance')}
        figure={accountFigure(accountState, 'balance')}
        tone={isInCall(state) || accountState.balanceMinor < 0 ? 'down' : 'accent'}
        caption={account.clientName}
        badge={
          <Row gap="xs" wrap>
            {state !== 'safe' && (
              <Badge
                label={t(`terms.marginState.${state}`)}
                tone={isInCall(state) ? 'down' : 'warning'}
              />
            )}
            {isDisabled && <Badge label={t('terms.accountStatus.disabled')} tone="down" />}
            <Badge
              label={t(`account.kind.${account.type}`)}
              tone={account.type === 'live' ? 'up' : 'second'}
            />
          </Row>
        }
      >
        <Button
          writes
          needs="post"
          label={t('account.newTransaction')}
          disabled={isDisabled || awaitsOutcome}
          onPress={() => router.push(`/accounts/${account.id}/post`)}
        />
      </Hero>
      <Tiles
        tiles={keysOf(TILE_TONES).map((name) => ({
          label: t(`terms.figure.${name}`),
          tone: TILE_TONES[name],
          figure: accountFigure(accountState, name),
        }))}
      />
    </>
  );
}
