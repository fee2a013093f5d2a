import {
  dateSchema,
  type NfeBilling,
  type NfeDocument,
  type NfeParty,
  type NfePayment,
  type NfeTransport,
} from '@ffm/models';
import {
  checkAccessKey,
  child,
  children,
  decimal,
  invalidField,
  matching,
  required,
  text,
  writtenTime,
  type Group,
} from './fields';
import { readItem } from './items';
import { readTotals } from './totals';
import type { XmlNode } from './xml';

const TAX_ID = /^[0-9A-Z]{1,14}$/;

/** A place of pick-up or delivery has no address group: it holds those fields itself. */
function readParty(party: XmlNode, address: Group = party): NfeParty {
  return {
    cnpj: text(party, 'CNPJ'),
    cpf: text(party, 'CPF'),
    foreignId: text(party, 'idEstrangeiro'),
    name: text(party, 'xNome'),
    tradeName: text(party, 'xFant'),
    stateRegistration: text(party, 'IE'),
    substituteStateRegistration: text(party, 'IEST'),
    municipalRegistration: text(party, 'IM'),
    suframa: text(party, 'ISUF'),
    taxRegime: text(party, 'CRT'),
    email: text(party, 'email'),
    address: {
      street: text(address, 'xLgr'),
      number: text(address, 'nro'),
      complement: text(address, 'xCpl'),
      district: text(address, 'xBairro'),
      city: text(address, 'xMun'),
      state: text(address, 'UF'),
      postalCode: text(address, 'CEP'),
      country: text(address, 'xPais'),
      phone: text(address, 'fone'),
    },
  };
}

function readIssuer(invoice: XmlNode): NfeParty {
  const issuer = required(child(invoice, 'emit'), 'emit', invoice);
  required(matching(issuer, 'CNPJ', TAX_ID) ?? matching(issuer, 'CPF', TAX_ID), 'emit/CNPJ', issuer);
  required(text(issuer, 'xNome'), 'emit/xNome', issuer);
  return readParty(issuer, child(issuer, 'enderEmit'));
}

function readTransport(transport: Group): NfeTransport {
  const [carrier, vehicle] = [child(transport, 'transporta'), child(transport, 'veicTransp')];
  return {
    freightMode: text(transport, 'modFrete'),
    carrier: carrier
      ? {
          cnpj: text(carrier, 'CNPJ'),
          cpf: text(carrier, 'CPF'),
          name: text(carrier, 'xNome'),
          stateRegistration: text(carrier, 'IE'),
          address: text(carrier, 'xEnder'),
          city: text(carrier, 'xMun'),
          state: text(carrier, 'UF'),
        }
      : null,
    vehicle: vehicle
      ? { plate: text(vehicle, 'placa'), state: text(vehicle, 'UF'), anttCode: text(vehicle, 'RNTC') }
      : null,
    volumes: children(transport, 'vol').map((volume) => ({
      quantity: text(volume, 'qVol'),
      kind: text(volume, 'esp'),
      brand: text(volume, 'marca'),
      numbering: text(volume, 'nVol'),
      grossWeight: decimal(volume, 'pesoB'),
      netWeight: decimal(volume, 'pesoL'),
    })),
  };
}

function readBilling(billing: XmlNode): NfeBilling {
  const bill = child(billing, 'fat');
  return {
    number: text(bill, 'nFat'),
    originalValue: decimal(bill, 'vOrig'),
    discount: decimal(bill, 'vDesc'),
    netValue: decimal(bill, 'vLiq'),
    instalments: children(billing, 'dup').map((instalment) => ({
      number: text(instalment, 'nDup'),
      dueDate: text(instalment, 'dVenc'),
      value: decimal(instalment, 'vDup'),
    })),
  };
}

/** Layout 4.00 lists `detPag` in one `pag`; 3.10 repeats `pag` itself. */
function readPayments(invoice: XmlNode): NfePayment[] {
  return children(invoice, 'pag')
    .flatMap((group) => (child(group, 'tPag') ? [group] : children(group, 'detPag')))
    .map((payment) => ({
      method: text(payment, 'tPag'),
      description: text(payment, 'xPag'),
      value: decimal(payment, 'vPag'),
    }));
}

export function keyWrittenOn(invoice: XmlNode): string {
  return (invoice.attributes.Id ?? '').trim().replace(/^NFe/i, '');
}

/** Reads an `infNFe`. It comes out unconfirmed: the replies that give it a status lie outside that element. */
export function readDocument(invoice: XmlNode): NfeDocument {
  const accessKey = checkAccessKey(keyWrittenOn(invoice), invoice.line);
  const ide = required(child(invoice, 'ide'), 'ide', invoice);
  const code = (name: string, pattern: RegExp): string => required(matching(ide, name, pattern), name, ide);

  const issuedAt = required(writtenTime(ide, 'dhEmi', 'dEmi', 'hEmi'), 'dhEmi', ide);
  const issueDate = issuedAt.slice(0, 10);
  if (issuedAt.length > 40 || !dateSchema.safeParse(issueDate).success) throw invalidField(ide, 'dhEmi', issuedAt);

  const details = children(invoice, 'det');
  required(details[0], 'det', invoice);
  const [recipient, pickup, delivery] = ['dest', 'retirada', 'entrega'].map((name) => child(invoice, name));
  const [billing, notes] = [child(invoice, 'cobr'), child(invoice, 'infAdic')];
  const contingency = { since: text(ide, 'dhCont'), reason: text(ide, 'xJust') };

  return {
    accessKey,
    layout: invoice.attributes.versao ?? null,
    model: code('mod', /^[56]5$/) === '65' ? '65' : '55',
    series: code('serie', /^\d{1,3}$/),
    number: code('nNF', /^\d{1,9}$/),
    issueDate,
    issuedAt,
    departedAt: writtenTime(ide, 'dhSaiEnt', 'dSaiEnt', 'hSaiEnt'),
    operation: text(ide, 'natOp'),
    direction: code('tpNF', /^[01]$/) === '0' ? 'in' : 'out',
    purpose: text(ide, 'finNFe'),
    emissionType: text(ide, 'tpEmis'),
    contingency: contingency.since || contingency.reason ? contingency : null,
    presence: text(ide, 'indPres'),
    isTest: text(ide, 'tpAmb') === '2',
    referencedKeys: children(ide, 'NFref').flatMap((reference) => text(reference, 'refNFe') ?? []),
    issuer: readIssuer(invoice),
    recipient: recipient ? readParty(recipient, child(recipient, 'enderDest')) : null,
    pickup: pickup ? readParty(pickup) : null,
    delivery: delivery ? readParty(delivery) : null,
    items: details.map(readItem),
    totals: readTotals(required(child(invoice, 'total'), 'total', invoice)),
    transport: readTransport(child(invoice, 'transp')),
    billing: billing ? readBilling(billing) : null,
    payments: readPayments(invoice),
    change: decimal(child(invoice, 'pag'), 'vTroco'),
    fiscalNotes: text(notes, 'infAdFisco'),
    notes: text(notes, 'infCpl'),
    protocol: null,
    status: 'unconfirmed',
    events: [],
  };
}
