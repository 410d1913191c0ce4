import { router } from 'expo-router';
import type { Tone } from '@/constants/palette';
import { keysOf } from '@/domain/lists';
import { isInCall } from '@/domain/valuation/account';
import type { ValuedAccount } from '@/hooks/live/account';
import { useSentPostings } from '@/hooks/postings/useUnknownOutcomes';
import { t } from '@/i18n';
import { accountBadges } from './accountBadges';
import { accountFigure, type AccountFigureName } from './accountFigure';
import { Badges } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Hero } from '../ui/Hero';
import { Tiles } from '../ui/Tiles';

const TILE_TONES = {
  equity: 'accent',
  credit: 'second',
  floatingPl: 'warning',
  freeFunds: 'up',
  usedMargin: 'muted',
  marginLevelPct: 'muted',
} as const satisfies Partial<Record<AccountFigureName, Tone>>;

export function AccountHero({ valued }: { valued: ValuedAccount }) {
  const { account, accountState, marginState } = valued;
  const isDisabled = account.status === 'disabled';
  const awaitsOutcome = useSentPostings()?.some(({ accountId }) => accountId === account.id);
  return (
    <>
      <Hero
        label={t('terms.figure.balance')}
        figure={accountFigure(accountState, 'balance')}
        tone={isInCall(marginState) || accountState.balanceMinor < 0 ? 'down' : 'accent'}
        badge={
          <Badges
            badges={[
              ...accountBadges({ marginState, status: account.status }),
              {
                label: t(`account.kind.${account.type}`),
                tone: account.type === 'live' ? 'up' : 'second',
              },
            ]}
          />
        }
      >
        <Button
          writes
          needs="post"
          label={t('account.newTransaction')}
          disabled={isDisabled || awaitsOutcome}
          onPress={() => router.navigate(`/accounts/${account.id}/post`)}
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
