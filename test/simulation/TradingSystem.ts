import { effectOf, opposite, POSTING_TYPES, scaled, unscaled } from './fixedPoint';

const DAY_MS = 86_400_000;
const CONTRACT_SIZES = { EURUSD: 100_000n, GBPUSD: 100_000n, XAUUSD: 100n };

/** A trading server with books of its own. All of it outlives a restart of its connector. */
export class TradingSystem {
  journal = [];
  /** By account number. */
  funds = new Map();
  /** By ticket, with lots in hundredths and the price in hundred-thousandths. */
  positions = new Map();
  /** The money that it has moved by itself, as the other side's journal should show it. */
  booked = [];
  private correctable = [];
  private applied = new Set();
  private rejected = new Set();

  constructor(
    private dice,
    /** Its `decimals`, and whether it `nets` an account's trades in a symbol into one position. */
    private setting,
    private nowMs,
  ) {}

  fundsOf(account) {
    return this.funds.get(account) ?? { balance: 0n, credit: 0n };
  }

  book(account, change) {
    const { balance, credit } = this.fundsOf(account);
    this.funds.set(account, { balance: balance + change.balance, credit: credit + change.credit });
  }

  private text = (minor) => unscaled(minor, this.setting.decimals);

  private anyPrice = () => this.dice.between(109_000, 111_000);

  private emit(event) {
    const lateMs = !event.of && this.dice.oneIn(4) ? this.dice.below(45 * DAY_MS) : 0;
    const time = new Date(this.nowMs() - lateMs).toISOString();
    this.journal.push({ seq: this.journal.length + 1, time, ...event });
    return time;
  }

  private emitMoney(account, kind, change, event) {
    this.book(account, change);
    this.booked.push({ account, kind, change, time: this.emit(event) });
    if (!event.of)
      this.correctable.push({ account, kind, change, type: event.type, of: this.journal.length });
  }

  open({ number: account, login }, symbol) {
    const { dice } = this;
    const side = dice.pick(['buy', 'sell']);
    const [ticket, held] =
      [...this.positions].find(([, one]) => one.account === account && one.symbol === symbol) ?? [];
    if (this.setting.nets && held)
      return held.side === side && held.lots < 100
        ? this.double(ticket)
        : this.close({ inPart: true, ticket });

    const position = `T${this.journal.length}`;
    const [lots, price] = [dice.between(1, 60), this.anyPrice()];
    this.positions.set(position, { account, symbol, side, lots, price, swapPerLot: 0 });
    const owner = login && dice.oneIn(2) ? { login } : { account };
    const deal = { symbol, side, volume: unscaled(lots, 2), price: unscaled(price, 5) };
    this.emit({ kind: 'open', position, ...owner, ...deal });
    if (!dice.oneIn(5)) return;
    const commission = { kind: 'charge', category: 'commission', amount: this.text(-7 * lots) };
    this.emitMoney(account, 'charge', effectOf('adjustment', -7 * lots), {
      ...commission,
      account,
      position,
    });
  }

  /** As many lots again, at a price that keeps the mean exact. */
  private double(position) {
    const held = this.positions.get(position);
    const shift = this.dice.between(-200, 200);
    const price = unscaled(held.price + 2 * shift, 5);
    this.emit({ kind: 'increase', position, volume: unscaled(held.lots, 2), price });
    Object.assign(held, { lots: 2 * held.lots, price: held.price + shift });
    this.accrueSwap(position);
  }

  accrueSwap(position = this.dice.pick([...this.positions.keys()])) {
    const held = this.positions.get(position);
    if (!held) return;
    held.swapPerLot += this.dice.between(-9, 3);
    this.emit({ kind: 'accrual', position, amount: this.text(held.lots * held.swapPerLot) });
  }

  close({ inPart, ticket: position = this.dice.pick([...this.positions.keys()]) }) {
    const { dice } = this;
    const held = this.positions.get(position);
    if (!held) return;
    const lots = inPart ? dice.between(1, held.lots) : held.lots;
    const change = effectOf('adjustment', dice.between(-20_000, 20_000));
    this.emitMoney(held.account, 'position_close', change, {
      kind: 'close',
      position,
      price: unscaled(this.anyPrice(), 5),
      settledPl: this.text(change.balance),
      swap: this.text(lots * held.swapPerLot),
      volume: inPart ? unscaled(lots, 2) : null,
    });
    if (dice.oneIn(20)) return this.cancel(this.correctable.pop());
    held.lots -= lots;
    if (held.lots === 0) this.positions.delete(position);
  }

  moveMoney({ number: account }) {
    const type = this.dice.pick(POSTING_TYPES);
    const amount = this.dice.between(1, 50_000) * (type === 'adjustment' ? -1 : 1);
    const event = { kind: 'money', account, type, amount: this.text(amount) };
    this.emitMoney(account, 'money', effectOf(type, amount), event);
  }

  private cancel({ account, kind, change, of }) {
    this.emitMoney(account, kind, opposite(change), { kind: 'cancel', of });
  }

  /** Amends or cancels a close, a charge or a money event, however long ago it was. */
  correct() {
    const { dice, correctable } = this;
    const [original] = correctable.splice(dice.below(correctable.length), 1);
    if (!original) return;
    const { account, kind, change, of, type = 'adjustment' } = original;
    if (kind !== 'position_close' && dice.oneIn(2)) return this.cancel(original);
    const amount = dice.between(50_001, 60_000);
    const { balance, credit } = effectOf(type, amount);
    const difference = { balance: balance - change.balance, credit: credit - change.credit };
    const field = kind === 'position_close' ? 'settledPl' : 'amount';
    this.emitMoney(account, kind, difference, { kind: 'amend', of, [field]: this.text(amount) });
  }

  private positionsOf(account) {
    return [...this.positions].filter(([, held]) => held.account === account);
  }

  reportBalance({ number: account }) {
    const { balance, credit } = this.fundsOf(account);
    const positions = this.positionsOf(account).map(([position, { lots }]) => ({
      position,
      volume: unscaled(lots, 2),
    }));
    this.emit({
      kind: 'balance',
      account,
      balance: this.text(balance),
      credit: this.text(credit),
      positions,
    });
  }

  /** With every symbol at one price in USD. `rate` turns that into the account's currency. */
  equityOf(account, price, rate) {
    const { balance, credit } = this.fundsOf(account);
    const unit = 10n ** BigInt(10 - this.setting.decimals);
    let equity = (balance + credit) * unit;
    for (const [, held] of this.positionsOf(account)) {
      const gain = (scaled(price, 5) - BigInt(held.price)) * (held.side === 'buy' ? 1n : -1n);
      equity += gain * BigInt(held.lots) * (CONTRACT_SIZES[held.symbol] ?? 1n) * scaled(rate, 3);
      equity += BigInt(held.lots * held.swapPerLot) * unit;
    }
    return this.text((equity + (equity < 0 ? -unit : unit) / 2n) / unit);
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
        scaled(text, this.setting.decimals),
      );
      this.applyOnce(id, account, { balance, credit });
    }
    // A rejection ends the offers, so nothing would ask again for the answer that corrects it.
    if (forgets && !this.rejected.has(id)) return;
    if (!accepted) this.rejected.add(id);
    this.emit({ kind: 'ack', posting: id, accepted, reason: accepted ? null : 'Busy' });
  }
}
