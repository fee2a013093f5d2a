import { lineCount, PADDING, rowHeight, sliceRow, totalHeight, type Row, type Section } from './rows';

/** A row with more lines than this, such as long notes, may be split between sheets. */
const MOST_UNSPLIT_LINES = 16;

/** Deals the sections' rows out to sheets that have `firstRoom` and then `laterRoom` points for them. */
export function paginate(sections: Section[], firstRoom: number, laterRoom: number): Row[][] {
  let sheet: Row[] = [];
  let room = firstRoom;
  const sheets = [sheet];

  for (const section of sections) {
    // A heading is placed only together with a row, so that none is left alone at the foot of a sheet.
    let heading = section.heading;
    const place = (row: Row): void => {
      sheet.push(...heading, row);
      room -= totalHeight([...heading, row]);
      heading = [];
    };
    for (let row of section.rows) {
      while (totalHeight(heading) + rowHeight(row) > room) {
        const fitting = Math.floor((room - totalHeight(heading) - 2 * PADDING) / row.lineHeight);
        if (lineCount(row) > MOST_UNSPLIT_LINES && fitting >= 3) {
          place(sliceRow(row, 0, fitting));
          row = sliceRow(row, fitting);
        }
        sheet = [];
        sheets.push(sheet);
        room = laterRoom;
        heading = section.heading;
      }
      place(row);
    }
  }
  return sheets;
}
