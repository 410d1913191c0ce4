export const serverLink = {
  command: {
    title: 'Command',
    'create-account': 'Open the account',
    'update-account': 'Change the account',
    blocked: 'Waiting until {{source}} has opened the account',
    cancelled: 'No longer needed',
    resendBody: 'The trading system will be offered this again, with the account as it is now.',
    section: 'Sent to the trading server',
    trading: 'Trading',
    tradingBlocked: 'Trading blocked',
    tradingAllowed: 'Trading allowed',
    isBlocked: 'Blocked',
    isAllowed: 'Allowed',
    queued: 'Queued',
  },
  serverGroup: 'Server group',
} as const;
