import type { menu as english } from '../en/menu';

export const menu: typeof english = {
  tabs: {
    dashboard: 'Painel',
    invoices: 'Notas',
    alerts: 'Alertas',
    more: 'Mais',
  },
  sections: {
    sales: 'Vendas',
    finance: 'Financeiro',
    data: 'Dados',
    network: 'Rede',
    account: 'Conta',
  },
  rows: {
    breakdown: 'Vendas por empresa',
    hourly: 'Vendas por hora',
    products: 'Produtos',
    delivery: 'Delivery',
    bi: 'BI',
    targets: 'Metas de vendas',
    pnl: 'DRE',
    transactions: 'Lançamentos',
    accounts: 'Plano de contas',
    imports: 'Importações',
    feedKeys: 'Chaves de integração',
    companies: 'Empresas e estabelecimentos',
    members: 'Membros',
    networks: 'Trocar de rede',
    alertSettings: 'Preferências de alertas',
    settings: 'Configurações',
  },
};
