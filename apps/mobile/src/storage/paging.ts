export const PAGE_SIZE = 40;

/** `nextCursor` is null on the last page. */
export type Page<Row, Cursor> = { rows: Row[]; nextCursor: Cursor | null };

export function createPage<Row, Cursor>(rows: Row[], nextCursor: Cursor): Page<Row, Cursor> {
  return { rows, nextCursor: rows.length < PAGE_SIZE ? null : nextCursor };
}
