// iOS is reported to split rows and not to repeat a table's header, so the report breaks its own
// pages. Room is counted in rows, whose height reportStyles.js fixes.
const ROWS_PER_PAGE = 31;
const ROWS_FOR_OVERVIEW = 5;
const ROWS_FOR_TABLE_HEADING = 3;
const FEWEST_ROWS_UNDER_A_HEADING = 2;

// Gives the pages, each a list of tables. A table that does not fit goes on over the page.
export function paginate(tables) {
  const pages = [[]];
  let room = ROWS_PER_PAGE - ROWS_FOR_OVERVIEW;

  for (const table of tables) {
    const waiting = [...table.rows];
    while (waiting.length > 0) {
      if (room < ROWS_FOR_TABLE_HEADING + FEWEST_ROWS_UNDER_A_HEADING) {
        pages.push([]);
        room = ROWS_PER_PAGE;
      }
      room -= ROWS_FOR_TABLE_HEADING;
      const wouldStrandTotal = waiting.length === room + 1;
      const rows = waiting.splice(0, wouldStrandTotal ? room - 1 : room);
      room -= rows.length;
      pages.at(-1).push({ ...table, rows });
    }
  }
  return pages;
}
