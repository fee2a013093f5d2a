import { divideRounded, type Centavos, type Channel, type LocalDate, type PaymentMethod } from '@ffm/models';
import { QUANTITY_SCALE } from '../../sales/incoming';
import { Fault } from '../problems';
import { SheetNumber, type Cell, type GridRow } from '../tables/grid';
import { CANCELLED_FLAG_NAMES } from '../tables/header-names';
import { isNamedAs } from '../tables/headers';
import { overflows } from '../tables/table';
import type { TableReader } from '../tables/table-reader';
import { inactiveFault, isRuinedCode } from '../values/companies';
import { isBlankNumber } from '../values/numbers';
import { channelOf, paymentMethodOf, remembering, statusOf, statusOfCancelledFlag } from '../values/words';

export const MAX_SKU_LENGTH = 60;
export const MAX_PRODUCT_NAME_LENGTH = 120;
const MAX_CODE_LENGTH = 60;
const MAX_SEGMENT_LENGTH = 60;
const ONE_UNIT = 10 ** QUANTITY_SCALE;
const PRICE_SCALE = 4;
/** Keeps the sum of a product's quantities within a safe integer. */
const MAX_QUANTITY = 1_000_000 * ONE_UNIT;
const MAX_LINE_VALUE: Centavos = 10 ** 12;
/** What statements and tills fill in where a sale has no number. */
const NO_SALE_ID = /^(0*|-+|s\/n[º°]?|sem n[uú]mero|#?n\/[ad]|null)$/i;
const UNIT_SUFFIX = / ?(x|un|und|unid|kg|l|pc|cx)\.?$/i;

export interface RowItem {
  sku: string;
  name: string;
  /** Never negative. */
  quantity: number;
  /** Quantity × unit price, never negative; null with no price. */
  listedValue: Centavos | null;
}

/** One row of a sales table. Where it has a `fault`, the rest says only as much as could be read. */
export interface SaleRow {
  line: number;
  fault: Fault | null;
  /** Empty where the row names none that can be made out. */
  companyId: string;
  date: LocalDate;
  secondOfDay: number | null;
  terminal: string | null;
  saleId: string | null;
  /** An `unpaid` row neither counts nor cancels. */
  status: 'live' | 'cancelled' | 'unpaid';
  /** Cancelled by sending the money back. */
  isReversal: boolean;
  amount: Centavos;
  paymentMethod: PaymentMethod;
  segment: string | null;
  channel: Channel;
  item: RowItem | null;
}

export function readSaleRows(reader: TableReader): SaleRow[] {
  const readStatus = remembering(
    isNamedAs(reader.header('status'), CANCELLED_FLAG_NAMES) ? statusOfCancelledFlag : statusOf,
  );
  const [readPayment, readChannel] = [remembering(paymentMethodOf), remembering(channelOf)];

  /** Fills in what tells which sale the row belongs to, even where another part of it is wrong. */
  function readIdentity(cells: GridRow, row: SaleRow): Fault | null {
    const [company, moment] = [reader.company(cells), reader.moment(cells)];
    const [terminal, saleId] = [codeOf(reader.text(cells, 'pos')), codeOf(reader.text(cells, 'sale_id'))];
    row.terminal = terminal || null;
    row.saleId = NO_SALE_ID.test(saleId) ? null : saleId;
    if (!(moment instanceof Fault)) [row.date, row.secondOfDay] = [moment.date, moment.secondOfDay];
    if (!(company instanceof Fault)) row.companyId = company.id;
    else if (/^row_company/.test(company.code)) row.companyId = `foreign ${company.values?.value}`;

    if (overflows(reader.table, cells)) return new Fault('row_extra_cells');
    if (moment instanceof Fault) return moment;
    if (company instanceof Fault) return company;
    if (lostDigits(reader.cell(cells, 'sale_id'))) return Fault.quoting('row_id_ruined', saleId);
    return faultOfCode(saleId) ?? faultOfCode(terminal);
  }

  function readContent(cells: GridRow, row: SaleRow): Fault | null {
    const [statusText, paymentText] = [reader.text(cells, 'status'), reader.text(cells, 'payment_method')];
    const [status, amount] = [readStatus(statusText), reader.numbers.amount(reader.cell(cells, 'total'))];
    row.amount = amount instanceof Fault ? 0 : amount;
    if (!status || (status === 'refund' && row.amount > 0)) return Fault.quoting('row_status_unknown', statusText);
    if (status === 'cancelled' || status === 'unpaid') row.status = status;
    if (status === 'reversed' && row.amount >= 0) [row.status, row.isReversal] = ['cancelled', true];

    const channelText = reader.text(cells, 'channel');
    const [paymentMethod, channel, item] = [readPayment(paymentText), readChannel(channelText), readItem(cells, row)];
    row.paymentMethod = paymentMethod ?? 'other';
    row.channel = channel ?? 'counter';
    row.segment = reader.text(cells, 'segment').slice(0, MAX_SEGMENT_LENGTH) || null;
    row.item = item instanceof Fault ? null : item;
    // Tills often leave the rest of a cancelled row empty.
    if (row.status !== 'live') return null;

    const company = reader.company(cells);
    if (!(company instanceof Fault) && !company.active) return inactiveFault(company);
    if (amount instanceof Fault) return amount;
    if (paymentText === '') return new Fault('row_payment_missing');
    if (item instanceof Fault) return item;
    if (!paymentMethod) reader.warn(Fault.quoting('payment_unknown', paymentText), row.line);
    if (!channel) reader.warn(Fault.quoting('channel_unknown', channelText), row.line);
    reader.warnIfFuture(row.date, row.line);
    return null;
  }

  function readItem(cells: GridRow, { amount }: SaleRow): RowItem | Fault | null {
    const [sku, name] = [codeOf(reader.text(cells, 'sku')), reader.text(cells, 'product')];
    if (sku === '' && name === '') return null;
    const [quantityCell, priceCell] = [reader.cell(cells, 'quantity'), reader.cell(cells, 'unit_price')];
    const withoutUnit = typeof quantityCell === 'string' ? codeOf(quantityCell.replace(UNIT_SUFFIX, '')) : quantityCell;
    const quantity = isBlankNumber(quantityCell) ? ONE_UNIT : reader.numbers.scaled(withoutUnit, QUANTITY_SCALE);
    if (quantity instanceof Fault) return quantity;
    if (quantity === null || Math.abs(quantity) > MAX_QUANTITY || (quantity < 0 && amount > 0)) {
      return Fault.quoting('row_quantity_invalid', reader.text(cells, 'quantity'));
    }
    const price = isBlankNumber(priceCell) ? undefined : reader.numbers.scaled(priceCell, PRICE_SCALE);
    if (price instanceof Fault) return price;
    const listedValue = price === undefined || price === null ? null : valueOf(quantity, price);
    if (price === null || (listedValue ?? 0) > MAX_LINE_VALUE) {
      return Fault.quoting('row_amount_invalid', reader.text(cells, 'unit_price'));
    }
    return (
      faultOfCode(sku) ?? {
        sku: sku || name.slice(0, MAX_SKU_LENGTH),
        name: (name || sku).slice(0, MAX_PRODUCT_NAME_LENGTH),
        quantity: Math.abs(quantity),
        listedValue,
      }
    );
  }

  return reader.table.rows.map((cells) => {
    const row = blankRow(cells.line);
    const [identityFault, contentFault] = [readIdentity(cells, row), readContent(cells, row)];
    row.fault = identityFault ?? contentFault;
    return row;
  });
}

function blankRow(line: number): SaleRow {
  return {
    line,
    fault: null,
    companyId: '',
    date: '',
    secondOfDay: null,
    terminal: null,
    saleId: null,
    status: 'live',
    isReversal: false,
    amount: 0,
    paymentMethod: 'other',
    segment: null,
    channel: 'counter',
    item: null,
  };
}

function valueOf(quantity: number, price: number): Centavos {
  return Math.abs(divideRounded(BigInt(quantity) * BigInt(price), 10 ** (QUANTITY_SCALE + PRICE_SCALE - 2)));
}

/** A program that took the code 501 for a number writes it back as "501.0". */
function codeOf(text: string): string {
  return text.endsWith('0') ? text.replace(/^(\d+)[.,]00?$/, '$1') : text;
}

/** A spreadsheet keeps 15 digits of a number, and turns the rest into zeros. */
function lostDigits(cell: Cell): boolean {
  return cell instanceof SheetNumber && /^\d{15}0+$/.test(cell.text);
}

function faultOfCode(code: string): Fault | null {
  if (isRuinedCode(code)) return Fault.quoting('row_id_ruined', code);
  return code.length > MAX_CODE_LENGTH ? Fault.quoting('row_text_too_long', code) : null;
}
