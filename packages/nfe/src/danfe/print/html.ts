import type { Danfe } from '../types';
import { drawStub, drawWatermarks, letterheadOf, STUB_HEIGHT } from './letterhead';
import { paginate } from './paginate';
import { drawRows, MARGIN, PAPER, sectionOf, totalHeight } from './rows';
import { escapeMarkup } from './shapes';

/** A little shorter than the paper, so that no engine's rounding spills a sheet on to a blank page. */
const SHEET_HEIGHT = PAPER.height - 12;
const FOOT = SHEET_HEIGHT - 8;

// The media query fits a sheet to US Letter, which Android offers by default in some languages.
const STYLE = `
@page { size: A4; margin: 0 }
html, body { margin: 0; background: #fff }
section { page-break-inside: avoid }
section + section { page-break-before: always }
svg { display: block; width: 100%; margin: 0 auto; font-family: Helvetica, Arial, sans-serif; text-rendering: geometricPrecision }
@media print and (min-aspect-ratio: 3/4) { svg { width: 92% } }
rect, .rule, .dashes { fill: none; stroke: #000; stroke-width: .5 }
.dashes { stroke: #777; stroke-width: .3; stroke-dasharray: 2 1.5 }
.watermark { fill: #f0bcbc }
`;

/**
 * The DANFE as an HTML page to print, with no script and nothing to fetch. Web views differ in how they break
 * pages, repeat headers and enlarge small text, and none can write "sheet n/N" in a box. So the lines and the sheets
 * are broken here, and each sheet is one SVG picture with real text.
 */
export function printableDanfe(danfe: Danfe): string {
  const letterhead = letterheadOf(danfe);
  const room = FOOT - MARGIN - letterhead.height;
  const sheets = paginate(danfe.blocks.map(sectionOf), room - STUB_HEIGHT, room).map((rows, index, all) => {
    const top = index === 0 ? MARGIN + STUB_HEIGHT : MARGIN;
    const rowsTop = top + letterhead.height;
    return [
      `<section><svg viewBox="0 0 ${PAPER.width} ${SHEET_HEIGHT}">`,
      drawWatermarks(danfe.marks),
      index === 0 ? drawStub(danfe) : '',
      letterhead.draw(top, `FOLHA ${index + 1}/${all.length}`),
      drawRows(rows, rowsTop, FOOT - rowsTop - totalHeight(rows)),
      '</svg></section>',
    ].join('');
  });
  return [
    '<!DOCTYPE html><html lang="pt-BR"><head><meta charset="utf-8">',
    `<title>DANFE ${escapeMarkup(danfe.header.accessKey)}</title><style>${STYLE}</style></head><body>`,
    ...sheets,
    '</body></html>',
  ].join('\n');
}
