import { sourceIdOf } from '@/domain/records/market';
import { audit } from '../audit';
import type { Handler } from '../calls/context';
import { Commit } from '../database/Commit';

/** Its document stays, with its numbering, so a connector that returns books nothing twice. */
export const retireSource: Handler<'retireSource'> = (context, { source }) =>
  Commit.run(context, async (commit) => {
    const id = sourceIdOf(source);
    if ((await commit.require('sources', id)).retiredAt) return { source };
    commit.patch('sources', id, { retiredAt: commit.now });
    audit(commit, context.dealer, {
      subject: 'source',
      subjectId: id,
      label: source,
      officeId: null,
      action: 'retire',
    });
    return { source };
  });
