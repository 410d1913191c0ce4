import { z } from 'zod';
import { fieldRefusal } from '@/domain/refusal';
import type { Handler } from '../calls/context';
import { Reader } from '../database/Reader';
import { decodeCursor, encodeCursor } from '../paging/cursor';
import type { Finding } from './compare';
import { areaIdOf } from './Recomputation';
import { NOT_BEGUN, progressSchema, readAreas, startNewPass, takeStep } from './step';

const STEPS_PER_CALL = 8;
const LISTED_PER_DOCUMENT = 20;

/** It holds no instant, so a check can go on at any time. */
const placeSchema = z.object({ areaId: z.string(), progress: progressSchema });

export const verifyBooks: Handler<'verifyBooks'> = async (context, { cursor, fromStart }) => {
  const place = cursor === null ? null : decodeCursor(cursor, placeSchema);
  if (fromStart && !place) await startNewPass(context);
  const reader = new Reader(context);
  const areas = await readAreas(reader);
  let done = place ? areas.findIndex((area) => areaIdOf(area) === place.areaId) : 0;
  if (done < 0) throw fieldRefusal('cursor', 'invalid');
  let progress = place?.progress ?? NOT_BEGUN;

  const findings: Finding[] = [];
  let area = areas[done];
  for (let steps = 0; area && steps < STEPS_PER_CALL; steps += 1, area = areas[done]) {
    const step = await takeStep(context, area, progress);
    findings.push(...step.findings);
    progress = step.next ?? NOT_BEGUN;
    if (!step.next) done += 1;
  }

  const rows = findings.flatMap(({ differences }) => differences.slice(0, LISTED_PER_DOCUMENT));
  return {
    asOf: reader.now,
    done,
    total: areas.length,
    rows,
    unlisted: findings.flatMap(({ differences }) => differences).length - rows.length,
    ...(area && { next: encodeCursor({ areaId: areaIdOf(area), progress }) }),
  };
};
