import type { AccountSign, LedgerAccountInput, LedgerGroup, Locale } from '@ffm/models';

type Names = [portuguese: string, english: string];

interface Category {
  level1: LedgerGroup;
  names: Names;
  accounts: [code: string, ...names: Names, unusualSign?: AccountSign][];
}

// The codes are plain whole numbers, which a spreadsheet cannot turn into decimals or dates.
const categories: Category[] = [
  {
    level1: 'revenue',
    names: ['Vendas', 'Sales'],
    accounts: [
      ['1101', 'Vendas no balcão', 'Counter sales'],
      ['1102', 'Vendas no drive-thru', 'Drive-thru sales'],
      ['1103', 'Vendas por delivery próprio', 'Own delivery sales'],
      ['1104', 'Vendas por marketplaces', 'Marketplace sales'],
    ],
  },
  {
    level1: 'revenue',
    names: ['Outras receitas', 'Other revenue'],
    accounts: [
      ['1201', 'Serviços e taxas de entrega', 'Services and delivery charges'],
      ['1202', 'Outras receitas operacionais', 'Other operating revenue'],
    ],
  },
  {
    level1: 'deductions',
    names: ['Impostos sobre vendas', 'Sales taxes'],
    accounts: [
      ['2101', 'Simples Nacional', 'Simples Nacional'],
      ['2102', 'ICMS', 'ICMS'],
      ['2103', 'ISS', 'ISS'],
      ['2104', 'PIS/COFINS', 'PIS/COFINS'],
      ['2105', 'CBS', 'CBS'],
      ['2106', 'IBS', 'IBS'],
    ],
  },
  {
    level1: 'deductions',
    names: ['Devoluções e descontos', 'Returns and discounts'],
    accounts: [
      ['2201', 'Devoluções e cancelamentos', 'Returns and cancellations'],
      ['2202', 'Descontos concedidos', 'Discounts given'],
    ],
  },
  {
    level1: 'costs',
    names: ['Mercadorias e embalagens', 'Goods and packaging'],
    accounts: [
      ['3101', 'Mercadorias e insumos', 'Goods and ingredients'],
      ['3102', 'Embalagens', 'Packaging'],
      ['3103', 'Fretes sobre compras', 'Freight on purchases'],
      ['3104', 'Perdas e quebras', 'Waste and breakage'],
    ],
  },
  {
    level1: 'expenses',
    names: ['Franquia', 'Franchise'],
    accounts: [
      ['4101', 'Royalties', 'Royalties'],
      ['4102', 'Fundo de marketing', 'Marketing fund'],
    ],
  },
  {
    level1: 'expenses',
    names: ['Despesas com vendas', 'Selling expenses'],
    accounts: [
      ['4201', 'Taxas de cartão e Pix', 'Card and Pix fees'],
      ['4202', 'Comissões de marketplaces', 'Marketplace fees'],
      ['4203', 'Entregadores', 'Couriers'],
      ['4204', 'Marketing local', 'Local marketing'],
    ],
  },
  {
    level1: 'expenses',
    names: ['Pessoal', 'Staff'],
    accounts: [
      ['4301', 'Salários', 'Wages'],
      ['4302', 'Encargos (INSS e FGTS)', 'Payroll charges (INSS and FGTS)'],
      ['4303', 'Férias, 13º e rescisões', 'Holidays, 13th salary and severance'],
      ['4304', 'Benefícios', 'Benefits'],
      ['4305', 'Pró-labore', "Partners' pay"],
    ],
  },
  {
    level1: 'expenses',
    names: ['Ocupação', 'Occupancy'],
    accounts: [
      ['4401', 'Aluguel', 'Rent'],
      ['4402', 'Condomínio e IPTU', 'Service charge and property tax'],
      ['4403', 'Energia, água e gás', 'Power, water and gas'],
      ['4404', 'Manutenção e limpeza', 'Maintenance and cleaning'],
    ],
  },
  {
    level1: 'expenses',
    names: ['Administração', 'Administration'],
    accounts: [
      ['4501', 'Contabilidade e jurídico', 'Accounting and legal'],
      ['4502', 'Sistemas e telefonia', 'Software and telephone'],
      ['4503', 'Seguros e licenças', 'Insurance and licences'],
      ['4504', 'Depreciação e amortização', 'Depreciation and amortisation'],
      ['4505', 'Outras despesas', 'Other expenses'],
    ],
  },
  {
    level1: 'expenses',
    names: ['Resultado financeiro', 'Financial result'],
    accounts: [
      ['4601', 'Rendimentos de aplicações', 'Interest earned', '+'],
      ['4602', 'Juros e multas', 'Interest and fines paid'],
      ['4603', 'Tarifas bancárias', 'Bank fees'],
      ['4604', 'Antecipação de recebíveis', 'Receivables advance fees'],
    ],
  },
  {
    level1: 'expenses',
    names: ['Impostos sobre o lucro', 'Income taxes'],
    accounts: [['4701', 'IRPJ e CSLL', 'IRPJ and CSLL']],
  },
];

/** The chart of accounts that a new network starts with: that of a Brazilian franchise. */
export function defaultChart(locale: Locale): LedgerAccountInput[] {
  const pick = ([portuguese, english]: Names): string => (locale === 'en' ? english : portuguese);
  return categories.flatMap(({ level1, names, accounts }) =>
    accounts.map(([code, portuguese, english, unusualSign]) => ({
      level1,
      level2: pick(names),
      code,
      name: pick([portuguese, english]),
      sign: unusualSign ?? (level1 === 'revenue' ? '+' : '-'),
    })),
  );
}
