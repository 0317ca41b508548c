import { isEqual } from "es-toolkit";
import type { Query, Transaction } from "firebase-admin/firestore";
import { eachPage } from "./eachPage";
import { transact } from "./firestore";

/**
 * Sets the denormalized `field` on every document that `query` matches. `readSource` returns the value, or
 * undefined if its source is deleted. It runs in each page's transaction, so concurrent runs converge on the
 * latest value. `query` runs outside the transactions, where it takes no range lock.
 */
export function syncField(
  query: Query,
  field: string,
  readSource: (transaction: Transaction) => Promise<unknown>,
): Promise<void> {
  return eachPage(query.select(), (page) =>
    transact(async (transaction) => {
      const value = await readSource(transaction);
      if (value === undefined) return;
      const copies = await transaction.getAll(...page.map(({ ref }) => ref), { fieldMask: [field] });
      for (const copy of copies) {
        if (copy.exists && !isEqual(copy.get(field), value)) transaction.update(copy.ref, field, value);
      }
    }),
  );
}
