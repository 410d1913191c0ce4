export const account = {
  edit: 'Edit account',
  newTransaction: 'New transaction',
  noServer:
    'This account is on no trading server, so its postings stay in Offdesk until it is given one.',
  kind: { live: 'Live account', demo: 'Demo account' },
  open_one: '{{count}} open position',
  open_other: '{{count}} open positions',
  none: 'None',
  mismatch: 'The trading system’s figures differ from ours: {{difference}}.',
  waiting: 'Waiting',
  recent: 'Recent transactions',
  statement: 'Statement',
  details: 'Details',
  noPositions: 'No open positions',
  noTransactions: 'No transactions yet',
  position: '{{side}} {{volume}} {{symbol}}',
  prices: '{{open}} → {{current}}',
} as const;
