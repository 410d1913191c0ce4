import { z } from 'zod';
import type { ImportKind } from '@/domain/records/imports';
import * as field from '@/domain/schemas/fields';
import type { TimeLabels } from '../labels/times';

const DAY_AND_TIME = /^(\d{4}-\d\d-\d\d)(?:[ T,]+(\d\d?)[:.](\d\d)(:\d\d)?)?$/;

/** On the brokerage's clock. A day alone means its end, and nothing means now. */
const typedInstant = ({ instantAt }: TimeLabels) =>
  z
    .string()
    .trim()
    .transform((typed) => {
      const [, day, hour, minute, second = ':00'] = DAY_AND_TIME.exec(typed) ?? [];
      const time = hour ? `${hour.padStart(2, '0')}:${minute}${second}` : '23:59:59.999';
      return typed === '' ? null : `${day}T${time}`;
    })
    .pipe(z.iso.datetime({ local: true }).transform(instantAt).nullable());

export const importFormSchema = (kind: ImportKind, times: TimeLabels) =>
  z.object({
    officeId: field.id,
    source: kind === 'accounts' ? field.sourceName : z.string().transform(() => null),
    asAt: typedInstant(times),
    pasted: z.string(),
    /** A dry run holds the dealer's corrections, so leaving it asks first. */
    dryRunId: z.string(),
  });

export const base64Of = (text: string): string =>
  btoa(Array.from(new TextEncoder().encode(text), (byte) => String.fromCharCode(byte)).join(''));
