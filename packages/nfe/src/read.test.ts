import { nfeDocumentSchema } from '@ffm/models';
import { describe, expect, test } from 'vitest';
import { BASE_KEY, fixture, OTHER_KEY } from '../test/fixtures';
import { MAX_XML_BYTES, readNfeFile, warningsOf } from './index';

const base = fixture('base.xml').toString();
const cancellation = fixture('cancel-event-135-for-base.xml').toString();
const withoutPrologue = (xml) => xml.replace(/<\?xml.*?\?>/, '');
const part = (xml, name) => xml.match(new RegExp(`<${name}[ >].*</${name}>`, 's'))[0];
const read = (content) => readNfeFile(Buffer.from(content));

function documentOf(content) {
  const { documents, events, refusals } = read(content);
  expect([documents.length, events, refusals]).toEqual([1, [], []]);
  return nfeDocumentSchema.strict().parse(documents[0].document);
}

function refusalOf(content) {
  const { documents, events, refusals } = read(content);
  expect([documents, events, refusals.length]).toEqual([[], [], 1]);
  return refusals[0];
}

describe('fields', () => {
  const document = documentOf(fixture('every-block.xml'));

  test('the heading and the parties keep leading zeros and the issuer’s own time', () => {
    expect(document).toMatchObject({
      issueDate: '2027-01-05',
      issuedAt: '2027-01-05T23:50:00-05:00',
      departedAt: '2027-01-06T06:00:00-05:00',
      direction: 'in',
      purpose: '4',
      isTest: true,
      contingency: { since: '2027-01-05T23:00:00-05:00', reason: 'Serviço indisponível' },
      referencedKeys: [OTHER_KEY],
      issuer: {
        cnpj: '00011122000183',
        stateRegistration: '011',
        substituteStateRegistration: '022',
        taxRegime: '1',
        address: { complement: 'Galpão 2', postalCode: '09900000', phone: '6830000000' },
      },
      recipient: { suframa: '044', stateRegistration: null, address: { city: 'Manaus' } },
      pickup: { cpf: '12345678909', address: { street: 'Rua Três' } },
      delivery: { name: 'Depósito', address: { street: 'Rua Quatro' } },
      fiscalNotes: 'Ao fisco',
      notes: 'Pedido <42> & frete',
    });
  });

  test('an item has each tax, with the effective rate where it is reduced', () => {
    const [goods, service] = document.items;
    expect(goods).toMatchObject({ code: '007', unitPrice: '50.0000000000', origin: '2', cst: null, csosn: '900' });
    expect(goods).toMatchObject({ notes: 'Lote 12', taxClass: '200034', taxableUnitPrice: '4.1666666667' });
    expect(goods.taxes).toEqual({
      icms: { base: '104.00', rate: '12.00', value: '12.48' },
      icmsSt: { base: '140.00', rate: '18.00', value: '12.72' },
      fcp: null,
      fcpSt: { base: '140.00', rate: '2.00', value: '2.80' },
      ipi: { base: '100.00', rate: '5.00', value: '5.00' },
      pis: { base: '100.00', rate: '1.65', value: '1.65' },
      cofins: null,
      issqn: null,
      ibsState: { base: '100.00', rate: '0.04', value: '0.04' },
      ibsCity: { base: '100.00', rate: '0.05', value: '0.05' },
      cbs: { base: '100.00', rate: '0.36', value: '0.36' },
      is: { base: '100.00', rate: '1.50', value: '1.50' },
    });
    expect(service).toMatchObject({ origin: null, taxes: { icms: null, issqn: { rate: '5.00', value: '1.50' } } });
  });

  test('totals, transport, billing and payments are as written', () => {
    expect(document).toMatchObject({
      totals: {
        ...{ invoice: '154.52', invoiceWithReformTaxes: '156.47', icmsSt: '12.72', cofins: null },
        ...{ difalDestination: '0.70', singlePhaseIcms: '0.90', singlePhaseIbs: '0.11' },
        ...{ ibsState: '0.04', ibsCity: '0.05', ibs: '0.09', cbs: '0.36', is: '1.50' },
        issqn: { services: '30.00', value: '1.50' },
        withheld: { irrf: '0.45' },
      },
      transport: {
        carrier: { name: 'Transportes', address: 'Rodovia, km 1' },
        vehicle: { plate: 'ABC1D23', anttCode: '066' },
        volumes: [{ grossWeight: '17.000', netWeight: '16.800' }, { numbering: '3' }],
      },
      billing: { number: '001', instalments: [{ value: '100.00' }, { dueDate: '2027-03-05', value: '54.52' }] },
      payments: [{ method: '01' }, { method: '99', description: 'Permuta', value: '100.00' }],
      change: '5.48',
    });
  });

  test('a key and a CNPJ may hold letters, and an issuer may be a person', () => {
    expect(documentOf(fixture('alnum-cnpj-and-key.xml')).accessKey).toContain('12ABC34501DE35');
    expect(documentOf(fixture('cpf-issuer.xml')).issuer).toMatchObject({ cnpj: null, cpf: '12345678909' });
  });

  test('older layouts give their separate dates and their repeated payments', () => {
    const old = base
      .replace(/<dhEmi>.*?<\/dhEmi>/, '<dEmi>2012-03-01</dEmi><dSaiEnt>2012-03-02</dSaiEnt><hSaiEnt>08:00:00</hSaiEnt>')
      .replace(
        part(base, 'pag'),
        '<pag><tPag>01</tPag><vPag>50</vPag></pag><pag><tPag>03</tPag><vPag>150</vPag></pag>',
      );
    expect(documentOf(old)).toMatchObject({
      issueDate: '2012-03-01',
      departedAt: '2012-03-02T08:00:00',
      payments: [{ value: '50' }, { value: '150' }],
    });
  });

  test.each([
    ...['base-latin1.xml', 'base-latin1-declared-utf8.xml', 'base-utf16.xml', 'base-prefixed.xml'].map((name) => [
      name,
      fixture(name),
    ]),
    ['a byte-order mark and blank lines', `\uFEFF\r\n\r\n${base}\r\n`],
    ['indentation', base.replaceAll('><', '>\r\n\t<')],
    ['numeric references', base.replaceAll('&amp;', '&#38;').replaceAll('ã', '&#xE3;')],
    ['unknown tags and comments', base.replace('<ide>', '<ide><!-- note --><novo><nNF>9</nNF></novo>')],
    ['a protocol in another namespace', base.replace('<protNFe', '<protNFe xmlns=""')],
    ['another program’s wrapper', `<export><nota>${withoutPrologue(base)}</nota></export>`],
  ])('the same document comes from %s', (_, content) => {
    expect(documentOf(content)).toEqual(documentOf(base));
  });
});

