import { textWidth, type Font } from './type';

// SVG elements. Every length is in points.

export type Alignment = 'start' | 'middle' | 'end';

export interface Line {
  text: string;
  font: Font;
  align?: Alignment;
}

export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function rounded(length: number): number {
  return Math.round(length * 100) / 100;
}

/**
 * One line in the room from `left` to `left + width`. A line that nearly fills it has its length pinned, so that it
 * stays inside on a device that substitutes a wider font. One that is too long is squeezed, never cut.
 */
export function drawLine({ text, font, align = 'start' }: Line, left: number, baseline: number, width: number): string {
  if (!text) return '';
  const natural = textWidth(text, font);
  const attributes = [
    `x="${rounded(left + { start: 0, middle: width / 2, end: width }[align])}"`,
    `y="${rounded(baseline)}"`,
    `font-size="${font.size}"`,
    font.bold && 'font-weight="bold"',
    align !== 'start' && `text-anchor="${align}"`,
    natural > 0.75 * width && `textLength="${rounded(Math.min(natural, width))}" lengthAdjust="spacingAndGlyphs"`,
  ];
  return `<text ${attributes.filter(Boolean).join(' ')}>${escapeMarkup(text)}</text>`;
}

export function drawBox(left: number, top: number, width: number, height: number): string {
  return `<rect x="${rounded(left)}" y="${rounded(top)}" width="${rounded(width)}" height="${rounded(height)}"/>`;
}

export function drawDashes(left: number, top: number, width: number): string {
  return `<path class="dashes" d="M${rounded(left)} ${rounded(top)}h${rounded(width)}"/>`;
}

export function drawRule(left: number, top: number, across: number, down: number): string {
  return `<path class="rule" d="M${rounded(left)} ${rounded(top)}l${rounded(across)} ${rounded(down)}"/>`;
}
