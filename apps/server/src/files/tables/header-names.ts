import type { TableField, TableKind } from '@ffm/models';

// Names are written as `headerWords` leaves them: folded, spelled out, and without words such as "de".
// Where a file has two names of one field, the earlier wins. A pattern is the last resort.

export interface FieldNames {
  names: string;
  pattern?: RegExp;
}

export const ABBREVIATIONS = new Map(
  Object.entries({
    valor: 'vl vlr val vr',
    data: 'dt dat dta',
    hora: 'hr hor horario',
    quantidade: 'qt qtd qtde qte quant qtdade',
    quantity: 'qty',
    pagamento: 'pg pgt pgto pagto pag pagt pagamentos',
    payment: 'pay pmt pymt',
    amount: 'amt',
    codigo: 'cd cod',
    numero: 'n no nr nro num',
    produto: 'prod',
    descricao: 'desc descr',
    unitario: 'unit un unt',
    liquido: 'liq',
    total: 'tot',
    historico: 'hist',
    lancamento: 'lanc lancto lcto',
    estabelecimento: 'estab',
  }).flatMap(([word, shortForms]) => shortForms.split(' ').map((shortForm) => [shortForm, word])),
);

export const FILLER_WORDS = new Set('de da do das dos e em of the in and r brl reais'.split(' '));

/** Used only where the file has no gross amount. */
export const NET_AMOUNT_NAMES =
  'valor liquido, total liquido, liquido, valor liquido venda, net, net amount, net total';

/** A column under one of these answers yes or no. */
export const CANCELLED_FLAG_NAMES =
  'cancelado, cancelada, cancelled, canceled, voided, venda cancelada, cupom cancelado';

const cnpj: FieldNames = {
  names: `cnpj loja, cnpj empresa, cnpj estabelecimento, cnpj emitente, cnpj filial, cnpj unidade, company cnpj,
    store cnpj, cnpj, c n p j, cpf cnpj estabelecimento, cnpj cpf estabelecimento, company tax id, tax id`,
  pattern: /^(?!.*(client|consumid|customer|dest|fornec|supplier|favorec|adquir|credenc|cpf)).*\bcnpj\b/,
};

const sales: Partial<Record<TableField, FieldNames>> = {
  date: {
    names: `data venda, data hora venda, sale date, date sale, data, date, data hora, date time, data pedido,
      data hora pedido, order date, data transacao, data hora transacao, transaction date, data emissao,
      data hora emissao, emissao, data movimento, data cupom, occurred at, timestamp, created at, dia, day`,
  },
  time: {
    names: `hora venda, sale time, time sale, hora, time, hour, hora pedido, order time, hora transacao,
      transaction time, hora emissao, hora cupom`,
  },
  cnpj,
  total: {
    names: `valor total item, total item, valor total produto, total produto, line total, item total,
      valor bruto, total bruto, valor total bruto, valor bruto venda, venda bruta, bruto, faturamento bruto,
      gross, gross amount, gross total, gross sales, valor venda original,
      total, valor total, total venda, valor total venda, valor venda, total amount, total value, sale total,
      sale amount, total pedido, valor pedido, valor total pedido, order total, total cupom, valor cupom,
      valor transacao, valor, amount, value, valor pago, total pago, faturamento, ${NET_AMOUNT_NAMES}`,
  },
  payment_method: {
    names: `forma pagamento, formas pagamento, meio pagamento, metodo pagamento, tipo pagamento, payment method,
      method payment, payment type, payment mode, pagamento, payment, modalidade, modalidade pagamento, finalizadora,
      forma recebimento, tpag, t pagamento, tender, tender type, forma`,
  },
  sale_id: {
    names: `sale id, id venda, numero venda, codigo venda, sale number, cupom fiscal, numero cupom,
      numero cupom fiscal, cupom, coo, numero nfce, numero nfc, nfce, nfc, numero nota, nota fiscal, numero nf, nf,
      id pedido, numero pedido, codigo pedido, pedido, order id, order number, order, ticket, ticket id, ticket number,
      receipt, receipt number, id transacao, codigo transacao, transaction id, nsu, nsu doc, nsu cv, external id, id`,
  },
  pos: {
    names: `pos, pdv, numero pdv, codigo pdv, terminal, pos terminal, pos id, terminal id, numero terminal,
      codigo terminal, ponto venda, caixa, numero caixa, till, register, ecf, maquininha, numero maquina`,
  },
  segment: { names: 'segmento, segment, categoria, category, departamento, department, grupo, grupo produto' },
  channel: { names: 'canal, channel, canal venda, canal vendas, sales channel, tipo pedido, order type' },
  status: {
    names: `status venda, situacao venda, status, situacao, status pedido, situacao pedido, order status, sale status,
      status transacao, ${CANCELLED_FLAG_NAMES}`,
    pattern: /\b(status|situacao)\b/,
  },
  sku: {
    names: `sku, codigo produto, codigo item, product code, product id, item code, id produto, plu, ean, gtin,
      codigo barras`,
  },
  product: {
    names: `produto, product, nome produto, product name, descricao produto, descricao item, nome item, item name,
      item`,
  },
  quantity: { names: 'quantidade, quantity, quantidade vendida, quantidade item, quantidade produto' },
  unit_price: {
    names: 'preco unitario, valor unitario, unitario price, unitprice, unitario, preco, price, preco venda',
  },
};

const ledger: Partial<Record<TableField, FieldNames>> = {
  date: {
    names: `data competencia, data lancamento, entry date, data, date, data hora, competencia, data movimento,
      transaction date, data emissao, data pagamento, dia, day`,
  },
  cnpj,
  account: {
    names: `codigo conta, codigo conta contabil, account code, conta contabil, account, conta, numero conta,
      account number, plano contas, classificacao, nome conta, account name, categoria, category`,
  },
  description: {
    names: 'descricao, description, historico, descricao lancamento, memo, complemento, observacao, details',
  },
  amount: { names: 'valor, amount, valor lancamento, value, montante, valor total, total, valor pago' },
  direction: {
    names: `direction, direcao, d c, c d, debito credito, credito debito, debit credit, credit debit, dr cr,
      entrada saida, natureza, sentido, tipo lancamento, tipo movimento, tipo, type, operacao`,
  },
  debit: { names: 'debito, debitos, valor debito, debit, debits, debit amount, saida, saidas, valor saida' },
  credit: {
    names: 'credito, creditos, valor credito, credit, credits, credit amount, entrada, entradas, valor entrada',
  },
};

export const HEADER_NAMES: Record<TableKind, Partial<Record<TableField, FieldNames>>> = { sales, ledger };
