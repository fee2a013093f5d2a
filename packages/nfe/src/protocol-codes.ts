import type { InvoiceStatus } from '@ffm/models';

const PROTOCOL_CODES: Partial<Record<InvoiceStatus, string[]>> = {
  authorized: ['100', '120', '150'],
  denied: ['110', '301', '302', '303'],
  // Some programs write the cancellation's reply over the invoice's protocol.
  cancelled: ['101', '135', '151', '155'],
};
const STATUS_OF_CODE = new Map(
  Object.entries(PROTOCOL_CODES).flatMap(([status, codes]) => codes.map((code) => [code, status as InvoiceStatus])),
);

export function statusOfProtocol(code: string): InvoiceStatus | undefined {
  return STATUS_OF_CODE.get(code);
}