describe('status', () => {
  test.each([
    ...['100', '120', '150'].map((code) => [code, 'authorized']),
    ...['101', '135', '151', '155'].map((code) => [code, 'cancelled']),
    ...['110', '301', '302', '303'].map((code) => [code, 'denied']),
    ...['204', '104', ''].map((code) => [code, 'unconfirmed']),
  ])('a protocol that says "%s" means %s', (code, status) => {
    expect(documentOf(base.replace('<cStat>100', `<cStat>${code}`)).status).toBe(status);
  });

  const appended = (xml) => base.replace('</nfeProc>', `${xml}</nfeProc>`);
  const bareReply = '<retEvento><infEvento><cStat>101</cStat></infEvento></retEvento>';
  test.each([
    ['cancelled', 'an appended reply', appended(part(cancellation, 'retEvento'))],
    ['cancelled', 'an appended event', appended(withoutPrologue(cancellation))],
    ['cancelled', 'a nested reply with no key or type', base.replace('</NFe>', `${bareReply}</NFe>`)],
    ['cancelled', 'an old-style reply', appended('<retCancNFe><infCanc><cStat>101</cStat></infCanc></retCancNFe>')],
    ['authorized', 'a request with no reply', appended(part(cancellation, 'evento'))],
    ['authorized', 'a rejected request', appended(withoutPrologue(cancellation).replace('>135<', '>501<'))],
    ['authorized', 'a correction letter', appended(withoutPrologue(cancellation).replaceAll('110111', '110110'))],
    ['authorized', 'another key’s event', appended(withoutPrologue(cancellation).replaceAll(BASE_KEY, OTHER_KEY))],
    ['authorized', 'a test event', appended(withoutPrologue(cancellation).replaceAll('<tpAmb>1', '<tpAmb>2'))],
    ['authorized', 'a protocol with no key', base.replace(/<chNFe>.*?<\/chNFe>/, '')],
    ['unconfirmed', 'another key’s protocol', base.replace(`<chNFe>${BASE_KEY}`, `<chNFe>${OTHER_KEY}`)],
    ['unconfirmed', 'no protocol', part(base, 'NFe')],
  ])('an invoice is %s with %s', (status, _, content) => {
    expect(documentOf(content).status).toBe(status);
  });

  test('a protocol of the test environment makes a test invoice', () => {
    expect(documentOf(base.replace('<infProt><tpAmb>1', '<infProt><tpAmb>2')).isTest).toBe(true);
  });

  test('an event file gives its event', () => {
    expect(read(cancellation).events.map(({ event }) => event)).toEqual([
      {
        ...{ accessKey: BASE_KEY, kind: 'cancellation', type: '110111', sequence: 1, isTest: false },
        ...{ description: 'Cancelamento', text: 'Pedido desfeito pelo comprador', recipientCnpj: null },
        ...{ occurredAt: '2027-01-05T18:00:00-03:00', protocolNumber: '135279999999999' },
      },
    ]);
  });
});

