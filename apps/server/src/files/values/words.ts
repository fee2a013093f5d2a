import { foldText, type Channel, type Direction, type PaymentMethod } from '@ffm/models';

type Rules<Meaning> = [pattern: RegExp, meaning: Meaning][];

/** The first rule that fits wins. */
function meaningOf<Meaning>(rules: Rules<Meaning>, text: string): Meaning | undefined {
  const words = foldText(text).replaceAll('_', ' ');
  return rules.find(([pattern]) => pattern.test(words))?.[1];
}

/** A column has few distinct values, so each is worked out once. */
export function remembering<Result>(read: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    let result = results.get(text);
    if (result === undefined && !results.has(text)) results.set(text, (result = read(text)));
    return result as Result;
  };
}

const PAYMENT_RULES: Rules<PaymentMethod> = [
  // The fiscal tPag codes. 05 and 21 are store credit, not a card.
  [/^0?1$/, 'cash'],
  [/^0?3$/, 'credit'],
  [/^0?4$/, 'debit'],
  [/^1[0-3]$/, 'voucher'],
  [/^(17|20|23)$/, 'pix'],
  [/^(0?[25]|1[45689]|2[12]|9[019])$/, 'other'],

  [/cred\w*\.? (d[ae] |em |na )?(loja|cliente|casa)|store credit|crediario|fiado|private label/, 'other'],
  [/cashback|debito (automatico|em conta)|vale.?troca/, 'other'],
  [/\bpix\b|pagamento instantaneo/, 'pix'],
  [/\b(vales?|vouchers?|vr|va|ticket|tiquete|alelo|sodexo|pluxee|caju|flash|benefici\w+|gift ?card)\b/, 'voucher'],
  [/refeicao|alimentacao|cartao presente|\bmeal\b/, 'voucher'],
  [/^(?=.*\bcred)(?=.*\bdeb)/, 'other'],
  [/debito|\b(deb|debit|debitcard|cd|electron|maestro)\b/, 'debit'],
  [/credito|\b(cred|credit|creditcard|cc|parcelad[oa]|amex)\b/, 'credit'],
  [/\b(dinheiro|din|especie|cash|money)\b/, 'cash'],
  [/\b(outr[oa]s?|others?|boleto|cheque|check|transferencia|transfer|ted|deposito|cortesia|convenio)\b/, 'other'],
  [/carteira|wallet|fidelidade|sem pagamento/, 'other'],
];

/** Undefined for a name that is not known, and for a cell that names two ways to pay without their amounts. */
export function paymentMethodOf(text: string): PaymentMethod | undefined {
  const named = text.split(/ ?[+/,&] ?| e | and /i).map((part) => meaningOf(PAYMENT_RULES, part));
  if (new Set(named.filter(Boolean)).size > 1) return undefined;
  return meaningOf(PAYMENT_RULES, text);
}

/** `unpaid` is declined or pending. A `reversed` row is a refund where its total is negative, and else cancelled. */
export type RowStatus = 'live' | 'cancelled' | 'unpaid' | 'reversed' | 'refund';

const STATUS_RULES: Rules<RowStatus | null> = [
  // Neither says how much of the total stands.
  [/parcial|partial|(nao|not) cancel|cancel\w* (negad|recusad|solicitad|pendente)/, null],
  [/^(nao|not|un) ?(aprov|autoriz|pag|conclu|finaliz|efetiv|approv|authori|paid|complet)/, 'unpaid'],
  [/^(nao|not)\b/, null],
  [/\b(cancel|anulad|void|desfeit|excluid)|^canc\.?$/, 'cancelled'],
  [/\b(estornad|devolvid|reembolsad|refunded|reversed|returned|chargeback)/, 'reversed'],
  [/\b(estorno|devolucao|reembolso|refund|return)\b/, 'refund'],
  [
    /\b(negad|denegad|recusad|rejeitad|reprovad|inutilizad|expirad|falh|declined|denied|rejected|failed|expired)/,
    'unpaid',
  ],
  [/\b(pendente|aguardando|abert[oa]|em analise|em andamento|pending|open|awaiting)\b/, 'unpaid'],
  [/\b(aprovad|autorizad|concluid|finalizad|confirmad|efetivad|efetuad|realizad|faturad|emitid|fechad)[oa]\b/, 'live'],
  [/\b(pag[oa]|liquidad[oa]|capturad[oa]|recebid[oa]|entregue|ativ[oa]|valid[oa]|normal|ok|sucesso|venda)\b/, 'live'],
  [/\b(approved|authori[sz]ed|completed?|confirmed|paid|closed|settled|delivered|active|valid|success\w*)\b/, 'live'],
  [/^-?$/, 'live'],
];

export function statusOf(text: string): RowStatus | undefined {
  return meaningOf(STATUS_RULES, text) ?? undefined;
}

const CANCELLED_FLAG_RULES: Rules<RowStatus> = [
  [/^(s|sim|y|yes|x|1|true|verdadeiro)$/, 'cancelled'],
  [/^(n|nao|no|0|false|falso)$/, 'live'],
];

/** For a column headed "Cancelled". */
export function statusOfCancelledFlag(text: string): RowStatus | undefined {
  return meaningOf(CANCELLED_FLAG_RULES, text) ?? statusOf(text);
}

const CHANNEL_RULES: Rules<Channel> = [
  [/retirada|pick.?up|take.?(away|out)/, 'counter'],
  [/delivery|entrega|ifood|rappi|uber ?eats|99 ?food|keeta|aiqfome/, 'delivery'],
  [/^-?$|counter|balcao|loja|store|salao|mesa|presencial|local|drive|totem|kiosk|quiosque|caixa|pdv|viagem/, 'counter'],
];

export function channelOf(text: string): Channel | undefined {
  return meaningOf(CHANNEL_RULES, text);
}

const DIRECTION_RULES: Rules<Direction> = [
  [/^(c|cr|cred|credito|credit|entrada|receita|recebimento|in|income|\+)s?\.?$/, 'credit'],
  [/^(d|db|dr|deb|debito|debit|saida|despesa|pagamento|out|expense|-)s?\.?$/, 'debit'],
];

export function directionOf(text: string): Direction | undefined {
  return meaningOf(DIRECTION_RULES, text);
}
