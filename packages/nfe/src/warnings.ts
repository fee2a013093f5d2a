import { toCentavos, toMoney, type Centavos, type InvoiceWarning, type NfeDocument } from '@ffm/models';

function sumOf(...amounts: (string | null | undefined)[]): Centavos {
  return amounts.reduce((sum, amount) => sum + toCentavos(amount ?? '0'), 0);
}

/** Warns unless `stated` is one of the sums that the rules allow. The first of them is the one reported. */
function compare(
  code: InvoiceWarning['code'],
  stated: Centavos,
  allowed: [Centavos, ...Centavos[]],
  describe: (values: InvoiceWarning['values']) => string,
): InvoiceWarning[] {
  if (allowed.includes(stated) || !Number.isSafeInteger(allowed[0])) return [];
  const values = { stated: toMoney(stated), computed: toMoney(allowed[0]) };
  return [{ code, values, message: describe(values) }];
}

/** Totals that do not add up. They are only warnings, because SEFAZ authorizes such invoices. */
export function warningsOf({ items, totals }: NfeDocument): InvoiceWarning[] {
  let [goods, everyItem] = [0, 0];
  for (const item of items) {
    everyItem += sumOf(item.total);
    if (item.countsInTotal && !item.taxes.issqn) goods += sumOf(item.total);
  }

  const added = sumOf(
    totals.products,
    totals.icmsSt,
    totals.fcpSt,
    totals.singlePhaseIcmsWithholding,
    totals.freight,
    totals.insurance,
    totals.otherCosts,
    totals.importDuty,
    totals.ipi,
    totals.ipiReturned,
    totals.issqn?.services,
  );
  const plain = added - sumOf(totals.discount);
  // The issuer chooses whether ICMS relief is deducted, and the reform's taxes may be charged on top.
  const relieved = plain - sumOf(totals.icmsRelief);
  const reformTaxes = sumOf(totals.ibs, totals.cbs, totals.is);

  return [
    ...compare(
      'items_total_mismatch',
      sumOf(totals.products),
      [goods, everyItem],
      ({ stated, computed }) => `The items add up to ${computed}, but the invoice states ${stated} in products`,
    ),
    ...compare(
      'invoice_total_mismatch',
      sumOf(totals.invoice),
      [plain, relieved, plain + reformTaxes, relieved + reformTaxes],
      ({ stated, computed }) => `Products, costs and taxes add up to ${computed}, but the invoice's total is ${stated}`,
    ),
  ];
}
