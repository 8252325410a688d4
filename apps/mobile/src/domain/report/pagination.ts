/**
 * The report breaks its own lines and pages. The print engine of iOS repeats no table header and
 * prints no page number, and Android's does not report a page count.
 */
import type { Size } from '../imageGeometry';
import { estimateTextWidth } from '../translation/textMetrics';

const A4_SIZE_PT = { width: 595, height: 842 };
const LETTER_SIZE_PT = { width: 612, height: 792 };
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** A character with its combining marks, which must stay on one line. */
const CHARACTER_PATTERN = /.\p{M}*/gu;

export type Block<Content> = { height: number; content: Content };

/** `header` is repeated on each page that holds some of `rows`. */
export type Section<Content> = { header: Block<Content>; rows: Block<Content>[] };

/** Returns points. */
export function getPaperSize(regionCode: string | null): Size {
  return regionCode && LETTER_REGION_CODES.includes(regionCode) ? LETTER_SIZE_PT : A4_SIZE_PT;
}

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  const fitsLine = (text: string): boolean => estimateTextWidth(text.trim()) <= maxWidthEm;
  const tokens = (paragraph.match(/\S+\s*/g) ?? []).flatMap((word) =>
    fitsLine(word) ? [word] : (word.match(CHARACTER_PATTERN) ?? []),
  );
  const lines: string[] = [];
  let line = '';
  for (const token of tokens) {
    if (!fitsLine(line + token)) {
      lines.push(line.trim());
      line = '';
    }
    line += token;
  }
  return [...lines, line.trim()].filter((text) => text !== '');
}

/** Breaks `text` between words, and inside a word that is wider than `maxWidthEm`. */
export function wrapText(text: string, maxWidthEm: number): string[] {
  return text.split(/[\r\n]/).flatMap((paragraph) => wrapParagraph(paragraph, maxWidthEm));
}

/** Returns the content of each page. A header never ends a page. */
export function paginateSections<Content>(
  sections: Section<Content>[],
  pageHeight: number,
): Content[][] {
  const pages: Content[][] = [];
  let page: Content[] = [];
  let usedHeight = 0;
  for (const { header, rows } of sections) {
    for (const [index, row] of rows.entries()) {
      const isPageFull = usedHeight + (index === 0 ? header.height : 0) + row.height > pageHeight;
      if (isPageFull) {
        pages.push(page);
        page = [];
        usedHeight = 0;
      }
      for (const { content, height } of index === 0 || isPageFull ? [header, row] : [row]) {
        page.push(content);
        usedHeight += height;
      }
    }
  }
  return [...pages, page];
}