describe('lots', () => {
  test('a bad invoice does not block the others', () => {
    const { documents, refusals } = read(fixture('lot-of-3.xml').toString().replace('<nNF>11<', '<nNF>x<'));
    expect(documents.map(({ document }) => document.number)).toEqual(['10', '12']);
    expect(refusals).toMatchObject([{ code: 'nfe_field_invalid', values: { field: 'nNF', value: 'x' } }]);
  });

  test('each invoice gets its own replies, and a file of its own that holds no other', () => {
    const other = fixture('icms-st.xml').toString();
    const parts = [part(base, 'NFe'), part(other, 'NFe'), part(other, 'protNFe'), withoutPrologue(cancellation)];
    const prefixed = `<lote xmlns:n="urn:n">${parts.join('').replace(/<(\/?)NFe/g, '<$1n:NFe')}</lote>`;
    const { documents, events } = read(prefixed);

    expect([documents.map(({ document }) => document.status), events]).toEqual([['cancelled', 'authorized'], []]);
    for (const { document, ownXml } of documents) expect(documentOf(ownXml)).toEqual(document);
    expect(documents[0].ownXml).toContain(part(base, 'Signature'));
    expect(documents[0].ownXml).toContain('xmlns:n="urn:n"');
    expect(documents[0].ownXml).not.toContain(OTHER_KEY);
  });
});

describe('refusals', () => {
  test.each([
    ['nfe_key_check_digit', base.replaceAll(BASE_KEY, `${BASE_KEY.slice(0, 43)}4`)],
    ['nfe_key_characters', base.replaceAll(BASE_KEY, BASE_KEY.slice(1))],
    ['nfe_cut_off', base.slice(0, 2000)],
    ['nfe_malformed', base.replace('</emit>', '</emitente>')],
    ['nfe_malformed', base.replaceAll('&amp;', '&')],
    ['nfe_doctype', base.replace('?>', '?><!DOCTYPE nfeProc [<!ENTITY a "b">]>')],
    ['nfe_too_deep', '<a>'.repeat(100_000)],
    ['nfe_too_large', base.padEnd(MAX_XML_BYTES + 1)],
    ['nfe_empty', ''],
    ['nfe_not_xml', 'date;total'],
    ['nfe_is_pdf', '%PDF-1.7'],
    ['nfe_is_cte', `<cteProc><CTe><infDoc><infNFe><chave>${BASE_KEY}</chave></infNFe></infDoc></CTe></cteProc>`],
    ['nfe_is_cte', '<procEventoCTe><retEventoCTe><infEvento/></retEventoCTe></procEventoCTe>'],
    ['nfe_is_mdfe', `<mdfeProc><MDFe><infNFe><chNFe>${BASE_KEY}</chNFe></infNFe></MDFe></mdfeProc>`],
    ['nfe_is_nfse', '<CompNfse><Nfse/></CompNfse>'],
    ['nfe_is_cfe', '<CFe><infCFe/></CFe>'],
    ['nfe_is_summary', `<resNFe><chNFe>${BASE_KEY}</chNFe></resNFe>`],
    ['nfe_is_voiding', '<inutNFe><infInut/></inutNFe>'],
    ['nfe_is_protocol', part(base, 'protNFe')],
    ['nfe_unknown_xml', '<html><body/></html>'],
    ['nfe_field_missing', base.replace(/<vNF>.*?<\/vNF>/, '')],
    ['nfe_field_invalid', base.replace('<vNF>200.00', '<vNF>200,00')],
    ['nfe_field_invalid', base.replace('<dhEmi>2027-01-05', '<dhEmi>2027-02-30')],
    ['nfe_event_unregistered', part(cancellation, 'evento')],
    ['nfe_event_unregistered', cancellation.replace(`<chNFe>${BASE_KEY}`, `<chNFe>${OTHER_KEY}`)],
    ['nfe_event_rejected', fixture('cancel-event-501-for-base.xml')],
  ])('%s (%#)', (code, content) => {
    expect(refusalOf(content).code).toBe(code);
  });

  test('a refusal says where and what', () => {
    expect(refusalOf(base.replace('<vNF>200.00', '\n\n<vNF>200,00'))).toMatchObject({
      line: 3,
      message: 'The field vNF has an invalid value: "200,00"',
    });
  });
});

describe('warnings', () => {
  test.each(['base.xml', 'icms-st.xml', 'every-block.xml', 'rtc-2026-new-years-eve-acre.xml'])(
    '%s has none',
    (name) => {
      expect(warningsOf(documentOf(fixture(name)))).toEqual([]);
    },
  );

  test('totals that do not add up are named with both figures', () => {
    expect(warningsOf(documentOf(fixture('base-total-edited-after-signing.xml')))).toMatchObject([
      { code: 'invoice_total_mismatch', values: { stated: '260.00', computed: '200.00' } },
    ]);
    expect(warningsOf(documentOf(base.replace('<vProd>100.00', '<vProd>90.00')))).toMatchObject([
      { code: 'items_total_mismatch', values: { stated: '200.00', computed: '190.00' } },
    ]);
  });
});
