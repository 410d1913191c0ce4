import { test as base } from 'vitest';
import { Refusal } from '@/domain/refusal';
import { openBrokerage } from './brokerage';

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
  brokerage: async ({}, provide) => {
    const brokerage = await openBrokerage();
    await provide(brokerage);
    await brokerage.close();
  },
});

/** The details of the refusal that a call ends in. Any other end fails the test. */
export async function refusalOf(call) {
  const outcome = await call.catch((error) => error);
  if (outcome instanceof Refusal) return outcome.details;
  throw outcome instanceof Error ? outcome : new Error(`Not refused: ${JSON.stringify(outcome)}`);
}

export const reasonOf = async (call) => (await refusalOf(call)).reason;

export const risksOf = async (call) => (await refusalOf(call)).risks;
