export const products = {
  sortBy: 'Sort by',
  sorts: {
    quantity: 'Quantity',
    revenue: 'Revenue',
    marketingCogs: 'COGS',
    margin: 'Margin',
  },
  figures: {
    quantity: 'Quantity',
    revenue: 'Revenue',
    marketingCogs: 'Marketing COGS',
    margin: 'Margin',
  },
  sku: 'SKU {{sku}}',
  noCost: 'no cost',
  sold: 'Products sold',
  withoutCost_one: 'Leaves out {{count}} product with no cost.',
  withoutCost_other: 'Leaves out {{count}} products with no cost.',
  empty: 'No products sold in this period',
  emptyText:
    'Products come from sales that list their items. Try other dates, or a sales file with product and quantity columns.',
  costs: 'Product costs',
  unitCost: 'Unit cost',
  unitCostHint: 'Left empty, the product has no COGS or margin.',
  marketingCost: 'Marketing cost',
  marketingCostHint: 'For each unit sold. Optional.',
  costsApply: 'Costs apply to every company and every period, past ones included.',
};
