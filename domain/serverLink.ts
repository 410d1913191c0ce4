import type { Account, ServerLink } from './records/directory';

export const NO_LINK: ServerLink = {
  group: null,
  tradingStopped: false,
  heardSeq: 0,
  commandIds: [],
};

export const linkOf = ({ serverLink }: Pick<Account, 'serverLink'>): ServerLink =>
  serverLink ?? NO_LINK;
