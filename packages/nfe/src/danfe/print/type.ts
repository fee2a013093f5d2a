// Setting type without a browser. Widths are those of Helvetica and Arial, in thousandths of the font's size,
// for the characters from the space to the tilde.

// prettier-ignore
const REGULAR = [
  278, 278, 355, 556, 556, 889, 667, 191, 333, 333, 389, 584, 278, 333, 278, 278, 556, 556, 556, 556, 556, 556, 556,
  556, 556, 556, 278, 278, 584, 584, 584, 556, 1015, 667, 667, 722, 722, 667, 611, 778, 722, 278, 500, 667, 556, 833,
  722, 778, 667, 778, 722, 667, 611, 722, 667, 944, 667, 667, 611, 278, 278, 278, 469, 556, 333, 556, 556, 500, 556,
  556, 278, 556, 556, 222, 222, 500, 222, 833, 556, 556, 556, 556, 333, 500, 278, 556, 500, 722, 500, 500, 500, 334,
  260, 334, 584,
];

// prettier-ignore
const BOLD = [
  278, 333, 474, 556, 556, 889, 722, 238, 333, 333, 389, 584, 278, 333, 278, 278, 556, 556, 556, 556, 556, 556, 556,
  556, 556, 556, 333, 333, 584, 584, 584, 611, 975, 722, 722, 722, 722, 667, 611, 778, 722, 278, 556, 722, 611, 833,
  722, 778, 667, 778, 722, 667, 611, 722, 667, 944, 667, 667, 611, 333, 278, 333, 584, 556, 333, 556, 611, 556, 611,
  556, 333, 611, 611, 278, 278, 556, 278, 889, 611, 611, 611, 611, 389, 556, 333, 611, 556, 778, 556, 556, 500, 389,
  280, 389, 584,
];

export interface Font {
  size: number;
  bold?: boolean;
}

function characterWidth(character: string, { size, bold }: Font): number {
  // An accented letter is as wide as its base letter.
  const code = (character > '~' ? character.normalize('NFD') : character).charCodeAt(0);
  return (((bold ? BOLD : REGULAR)[code - 32] ?? (code < 0x100 ? 500 : 1000)) * size) / 1000;
}

export function textWidth(text: string, font: Font): number {
  let width = 0;
  for (const character of text) width += characterWidth(character, font);
  return width;
}

function wrapParagraph(paragraph: string, font: Font, width: number): string[] {
  const lines: string[] = [];
  let [line, used] = ['', 0];
  for (const word of paragraph.split(/\s+/).filter(Boolean)) {
    // A word too long for any line is broken between its characters.
    const pieces = textWidth(word, font) > width ? [...word] : [word];
    pieces.forEach((piece, index) => {
      const addition = line && index === 0 ? ` ${piece}` : piece;
      const added = textWidth(addition, font);
      if (line && used + added > width) {
        lines.push(line);
        [line, used] = [piece, textWidth(piece, font)];
      } else {
        [line, used] = [line + addition, used + added];
      }
    });
  }
  return [...lines, line];
}

/** With `mostLines`, the last line takes all that is left, to be squeezed when drawn. */
export function wrapText(text: string, font: Font, width: number, mostLines = Infinity): string[] {
  const lines = text.split(/\r\n?|\n/).flatMap((paragraph) => wrapParagraph(paragraph, font, width));
  return lines.length > mostLines ? [...lines.slice(0, mostLines - 1), lines.slice(mostLines - 1).join(' ')] : lines;
}
