/** Named sums from two sides, which must come out equal. */
export class Comparison {
  private sums = new Map();

  private add(side, subject, figures) {
    for (const [figure, value] of Object.entries(figures)) {
      const name = `${subject}: ${figure}`;
      const sum = this.sums.get(name) ?? { stored: 0n, expected: 0n };
      sum[side] += BigInt(value);
      this.sums.set(name, sum);
    }
  }

  stored = (subject, figures) => this.add('stored', subject, figures);

  expected = (subject, figures) => this.add('expected', subject, figures);

  findings = () =>
    [...this.sums]
      .filter(([, { stored, expected }]) => stored !== expected)
      .map(([name, { stored, expected }]) => `${name} is ${stored}, and should be ${expected}`);
}

export const fundsOf = ({ balanceMinor = 0, creditMinor = 0 }) => ({
  balance: BigInt(balanceMinor),
  credit: BigInt(creditMinor),
});
