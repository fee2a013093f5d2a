import { z } from 'zod';

// An NF-e as its XML states it. Identifiers, codes, decimals and times stay as the issuer wrote them,
// and what the XML lacks is null. Comments name the XML's tags.

const text = z.string().nullable();
/** A plain decimal, such as "16.6666666667". */
const decimal = z.string().nullable();
/** "2027-01-05T10:15:00-03:00". Older layouts have no offset, or only the date. */
const writtenTime = z.string().nullable();

export const invoiceStatusSchema = z.enum(['authorized', 'cancelled', 'denied', 'unconfirmed']);
export type InvoiceStatus = z.infer<typeof invoiceStatusSchema>;

const addressSchema = z.object({
  street: text,
  number: text,
  complement: text,
  district: text,
  city: text,
  state: text,
  postalCode: text,
  country: text,
  phone: text,
});
export type NfeAddress = z.infer<typeof addressSchema>;

/** The issuer, the recipient, or a place of pick-up or delivery. */
const partySchema = z.object({
  cnpj: text,
  cpf: text,
  foreignId: text, // idEstrangeiro
  name: text,
  tradeName: text, // xFant
  stateRegistration: text, // IE
  substituteStateRegistration: text, // IEST
  municipalRegistration: text, // IM
  suframa: text, // ISUF
  taxRegime: text, // CRT
  email: text,
  address: addressSchema,
});
export type NfeParty = z.infer<typeof partySchema>;

const taxSchema = z.object({ base: decimal, rate: decimal, value: decimal });
export type NfeTax = z.infer<typeof taxSchema>;

const itemSchema = z.object({
  /** `nItem`, or the item's position. */
  number: z.string(),
  code: z.string(), // cProd
  gtin: text, // cEAN; null for "SEM GTIN"
  description: z.string(),
  notes: text, // infAdProd
  ncm: text,
  cest: text,
  cfop: text,
  unit: text,
  quantity: decimal,
  unitPrice: decimal,
  total: decimal, // vProd
  discount: decimal,
  freight: decimal,
  insurance: decimal,
  otherCosts: decimal,
  /** The taxable unit, quantity and price. A DANFE shows them when the price differs from the commercial one. */
  taxableUnit: text,
  taxableQuantity: decimal,
  taxableUnitPrice: decimal,
  /** `indTot`: whether the item's value is part of the invoice's. */
  countsInTotal: z.boolean(),
  origin: text, // orig
  /** An item has an ICMS `cst` or, in the Simples Nacional, a `csosn`. It may have neither. */
  cst: text,
  csosn: text,
  ibsCbsCst: text,
  taxClass: text, // cClassTrib
  /** With a reduction (`gRed`), the rate of IBS and CBS is the effective one. */
  taxes: z.object({
    icms: taxSchema.nullable(),
    icmsSt: taxSchema.nullable(),
    fcp: taxSchema.nullable(),
    fcpSt: taxSchema.nullable(),
    ipi: taxSchema.nullable(),
    pis: taxSchema.nullable(),
    cofins: taxSchema.nullable(),
    issqn: taxSchema.nullable(),
    ibsState: taxSchema.nullable(),
    ibsCity: taxSchema.nullable(),
    cbs: taxSchema.nullable(),
    is: taxSchema.nullable(),
  }),
});
export type NfeItem = z.infer<typeof itemSchema>;

const totalsSchema = z.object({
  invoice: z.string(), // vNF
  invoiceWithReformTaxes: decimal, // vNFTot
  products: decimal,
  freight: decimal,
  insurance: decimal,
  discount: decimal,
  otherCosts: decimal,
  icmsBase: decimal,
  icms: decimal,
  icmsRelief: decimal, // vICMSDeson
  icmsStBase: decimal,
  icmsSt: decimal,
  fcp: decimal,
  fcpSt: decimal,
  fcpStWithheld: decimal, // vFCPSTRet
  difalDestination: decimal, // vICMSUFDest
  difalOrigin: decimal, // vICMSUFRemet
  fcpDestination: decimal, // vFCPUFDest
  singlePhaseIcmsQuantity: decimal, // qBCMono
  singlePhaseIcms: decimal, // vICMSMono
  singlePhaseIcmsWithholdingQuantity: decimal, // qBCMonoReten
  singlePhaseIcmsWithholding: decimal, // vICMSMonoReten
  singlePhaseIcmsWithheldEarlierQuantity: decimal, // qBCMonoRet
  singlePhaseIcmsWithheldEarlier: decimal, // vICMSMonoRet
  importDuty: decimal, // vII
  ipi: decimal,
  ipiReturned: decimal, // vIPIDevol
  pis: decimal,
  cofins: decimal,
  approximateTaxes: decimal, // vTotTrib
  ibsCbsBase: decimal,
  ibsState: decimal,
  ibsCity: decimal,
  ibs: decimal,
  cbs: decimal,
  is: decimal,
  singlePhaseIbs: decimal, // gMono/vIBSMono
  singlePhaseCbs: decimal,
  singlePhaseIbsWithholding: decimal, // gMono/vIBSMonoReten
  singlePhaseCbsWithholding: decimal,
  singlePhaseIbsWithheldEarlier: decimal, // gMono/vIBSMonoRet
  singlePhaseCbsWithheldEarlier: decimal,
  issqn: z.object({ services: decimal, base: decimal, value: decimal, withheld: decimal }).nullable(),
  /** retTrib */
  withheld: z
    .object({ pis: decimal, cofins: decimal, csll: decimal, irrf: decimal, socialSecurity: decimal })
    .nullable(),
});
export type NfeTotals = z.infer<typeof totalsSchema>;

