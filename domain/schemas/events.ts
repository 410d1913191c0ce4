import { z } from 'zod';
import { LIMITS } from '../limits';
import { anyInstant, optional, problem } from './fields';

// Only the shape is checked here, since a failure refuses the whole batch. A value that is out of
// range holds its own event: see `rangeProblemOf`. The bounds here let any held event be stored.

/** Half of a surrogate pair cannot be stored as UTF-8. */
const cutTo = (characters: number) => (text: string) =>
  [...text.slice(0, 2 * characters)]
    .slice(0, characters)
    .join('')
    .replace(/[\ud800-\udfff]/gu, '\ufffd');

const word = z.string().trim().overwrite(cutTo(256));

const comment = z
  .string()
  .trim()
  .overwrite(cutTo(LIMITS.commentLength))
  .nullish()
  .transform((text) => text ?? '');

const figure = z
  .string(problem('not-a-number'))
  .regex(/^-?\d{1,400}(\.\d{1,400})?$/, problem('not-a-number'));

const event = z.object({
  seq: z.int().min(1),
  time: anyInstant,
  checkpoint: optional(z.string().overwrite(cutTo(256))),
});

const positionEvent = event.extend({ position: word });

const accountEvent = event
  .extend({ account: optional(z.int()), login: optional(word) })
  .refine(({ account, login }) => (account === null) !== (login === null), {
    path: ['account'],
    error: 'send either account or login',
  });

const itemised = { swap: optional(figure), commission: optional(figure) };

export const eventSchema = z.discriminatedUnion('kind', [
  accountEvent.safeExtend({
    kind: z.literal('open'),
    position: word,
    symbol: word,
    side: word,
    volume: figure,
    price: figure,
  }),
  positionEvent.extend({ kind: z.literal('increase'), volume: figure, price: figure }),
  positionEvent.extend({ kind: z.literal('accrual'), amount: figure }),
  positionEvent.extend({
    kind: z.literal('close'),
    price: figure,
    settledPl: figure,
    volume: optional(figure),
    ...itemised,
    reason: optional(word),
  }),
  accountEvent.safeExtend({ kind: z.literal('money'), type: word, amount: figure, comment }),
  accountEvent.safeExtend({
    kind: z.literal('charge'),
    category: word,
    amount: figure,
    position: optional(word),
    comment,
  }),
  event.extend({
    kind: z.literal('amend'),
    of: z.int(),
    price: optional(figure),
    settledPl: optional(figure),
    ...itemised,
    amount: optional(figure),
  }),
  event.extend({ kind: z.literal('cancel'), of: z.int() }),
  event.extend({
    kind: z.literal('account'),
    login: word,
    group: word,
    name: word,
    email: optional(word),
    phone: optional(word),
    country: optional(word),
    idNumber: optional(word),
    leverage: optional(z.number()),
    tradingBlocked: optional(z.boolean()),
    opening: optional(z.object({ balance: figure, credit: optional(figure) })),
  }),
  event
    .extend({
      kind: z.literal('ack'),
      posting: optional(word),
      command: optional(word),
      accepted: z.boolean(),
      reason: comment,
      login: optional(word),
    })
    .refine(({ posting, command }) => (posting === null) !== (command === null), {
      path: ['posting'],
      error: 'send either posting or command',
    }),
  accountEvent.safeExtend({
    kind: z.literal('balance'),
    balance: figure,
    credit: figure,
    margin: optional(figure),
    positions: optional(z.array(z.object({ position: word, volume: figure }))),
  }),
]);
export type FeedEvent = z.output<typeof eventSchema>;
export type FeedEventOf<Kind extends FeedEvent['kind']> = Extract<FeedEvent, { kind: Kind }>;
