interface Open {
  openCents: number;
}

/** Which money pays which debt, taking both in the order given. */
export function spread<Credit extends Open, Debt extends Open>(
  credits: readonly Credit[],
  debts: readonly Debt[],
): {credit: Credit; debt: Debt; cents: number}[] {
  const shares = [];
  let next = 0;
  let paidCents = 0;
  for (const credit of credits) {
    let leftCents = credit.openCents;
    for (let debt = debts[next]; debt && leftCents > 0; debt = debts[next]) {
      const cents = Math.min(leftCents, debt.openCents - paidCents);
      if (cents > 0) {
        shares.push({credit, debt, cents});
      }
      leftCents -= cents;
      paidCents += cents;
      if (paidCents === debt.openCents) {
        next += 1;
        paidCents = 0;
      }
    }
  }
  return shares;
}
