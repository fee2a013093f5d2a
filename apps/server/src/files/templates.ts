import { fileEndpoints, tableFields, type Locale, type TableKind } from '@ffm/models';
import { Download, route, type Route } from '../http/route';

// The CNPJ is no company's, so an example that is left in the file is refused, not imported.
const TEMPLATES: Record<TableKind, string[]> = {
  sales: [
    tableFields.sales.join(';'),
    '31/01/2027;12:30;00.000.000/0000-00;50,00;pix;1001;1;Lanches;counter;ok;X1;X-Burguer;2;25,00',
    '31/01/2027;12:30;00.000.000/0000-00;8,50;pix;1001;1;Bebidas;counter;ok;S1;Suco;1;8,50',
  ],
  ledger: [
    'date;cnpj;account;description;amount;direction',
    '31/01/2027;00.000.000/0000-00;1101;Vendas de janeiro;15000,00;credit',
  ],
};

/** Each locale's spreadsheets open only their own separator, and need the byte-order mark to take the file for UTF-8. */
function templateOf(kind: TableKind, locale: Locale): Buffer {
  const brazilian = `\ufeff${TEMPLATES[kind].join('\r\n')}\r\n`;
  const international = brazilian.replaceAll(',', '.').replaceAll(';', ',').replaceAll('31/01/2027', '2027-01-31');
  return Buffer.from(locale === 'pt-BR' ? brazilian : international);
}

export const fileRoutes: Route[] = [
  route(
    fileEndpoints.template,
    async ({ params: { kind }, query }) =>
      new Download(`${kind}-template.csv`, 'text/csv; charset=utf-8', templateOf(kind, query.locale)),
  ),
];
