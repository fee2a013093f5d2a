import { toMoney, type AlertType, type Centavos, type ImportKind, type Locale, type TargetSpan } from '@ffm/models';
import type { AlertFacts } from './facts';

type Plural = readonly [one: string, many: string];

interface Phrases {
  /** Each type's title, for one event and for several. They name nobody, so the relay may carry them. */
  titles: Record<AlertType, Plural>;
  targetTitles: Record<TargetSpan, string>;
  records: Record<ImportKind, Plural>;
  companies: Plural;
  openTheApp: string;
  sold(company: string, total: string, target: string): string;
  invoice(number: string, issuer: string): string;
  order(id: string, platform: string): string;
  files(first: string, others: string): string;
}

const phrases: Record<Locale, Phrases> = {
  'pt-BR': {
    titles: {
      sales_target_reached: ['Meta de vendas atingida', 'metas de vendas atingidas'],
      invoice_received: ['Nova nota fiscal recebida', 'notas fiscais recebidas'],
      invoice_cancelled: ['Nota fiscal cancelada', 'notas fiscais canceladas'],
      delivery_cancelled: ['Pedido de delivery cancelado', 'pedidos de delivery cancelados'],
      import_finished: ['Importação concluída', 'importações concluídas'],
    },
    targetTitles: { day: 'Meta do dia atingida', month: 'Meta do mês atingida' },
    records: {
      sales: ['venda', 'vendas'],
      ledger: ['lançamento', 'lançamentos'],
      invoice: ['documento', 'documentos'],
    },
    companies: ['empresa', 'empresas'],
    openTheApp: 'Abra o app para ver os detalhes.',
    sold: (company, total, target) => `${company} vendeu ${total}, para uma meta de ${target}`,
    invoice: (number, issuer) => `NF-e ${number} de ${issuer}`,
    order: (id, platform) => `${platform}, pedido ${id}`,
    files: (first, others) => `${first} e mais ${others}`,
  },
  en: {
    titles: {
      sales_target_reached: ['Sales target reached', 'sales targets reached'],
      invoice_received: ['New invoice received', 'invoices received'],
      invoice_cancelled: ['Invoice cancelled', 'invoices cancelled'],
      delivery_cancelled: ['Delivery order cancelled', 'delivery orders cancelled'],
      import_finished: ['Import finished', 'imports finished'],
    },
    targetTitles: { day: 'Daily target reached', month: 'Monthly target reached' },
    records: { sales: ['sale', 'sales'], ledger: ['entry', 'entries'], invoice: ['document', 'documents'] },
    companies: ['company', 'companies'],
    openTheApp: 'Open the app for the details.',
    sold: (company, total, target) => `${company} sold ${total}, against a target of ${target}`,
    invoice: (number, issuer) => `NF-e ${number} from ${issuer}`,
    order: (id, platform) => `${platform}, order ${id}`,
    files: (first, others) => `${first} and ${others} more`,
  },
};

const formatsOf = (locale: Locale) => ({
  count: new Intl.NumberFormat(locale),
  money: new Intl.NumberFormat(locale, { style: 'currency', currency: 'BRL' }),
});
const formats = { 'pt-BR': formatsOf('pt-BR'), en: formatsOf('en') };

const money = (locale: Locale, amount: Centavos): string =>
  formats[locale].money.format(toMoney(amount) as Intl.StringNumericLiteral);

const counted = (locale: Locale, count: number, [one, many]: Plural): string =>
  `${formats[locale].count.format(count)} ${count === 1 ? one : many}`;

function titleOf(locale: Locale, type: AlertType, count: number): string {
  const title = phrases[locale].titles[type];
  return count === 1 ? title[0] : counted(locale, count, title);
}

export interface Wording {
  title: string;
  body: string;
}

/** The part of an alert that one reader sees. */
export interface SeenFigures {
  companyNames: string[];
  count: number;
  total: Centavos;
}

export function wordAlert(locale: Locale, facts: AlertFacts, { companyNames, count, total }: SeenFigures): Wording {
  const say = phrases[locale];
  const amount = money(locale, total);
  const company = companyNames.length > 1 ? counted(locale, companyNames.length, say.companies) : companyNames.join('');
  const line = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join(' · ');

  switch (facts.type) {
    case 'sales_target_reached':
      return { title: say.targetTitles[facts.span], body: say.sold(company, amount, money(locale, facts.target)) };
    case 'invoice_received':
    case 'invoice_cancelled':
      return {
        title: titleOf(locale, facts.type, count),
        body: line(company, facts.invoice && say.invoice(facts.invoice.number, facts.invoice.issuerName), amount),
      };
    case 'delivery_cancelled':
      return {
        title: titleOf(locale, facts.type, 1),
        body: line(company, say.order(facts.externalId, facts.platform), amount),
      };
    case 'import_finished':
      return {
        title: titleOf(locale, facts.type, 1),
        body: line(
          facts.fileName && facts.otherFiles
            ? say.files(facts.fileName, formats[locale].count.format(facts.otherFiles))
            : facts.fileName,
          company,
          count > 0 && counted(locale, count, say.records[facts.kind]),
          total !== 0 && amount,
        ),
      };
  }
}

/** What a relay may carry: no amounts and no names. */
export function wordPush(locale: Locale, type: AlertType, count: number): Wording {
  return { title: titleOf(locale, type, count), body: phrases[locale].openTheApp };
}
