import { encodeAccessKey } from '../barcode';
import type { Danfe, DanfeHeader, DanfeMark } from '../types';
import { DANFE_WORDING } from '../wording';
import {
  drawRows,
  fieldRow,
  FORM_WIDTH,
  LABEL_FONT,
  MARGIN,
  PADDING,
  PAPER,
  totalHeight,
  wrappedLines,
  type Row,
} from './rows';
import { drawBox, drawDashes, drawLine, type Line } from './shapes';

// The parts with a fixed place: the receipt stub, the header of every sheet, and the marks.

export const STUB_HEIGHT = 54;
const IDENTITY_HEIGHT = 92;
const ISSUER_WIDTH = 0.37 * FORM_WIDTH;
const TITLE_WIDTH = 0.17 * FORM_WIDTH;
const KEY_WIDTH = 0.46 * FORM_WIDTH;
const LEADING = 1.2;

function centred(text: string, size: number, bold = false): Line {
  return { text, font: { size, bold }, align: 'middle' };
}

function drawStack(lines: Line[], left: number, top: number, width: number, height: number): string {
  let baseline = top + (height - lines.reduce((sum, line) => sum + LEADING * line.font.size, 0)) / 2;
  return lines
    .map((line) => {
      baseline += LEADING * line.font.size;
      return drawLine(line, left + PADDING, baseline - 0.25 * line.font.size, width - 2 * PADDING);
    })
    .join('');
}

function drawLabelledBox(label: string, left: number, top: number, width: number, height: number): string {
  const line = { text: label, font: LABEL_FONT };
  return drawBox(left, top, width, height) + drawLine(line, left + PADDING, top + 6.7, width - 2 * PADDING);
}

export function drawStub({ receipt, header }: Danfe): string {
  const [top, width, half] = [MARGIN, 0.82 * FORM_WIDTH, 23];
  const numbers = [centred('NF-e', 12, true), centred(header.number, 9, true), centred(header.series, 9, true)];
  return [
    drawBox(MARGIN, top, width, half),
    drawStack(wrappedLines({ text: receipt, font: { size: 6 } }, width, 3), MARGIN, top, width, half),
    drawLabelledBox('DATA DE RECEBIMENTO', MARGIN, top + half, 100, half),
    drawLabelledBox('IDENTIFICAÇÃO E ASSINATURA DO RECEBEDOR', MARGIN + 100, top + half, width - 100, half),
    drawBox(MARGIN + width, top, FORM_WIDTH - width, 2 * half),
    drawStack(numbers, MARGIN + width, top, FORM_WIDTH - width, 2 * half),
    drawDashes(MARGIN, top + 2 * half + 4, FORM_WIDTH),
  ].join('');
}

function drawIssuer({ issuerName, issuerAddress }: DanfeHeader, top: number): string {
  const lines = [
    ...wrappedLines(centred(issuerName, 10, true), ISSUER_WIDTH, 3),
    centred('', 2),
    ...issuerAddress.flatMap((text, index) => wrappedLines(centred(text, 7), ISSUER_WIDTH, index === 0 ? 2 : 1)),
  ];
  return (
    drawLabelledBox(DANFE_WORDING.issuer, MARGIN, top, ISSUER_WIDTH, IDENTITY_HEIGHT) +
    drawStack(lines, MARGIN, top + 8, ISSUER_WIDTH, IDENTITY_HEIGHT - 8)
  );
}

function drawTitle(header: DanfeHeader, top: number, sheetLabel: string): string {
  const left = MARGIN + ISSUER_WIDTH;
  const name = [
    centred(DANFE_WORDING.name, 13, true),
    ...wrappedLines(centred(DANFE_WORDING.fullName, 7), TITLE_WIDTH),
  ];
  const directions = DANFE_WORDING.directions.map((text) => ({ text, font: { size: 7 } }));
  const numbers = [centred(header.number, 9, true), centred(header.series, 8, true), centred(sheetLabel, 8, true)];
  return [
    drawBox(left, top, TITLE_WIDTH, IDENTITY_HEIGHT),
    drawStack(name, left, top + 1, TITLE_WIDTH, 35),
    drawStack(directions, left + 8, top + 37, 60, 19),
    drawBox(left + 68, top + 38, 16, 17),
    drawStack([centred(header.direction, 11, true)], left + 68, top + 38, 16, 17),
    drawStack(numbers, left, top + 58, TITLE_WIDTH, 33),
  ].join('');
}

function drawKey({ accessKey, keyGroups }: DanfeHeader, top: number): string {
  const left = MARGIN + ISSUER_WIDTH + TITLE_WIDTH;
  const { modules, path } = encodeAccessKey(accessKey);
  const placement = `translate(${left + 1} ${top + 4}) scale(${(KEY_WIDTH - 2) / modules} 34)`;
  return [
    drawBox(left, top, KEY_WIDTH, IDENTITY_HEIGHT),
    `<path transform="${placement}" d="${path}"/>`,
    drawLabelledBox(DANFE_WORDING.accessKey, left, top + 42, KEY_WIDTH, 22),
    drawStack([centred(keyGroups.join(' '), 8.4, true)], left, top + 50, KEY_WIDTH, 13),
    drawStack(wrappedLines(centred(DANFE_WORDING.lookUp, 7), KEY_WIDTH - 24), left, top + 64, KEY_WIDTH, 28),
  ].join('');
}

function markRow({ stamp, explanation }: DanfeMark): Row {
  const lines = [centred(`${stamp} - ${explanation}`, 10, true)];
  return { cells: [{ width: FORM_WIDTH, lines }], lineHeight: 11, frame: 'boxes' };
}

/** The marks across the sheet, drawn first so that they cover nothing. */
export function drawWatermarks(marks: DanfeMark[]): string {
  const stamps = marks.map(({ stamp }) => centred(stamp, 64, true));
  const turn = `rotate(-40 ${PAPER.width / 2} ${PAPER.height / 2})`;
  return `<g class="watermark" transform="${turn}">${drawStack(stamps, -50, 0, PAPER.width + 100, PAPER.height)}</g>`;
}

export interface Letterhead {
  height: number;
  draw: (top: number, sheetLabel: string) => string;
}

export function letterheadOf({ header, marks }: Danfe): Letterhead {
  const rows = [...header.rows.map((fields) => fieldRow(fields, 3)), ...marks.map(markRow)];
  return {
    height: IDENTITY_HEIGHT + totalHeight(rows),
    draw: (top, sheetLabel) =>
      drawIssuer(header, top) +
      drawTitle(header, top, sheetLabel) +
      drawKey(header, top) +
      drawRows(rows, top + IDENTITY_HEIGHT),
  };
}
