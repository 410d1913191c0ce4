import type { Query } from 'firebase-admin/firestore';
import { may } from '@/domain/access';
import { QUERY_COMBINATIONS } from '@/domain/limits';
import { chunk } from '@/domain/lists';
import type { Dealer } from '@/domain/records/people';

/** As few queries as cover a dealer's offices, beside a filter that has this many values. */
export function inOffices<Row>(dealer: Dealer, query: Query<Row>, otherValues = 1): Query<Row>[] {
  if (may(dealer, 'see-all-offices')) return [query];
  return chunk(dealer.officeIds, Math.floor(QUERY_COMBINATIONS / otherValues)).map((ids) =>
    query.where('officeId', 'in', ids),
  );
}
