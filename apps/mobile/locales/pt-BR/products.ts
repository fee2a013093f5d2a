import type { products as english } from '../en/products';

export const products: typeof english = {
  sortBy: 'Ordenar por',
  sorts: {
    quantity: 'Qtd.',
    revenue: 'Receita',
    marketingCogs: 'CMV',
    margin: 'Margem',
  },
  figures: {
    quantity: 'Quantidade',
    revenue: 'Receita',
    marketingCogs: 'CMV de marketing',
    margin: 'Margem',
  },
  sku: 'SKU {{sku}}',
  noCost: 'sem custo',
  sold: 'Produtos vendidos',
  withoutCost_one: 'Não inclui {{count}} produto sem custo.',
  withoutCost_other: 'Não inclui {{count}} produtos sem custo.',
  empty: 'Nenhum produto vendido neste período',
  emptyText:
    'Os produtos vêm das vendas que trazem seus itens. Tente outras datas, ou um arquivo de vendas com colunas de produto e quantidade.',
  costs: 'Custos do produto',
  unitCost: 'Custo unitário',
  unitCostHint: 'Em branco, o produto fica sem CMV e sem margem.',
  marketingCost: 'Custo de marketing',
  marketingCostHint: 'Por unidade vendida. Opcional.',
  costsApply: 'Os custos valem para todas as empresas e todos os períodos, inclusive os passados.',
};
