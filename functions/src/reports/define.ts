import { z } from 'zod';
import type { ParsedInput } from '@/domain/calls';
import type { ReportTables } from '@/domain/calls/reports';
import { fieldRefusal } from '@/domain/refusal';
import type { RatesUsed } from '@/domain/reports/rates';
import { REPORT_LIMITS, type ReportName } from '@/domain/reports/terms';
import type { CallContext } from '../calls/context';
import { subledgerIdsOf } from '../scope/readScope';
import { derivedId } from '../database/ids';
import type { Reader } from '../database/Reader';
import { readPage } from '../paging/snapshot';
import { readHeading, readSubject, type Subject } from './subject';

type ReadTable<Name extends ReportName, Place> = (
  reader: Reader,
  subject: Subject,
  page: { place: Place | undefined; size: number },
) => Promise<{ table: ReportTables[Name]; used: RatesUsed; next?: Place }>;

/** Gives a report its rights, its heading, and pages that are all read at one instant. */
export function defineReport<Name extends ReportName, Place>(
  report: Name,
  placeSchema: z.ZodType<Place>,
  readTable: ReadTable<Name, Place>,
) {
  const cursorSchema = z.tuple([z.string(), placeSchema]);

  return (context: CallContext, request: ParsedInput<'runReport'>) =>
    readPage(context, request.cursor, cursorSchema, async (reader, { place, cursorAt }) => {
      const subject = await readSubject(reader, context.dealer, request);
      const { scope, account, filters, rates } = subject;
      // A place carries figures, which would be wrong for any other question.
      const places = [account?.id, subledgerIdsOf(scope)];
      const question = derivedId(report, places, scope.range, scope.currency, filters, rates);
      if (place && place[0] !== question) throw fieldRefusal('cursor', 'invalid');

      const size = request.pageSize ?? REPORT_LIMITS.page;
      const [heading, { table, used, next }] = await Promise.all([
        readHeading(reader, subject),
        readTable(reader, subject, { place: place?.[1], size }),
      ]);
      return {
        report,
        ...heading,
        ...table,
        ...used,
        ...(next && { next: cursorAt([question, next]) }),
      };
    });
}
