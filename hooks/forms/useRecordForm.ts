import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import type { Collections } from '@/domain/records/collections';
import type { RecordName } from '@/lib/lists/directory';
import { isRefused } from '@/lib/labels/failures';
import { safeVersion, type RecordForm, type SaveInput, type Start } from '@/lib/forms/recordForm';
import { withinOffices, type Selection } from '@/lib/lists/selection';
import { useCreatedStore } from '@/stores/created';
import { useDealer } from '../session/useDealer';
import { useServices } from '../session/useServices';
import { useDeskForm } from './useDeskForm';

interface Options<Name extends RecordName, Values, Input extends SaveInput, Result> {
  from: Name;
  kind: RecordForm<Collections[Name], Values, Input>;
  /** The record as it is now. Without one, the form creates. */
  record: Collections[Name] | undefined;
  /** What a new record's form opens with. */
  start?: Partial<Collections[Name]>;
  send: (input: NoInfer<Input>) => Promise<Result>;
  onSaved: (result: Result, input: NoInfer<Input>) => unknown;
}

/** Creates or edits one record. It ends on its detail view, or on the form that asked for it. */
export function useRecordForm<
  Name extends RecordName,
  Values extends FieldValues,
  Input extends SaveInput,
  Result,
>({ from, kind, record, start, send, onSaved }: Options<Name, Values, Input, Result>) {
  const { database, device } = useServices();
  const dealer = useDealer();
  const { forPicker } = useLocalSearchParams<{ forPicker?: string }>();
  // One id for every attempt, so that trying again cannot create a second record.
  const [initial] = useState(() =>
    kind.valuesOf((record ?? { ...start, id: device.newId() }) as Start<Collections[Name]>),
  );
  const form = useDeskForm({ schema: kind.schema, initial });
  const values = useWatch({ control: form.control }) as Values;
  const [conflicting, setConflicting] = useState<Collections[Name]>();
  const newest = (record?.updatedAt ?? '') < (conflicting?.updatedAt ?? '') ? conflicting : record;

  async function settleConflict(input: Input, refusal: unknown) {
    const own = { from, where: { id: input.id } } as Selection<Name>;
    const [stored] = await database.fetch(withinOffices(own, dealer));
    setConflicting(stored);
    const updatedAt = stored && safeVersion(kind, input, stored);
    return updatedAt ? send({ ...input, updatedAt }) : Promise.reject(refusal);
  }

  async function save(input: Input) {
    const result = await send(input).catch((error: unknown) =>
      isRefused(error, 'changed-by-someone-else')
        ? settleConflict(input, error)
        : Promise.reject(error),
    );
    await onSaved(result, input);
    if (forPicker) useCreatedStore.setState({ request: forPicker, id: input.id });
    const list: RecordName = from;
    const showRecord = () => router[record ? 'dismissTo' : 'replace'](`/${list}/${input.id}`);
    form.leave(forPicker && router.canGoBack() ? router.back : showRecord);
  }

  return {
    ...form,
    values,
    /** Hand it to `submit`. */
    save,
    reload: newest && (() => form.reload(kind.valuesOf(newest))),
    /** A field that locked after it was changed stays open, so that it can be put back. */
    lockedBecause<Field extends keyof Values>(
      locked: readonly Field[] | undefined,
      name: NoInfer<Field>,
      reason: string,
    ) {
      const isLocked = record && locked?.includes(name);
      return isLocked && values[name] === kind.valuesOf(record)[name] ? reason : undefined;
    },
  };
}
