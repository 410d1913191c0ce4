import { effectOf, POSTING_TYPES, scaled, unscaled } from './fixedPoint';

const DAY_MS = 86_400_000;

/** A trading server with books of its own. All of it outlives a restart of its connector. */
export class TradingSystem {
  journal = [];
  /** By account number. */
  funds = new Map();
  /** By ticket, with lots in hundredths. */
  positions = new Map();
  /** Its own money events and closes, as the other side's history should show them. */
  booked = [];
  private applied = new Set();

  constructor(
    private dice,
    private decimals,
    private nowMs,
  ) {}

  fundsOf(account) {
    return this.funds.get(account) ?? { balance: 0n, credit: 0n };
  }

  book(account, change) {
    const { balance, credit } = this.fundsOf(account);
    this.funds.set(account, { balance: balance + change.balance, credit: credit + change.credit });
  }

  private emit(event) {
    const lateMs = this.dice.oneIn(4) ? this.dice.below(45 * DAY_MS) : 0;
    const time = new Date(this.nowMs() - lateMs).toISOString();
    this.journal.push({ seq: this.journal.length + 1, time, ...event });
    return time;
  }

  private anyPrice() {
    return unscaled(this.dice.between(109_000, 111_000), 5);
  }

  open({ number: account, login }, symbol) {
    const { dice } = this;
    const position = `T${this.journal.length}`;
    const deal = { symbol, side: dice.pick(['buy', 'sell']), price: this.anyPrice() };
    const lots = dice.between(1, 60);
    this.positions.set(position, { account, lots, ...deal });
    const owner = login && dice.oneIn(2) ? { login } : { account };
    this.emit({ kind: 'open', position, ...owner, ...deal, volume: unscaled(lots, 2) });
  }

  close({ inPart }) {
    const { dice } = this;
    if (this.positions.size === 0) return;
    const [position, held] = dice.pick([...this.positions]);
    const lots = inPart ? dice.between(1, held.lots) : held.lots;
    const amount = BigInt(dice.between(-20_000, 20_000));
    held.lots -= lots;
    if (held.lots === 0) this.positions.delete(position);
    this.book(held.account, { balance: amount, credit: 0n });
    const time = this.emit({
      kind: 'close',
      position,
      price: this.anyPrice(),
      settledPl: unscaled(amount, this.decimals),
      volume: inPart ? unscaled(lots, 2) : null,
    });
    this.booked.push({ account: held.account, what: `${lots} of ${position}`, amount, time });
  }

  moveMoney({ number: account }) {
    const type = this.dice.pick(POSTING_TYPES);
    const amount = BigInt(this.dice.between(1, 50_000) * (type === 'adjustment' ? -1 : 1));
    this.book(account, effectOf(type, amount));
    const time = this.emit({
      kind: 'money',
      account,
      type,
      amount: unscaled(amount, this.decimals),
    });
    this.booked.push({ account, what: type, amount, time });
  }

  reportBalance({ number: account }) {
    const { balance, credit } = this.fundsOf(account);
    const text = (minor) => unscaled(minor, this.decimals);
    this.emit({ kind: 'balance', account, balance: text(balance), credit: text(credit) });
  }

  applyOnce(id, account, change) {
    if (!this.applied.has(id)) this.book(account, change);
    this.applied.add(id);
  }

  /** `forgets` is a connector that dies between booking a posting and answering for it. */
  take({ id, account, balanceChange, creditChange }, { rejects, forgets }) {
    const accepted = !rejects || this.applied.has(id);
    if (accepted) {
      const [balance, credit] = [balanceChange, creditChange].map((text) =>
        scaled(text, this.decimals),
      );
      this.applyOnce(id, account, { balance, credit });
    }
    if (!forgets)
      this.emit({ kind: 'ack', posting: id, accepted, reason: accepted ? null : 'Busy' });
  }
}
