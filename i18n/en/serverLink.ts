export const serverLink = {
  command: {
    title: 'Command',
    'create-account': 'New account',
    'update-account': 'Account change',
    blocked: 'Waiting until {{source}} has opened the account',
    cancelled: 'No longer needed',
    resendBody: 'The trading system will be offered this again, with the account as it is now.',
    section: 'Changed on the trading server',
    trading: 'Trading',
    tradingBlocked: 'Trading blocked',
    tradingAllowed: 'Trading allowed',
    isBlocked: 'Blocked',
    isAllowed: 'Allowed',
    queued: 'Queued',
  },
  serverGroup: 'Server group',
  blocks: {
    label: 'Block',
    hint: 'Only an administrator can lift a block.',
    name: { trading: 'Trading', withdrawals: 'Withdrawals' },
    detail: {
      trading: 'It stops once the trading server confirms.',
      withdrawals: 'Transfers out too. Deposits still come in.',
    },
    because: 'Reason: {{reason}}',
    all: 'Block all accounts',
    confirm_one: 'Block {{count}} account',
    confirm_other: 'Block {{count, number}} accounts',
    allBlocked_one: '{{count}} account blocked',
    allBlocked_other: '{{count, number}} accounts blocked',
  },
  trading: {
    stopped: 'Trading has stopped on {{source}}.',
    stillStopped: 'Trading is allowed here, but {{source}} has not said that it has resumed.',
    unconfirmed: 'Trading is blocked here, and may go on until {{source}} confirms it.',
    untold: 'Trading is blocked here only: {{source}} takes no commands. Block it there too.',
    noServer: 'Trading is blocked here only: the account is on no trading server.',
  },
  form: {
    willNotStop:
      'Trading will not stop: {{source}} takes no commands from Offdesk. Block it there too.',
    willNotHear: '{{source}} takes no commands from Offdesk. Make this change there too.',
    willOpen:
      '{{source}} will be asked to open this account. If it is already there, enter its login.',
    unlinked:
      '{{group}} is linked to no group on {{source}}, so the server will not be told which one to use.',
  },
  groups: {
    title: 'Server groups',
    hint: 'What trading servers call this group. Their accounts in it come in by themselves.',
    name: 'Its name there',
    connected: 'Connected: {{names}}',
    add: 'Link a server group',
    unlink: 'Unlink',
  },
  unknown: {
    title: 'Unknown groups',
    waiting_one: '{{count}} account event waits for it',
    waiting_other: '{{count, number}} account events wait for it',
    link: 'Link',
    booking: 'Booking',
    pickHint: 'Pick one in the currency that it has on the server.',
    effect:
      'Its accounts will open in {{office}}, and their balances will be read as {{currency}}. Neither can be changed afterwards.',
    linked: 'Group linked',
    linkedDetail: 'Its held events now book by themselves.',
  },
} as const;
