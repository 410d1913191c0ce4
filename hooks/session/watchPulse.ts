import type { Source } from '@/domain/records/market';
import { Refusal } from '@/domain/refusal';
import type { Services } from '@/services';
import { useCacheStore } from '@/stores/cache';
import { createTroubleReporter, useConnectionStore } from '@/stores/connection';

const ASK_EVERY_MS = 10_000;
const ANSWER_WITHIN_MS = 10_000;
/** The SDK fails a read by itself while it knows that it is offline, so this sends nothing. */
const RETRY_MS = 1000;
const RECONNECT_EVERY_MS = 30_000;

type Timer = ReturnType<typeof setTimeout> | undefined;

function keepAsking({ database }: Services, report: ReturnType<typeof createTroubleReporter>) {
  let isStopped = false;
  let nextQuestion: Timer;
  let deadline: Timer;

  function giveUp() {
    report('stalled');
    void database.reconnect();
    deadline = setTimeout(giveUp, RECONNECT_EVERY_MS);
  }

  async function ask() {
    deadline ??= setTimeout(giveUp, ANSWER_WITHIN_MS);
    const heardAtMs = Date.now();
    // A refusal, as of someone who is signed out, is an answer too.
    const sources: Source[] | null | undefined = await database
      .fetch({ from: 'sources', orderBy: [['heartbeatAt', 'asc']] })
      .catch((error) => (error instanceof Refusal ? null : undefined));
    if (isStopped) return;
    nextQuestion = setTimeout(ask, sources === undefined ? RETRY_MS : ASK_EVERY_MS);
    if (sources === undefined) return;
    clearTimeout(deadline);
    deadline = undefined;
    report(null);
    useConnectionStore.setState({ hasNetwork: true, heardAtMs, sources });
  }

  void ask();
  return () => {
    isStopped = true;
    clearTimeout(nextQuestion);
    clearTimeout(deadline);
  };
}

/**
 * Lets a real request decide whether there is a connection: a listener is as quiet on a dead one as
 * on a quiet day, and the phone's own word can be wrong either way. It asks for the trading servers'
 * heartbeats, in an order that no listener shares, since the SDK would answer that from memory.
 */
export function watchPulse(services: Services): (() => void)[] {
  const report = createTroubleReporter();
  let stop = () => {};
  let followed = '';

  function follow() {
    const { ownerId } = useCacheStore.getState();
    const { hasNetwork, inForeground } = useConnectionStore.getState();
    const situation = [ownerId, hasNetwork, inForeground].join();
    if (situation === followed) return;
    followed = situation;
    stop();
    const isWanted = ownerId !== null || !hasNetwork;
    if (isWanted && inForeground) stop = keepAsking(services, report);
    if (!isWanted) report(null);
    useConnectionStore.setState({ sources: null });
  }

  follow();
  return [
    useCacheStore.subscribe(follow),
    useConnectionStore.subscribe(follow),
    () => {
      stop();
      report(null);
    },
  ];
}