const transportSchema = z.object({
  freightMode: text, // modFrete
  carrier: z
    .object({ cnpj: text, cpf: text, name: text, stateRegistration: text, address: text, city: text, state: text })
    .nullable(),
  vehicle: z.object({ plate: text, state: text, anttCode: text }).nullable(),
  volumes: z.array(
    z.object({ quantity: text, kind: text, brand: text, numbering: text, grossWeight: decimal, netWeight: decimal }),
  ),
});
export type NfeTransport = z.infer<typeof transportSchema>;

const billingSchema = z.object({
  number: text, // nFat
  originalValue: decimal,
  discount: decimal,
  netValue: decimal,
  instalments: z.array(z.object({ number: text, dueDate: text, value: decimal })),
});
export type NfeBilling = z.infer<typeof billingSchema>;

/** `method` is the `tPag` code, and `description` is `xPag`. */
const paymentSchema = z.object({ method: text, description: text, value: decimal });
export type NfePayment = z.infer<typeof paymentSchema>;

/** The tax authority's reply to the invoice. `code` is its `cStat`. */
const protocolSchema = z.object({ number: text, receivedAt: writtenTime, code: z.string(), reason: text });
export type NfeProtocol = z.infer<typeof protocolSchema>;

/** An event that the tax authority registered. */
export const nfeEventSchema = z.object({
  accessKey: z.string(),
  kind: z.enum(['cancellation', 'correction', 'statement', 'other']),
  type: z.string(), // tpEvento
  sequence: z.number(), // nSeqEvento
  isTest: z.boolean(),
  description: text, // descEvento or xEvento
  /** The correction, or the reason given. */
  text,
  occurredAt: writtenTime,
  protocolNumber: text,
  /** The invoice's recipient, where the reply names it (`CNPJDest`). */
  recipientCnpj: text,
});
export type NfeEvent = z.infer<typeof nfeEventSchema>;

export const nfeDocumentSchema = z.object({
  accessKey: z.string(),
  layout: text, // versao
  /** 55 is an NF-e, and 65 an NFC-e. */
  model: z.enum(['55', '65']),
  series: z.string(),
  number: z.string(),
  /** YYYY-MM-DD, as written: never shifted to another zone. */
  issueDate: z.string(),
  issuedAt: z.string(),
  departedAt: writtenTime, // dhSaiEnt
  operation: text, // natOp
  /** `tpNF`: 0 is in, 1 is out. */
  direction: z.enum(['in', 'out']),
  purpose: text, // finNFe; 4 is a return
  emissionType: text, // tpEmis; other than 1 is contingency
  contingency: z.object({ since: writtenTime, reason: text }).nullable(),
  /** `indPres`: 1 is in person, 4 is a delivery. */
  presence: text,
  isTest: z.boolean(),
  referencedKeys: z.array(z.string()),
  issuer: partySchema,
  recipient: partySchema.nullable(),
  pickup: partySchema.nullable(),
  delivery: partySchema.nullable(),
  items: z.array(itemSchema),
  totals: totalsSchema,
  transport: transportSchema,
  billing: billingSchema.nullable(),
  payments: z.array(paymentSchema),
  change: decimal, // vTroco
  fiscalNotes: text, // infAdFisco
  notes: text, // infCpl
  /** Null unless the file holds a reply that authorizes, denies or cancels this key. */
  protocol: protocolSchema.nullable(),
  /** What this one file shows. An event in another file may have cancelled the invoice since. */
  status: invoiceStatusSchema,
  /** The registered events that came inside this invoice's file. */
  events: z.array(nfeEventSchema),
});
export type NfeDocument = z.infer<typeof nfeDocumentSchema>;
