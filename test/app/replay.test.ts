import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { play } from '@/dev/replay/play';
import { parseRecording, readText } from '@/dev/replay/recording';
import { LIMITS } from '@/domain/limits';
import type { Batch } from '@/domain/schemas/feed';
import { forex } from '../support/symbols';

const RECORDED_MS = Date.parse('2014-05-04T21:00:00Z');
const NOW_MS = Date.parse('2026-03-10T12:00:00Z');

const at = (second) => new Date(RECORDED_MS + second * 1000).toISOString();
const tick = (second) => ({ symbol: 'EURUSD', bid: '1.1', ask: '1.2', time: at(second) });
const deposit = (seq, fields = {}) => ({
  seq,
  time: at(seq),
  kind: 'money',
  account: 100001,
  type: 'deposit',
  amount: '1',
  ...fields,
});
const line = (batch) => JSON.stringify({ source: 'tape', ...batch });
const many = (length, make) => Array.from({ length }, (_, index) => make(index + 1));
const secondsFromNow = ({ time }) => (Date.parse(time) - NOW_MS) / 1000;
const seqsOf = (sent) => sent.flatMap(({ events }) => events.map(({ seq }) => seq));

/** Plays to a feed that only listens, on a clock that moves only when slept on. */
function listen(batches, { nextSeq = 1, ...options }: Record<string, number> = {}) {
  let nowMs = NOW_MS;
  const sent: (Batch & { atSec: number })[] = [];
  const done = play(
    parseRecording(batches.map(line).join('\n')),
    {
      async send(batch) {
        sent.push({ ...(batch as Batch), atSec: (nowMs - NOW_MS) / 1000 });
        return { status: 200, body: { nextSeq, held: [] } };
      },
      readSources: async () => [{ name: 'tape', nextSeq, droppedTicks: 0 }],
      readSourceOf: async (account) => ({ 100001: 'tape', 100002: 'other' })[account] ?? null,
    },
    { ...options, clock: { nowMs: () => nowMs, sleep: async (ms) => (nowMs += ms) } },
  );
  return Object.assign(
    done.then(() => sent),
    { sent },
  );
}

describe('reading a recording', () => {
  function fileOf(content) {
    const folder = mkdtempSync(path.join(tmpdir(), 'recording-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    writeFileSync(path.join(folder, 'tape.jsonl'), content);
    return path.join(folder, 'tape.jsonl');
  }

  test('a byte order mark, CRLF and blank lines change nothing but the line numbers', () => {
    const [first, second] = [line({ quotes: [tick(0)] }), line({ events: [deposit(1)] })];
    const [a, b] = parseRecording(`${first}\n${second}`);
    const file = fileOf(`\ufeff${first}\r\n\r\n \t\r\n${second}\r\n`);
    expect(parseRecording(readText(file))).toEqual([a, { ...b, number: 4 }]);
  });

  test('a file that cannot be read says why', () => {
    const file = fileOf(Buffer.from(`\ufeff${line({})}`, 'utf16le'));
    expect(() => readText(file)).toThrow('is not UTF-8 text');
    expect(() => readText(`${file}.gone`)).toThrow('does not exist');
    expect(() => readText(path.dirname(file))).toThrow('is a folder');
  });

  test.each([
    ['Line 2: not JSON', '{"source": "tape"'],
    ['Line 2: batch:', '[]'],
    ['Line 2: quotes.0.bid:', line({ quotes: [{ ...tick(0), bid: 1.1 }] })],
    ['Line 2: events.0.time:', line({ events: [deposit(1, { time: '2014-05-04 21:00' })] })],
    ['Line 2: a batch holds at most 1000 events', line({ events: many(1001, deposit) })],
  ])('%s', (message, bad) => {
    expect(() => parseRecording(`${line({})}\n${bad}`)).toThrow(message);
  });

  test('an empty recording is refused', () => {
    expect(() => parseRecording('\n\n')).toThrow('empty');
  });
});

describe('at once', () => {
  test('times keep their distances and end now', async () => {
    const sent = await listen([{ quotes: [tick(0), tick(90)] }, { events: [deposit(1)] }]);
    expect(sent).toHaveLength(1);
    expect(
      sent.flatMap(({ quotes, events }) => [...quotes, ...events]).map(secondsFromNow),
    ).toEqual([-90, 0, -89]);
  });

  test("lines merge up to the feed's limits", async () => {
    const ticks = await listen(many(10_001, (second) => ({ quotes: [tick(second)] })));
    expect(ticks.map(({ quotes }) => quotes.length)).toEqual([10_000, 1]);
    const events = await listen(many(1001, (seq) => ({ events: [deposit(seq)] })));
    expect(events.map((batch) => batch.events.length)).toEqual([1000, 1]);

    const comment = '💶'.repeat(500);
    const heavy = await listen(many(1000, (seq) => ({ events: [deposit(seq, { comment })] })));
    expect(seqsOf(heavy)).toEqual(many(1000, (seq) => seq));
    expect(
      heavy.map((batch) => Buffer.byteLength(JSON.stringify(batch)) <= LIMITS.batchBytes),
    ).toEqual([true, true]);
  });

  test('a symbol does not overtake earlier ticks, and sources and types stay apart', async () => {
    const quotes = [tick(0)];
    const batches = [
      { quotes },
      { symbols: [forex('EURUSD')] },
      { demo: true, quotes },
      { source: 'other', demo: true, quotes },
    ];
    expect(await listen(batches)).toHaveLength(4);
  });

  test('--account takes the place of numbers and logins', async () => {
    const events = [deposit(1), deposit(2, { account: undefined, login: '77' })];
    const rebooked = { account: 100042, login: null };
    expect(await listen([{ events }], { account: 100042 })).toMatchObject([
      { events: [rebooked, rebooked] },
    ]);
  });
});

describe('event numbers', () => {
  const linesOf = (...lists) => lists.map((seqs) => ({ events: seqs.map((seq) => deposit(seq)) }));

  test('what the recorded connector resent is played once', async () => {
    expect(seqsOf(await listen(linesOf([2, 1], [2], [4], [3, 4])))).toEqual([1, 2, 3, 4]);
  });

  test('an interrupted replay carries on where the feed stands', async () => {
    expect(seqsOf(await listen(linesOf([1, 2, 3], [4]), { nextSeq: 3 }))).toEqual([3, 4]);
  });

  test.each([
    ['skips event 3 of "tape"', linesOf([1, 2], [4])],
    [
      'Line 2: event number 1 is used again',
      [...linesOf([1, 2]), { events: [deposit(1, { time: at(60) })] }],
    ],
  ])('nothing is sent where: %s', async (message, batches) => {
    const replay = listen(batches, { speed: 1 });
    await expect(replay).rejects.toThrow(message);
    expect(replay.sent).toEqual([]);
  });
});

test('--speed sends each batch when it is due, stamped with that moment', async () => {
  const sent = await listen(
    [0, 60, 63, 66, 180].map((second) => ({ quotes: [tick(second)] })),
    { speed: 60 },
  );
  expect(sent.map(({ atSec, quotes }) => [atSec, quotes.map(secondsFromNow)])).toEqual([
    [0, [0]],
    [1, [1]],
    [1.25, [1.05, 1.1]],
    [3, [3]],
  ]);
});

test("a recording aimed wholly at another server's account is refused", async () => {
  const replay = listen([{ events: [deposit(1)] }], { account: 100002 });
  await expect(replay).rejects.toThrow('Account 100002 takes events only from "other"');
  expect(replay.sent).toEqual([]);
});
