export const STANDARD = { source: 'live-1', name: 'real\\standard' };
export const VIP = { source: 'live-1', name: 'real\\vip' };

export const accountEvent = (login, rest = {}) => ({
  ...{ kind: 'account', login, group: STANDARD.name, name: 'Grace Brewster Hopper' },
  ...rest,
});

export const blocking = (...blocks) => ({ blocks, blockReason: 'Chargeback' });

/** Login 7001 on a server that takes commands, and two groups that are linked to the server's. */
export async function linkedDesk(brokerage) {
  const { feed } = brokerage;
  const ask = async () => (await feed.send({ wantCommands: true, wantPostings: true })).body;
  await ask();
  const desk = await brokerage.desk({
    group: { serverGroups: [STANDARD] },
    account: { source: 'live-1', login: '7001' },
  });
  return {
    ...desk,
    vip: await brokerage.group(desk.office, { name: 'VIP', leverage: 200, serverGroups: [VIP] }),
    ask,
    commands: async () => (await ask()).commands,
    answer: ({ id }, rest = {}) =>
      feed.events({ kind: 'ack', command: id, accepted: true, ...rest }),
    stored: ({ id } = desk.account) => brokerage.read('accounts', id),
  };
}
