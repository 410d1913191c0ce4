import type { CallInput, CallName, CallResult } from '@/domain/calls';
import type { Page } from '@/domain/calls/define';
import type { ScopeRequest } from '@/domain/schemas/scope';
import { cacheKey } from '@/lib/storage/cacheKey';
import type { Basis } from '@/lib/trust/doubts';
import { useServices } from '../session/useServices';
import { useCachedRead, type ReadOptions } from './useCachedRead';

type PagedCall = {
  [Name in CallName]: CallResult<Name> extends Page<unknown> ? Name : never;
}[CallName];
type RowOf<Name extends PagedCall> = CallResult<Name> extends Page<infer Row> ? Row : never;

/** A result with an `asOf` holds figures. Its caveats are its own fields, or those of its totals. */
function basisOf(input: unknown, result: unknown): Basis | undefined {
  const { totals, ...own } = (result ?? {}) as Basis & { totals?: Basis };
  const { asOf, missing, stale, heldEvents, accountType } = { ...totals, ...own };
  if (!asOf) return undefined;
  const asked = input as ScopeRequest;
  const scope = {
    accountType: accountType ?? asked.accountType ?? 'live',
    officeIds: asked.officeId ? [asked.officeId] : [],
    groupId: asked.groupId,
  };
  return { asOf, missing, stale, heldEvents, ...scope };
}

/** Reads a callable. Of one that pages, it reads the first page. */
export function useCall<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
  options?: ReadOptions,
) {
  const { call } = useServices();
  const { data, error, copyFromMs, refresh, isConfirmed } = useCachedRead(
    { key: cacheKey.call(name, input), fetchPage: () => call(name, input) },
    options,
  );
  const [result] = data ?? [];
  return { data: result, error, copyFromMs, refresh, isConfirmed, basis: basisOf(input, result) };
}

/** Reads a callable that pages by cursor. `data` is the rows so far, of `pages`, whose first is `head`. */
export function usePagedCall<Name extends PagedCall>(
  name: Name,
  input: CallInput<Name>,
  options?: ReadOptions,
) {
  const { call } = useServices();
  const pageOf = (result: unknown) => result as Page<RowOf<Name>>;
  const reading = useCachedRead<CallResult<Name>, string>(
    {
      key: cacheKey.call(name, { ...input, cursor: null }),
      fetchPage: (cursor) => call(name, { ...input, cursor }),
      nextOf: (result) => pageOf(result).next,
    },
    options,
  );
  const pages = reading.data;
  return {
    ...reading,
    data: pages?.flatMap((result) => pageOf(result).rows),
    head: pages?.[0],
    pages,
    basis: basisOf(input, pages?.[0]),
  };
}
