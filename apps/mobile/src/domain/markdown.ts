/**
 * The line-based Markdown subset of bodies, notes and chat answers: headings, lists and bold.
 * Recognized text is full of characters that CommonMark would consume, so all others are literal.
 */

export type TextSpan = { text: string; isBold: boolean };

export type MarkdownBlock = { spans: TextSpan[]; followsBlankLine?: true } & (
  | { type: 'heading' | 'paragraph' }
  // `detail` holds the indented lines that follow the item. Only an item with a checkbox has `isDone`.
  | { type: 'listItem'; number: string | null; detail: string; isDone?: boolean }
);

const HEADING_PATTERN = /^#{1,6}\s+(.*)$/;
const LIST_ITEM_PATTERN = /^\s*(?:[-*•]|(\d{1,3})[.)])\s+(?:\[([ xX])\]\s*)?(.*)$/;
const BOLD_PATTERN = /\*\*([^*\s][^*]*)\*\*(?!\*)/;

function parseSpans(text: string): TextSpan[] {
  return text.split(BOLD_PATTERN).map((part, index) => ({ text: part, isBold: index % 2 === 1 }));
}

export function parseMarkdown(markdown: string): MarkdownBlock[] {
  const blocks: MarkdownBlock[] = [];
  const lines = markdown.split(/\r?\n/);
  for (const [index, line] of lines.entries()) {
    if (line.trim() === '') continue;
    const followsBlankLine = lines[index - 1]?.trim() === '' || undefined;
    const previousBlock = blocks.at(-1);
    const [, headingText] = HEADING_PATTERN.exec(line) ?? [];
    const [, number = null, checkbox, itemText] = LIST_ITEM_PATTERN.exec(line) ?? [];

    if (headingText !== undefined) {
      blocks.push({ type: 'heading', spans: parseSpans(headingText), followsBlankLine });
    } else if (itemText !== undefined) {
      const isDone = checkbox === undefined ? undefined : checkbox !== ' ';
      blocks.push({
        type: 'listItem',
        spans: parseSpans(itemText),
        number,
        detail: '',
        isDone,
        followsBlankLine,
      });
    } else if (previousBlock?.type === 'listItem' && !followsBlankLine && /^\s/.test(line)) {
      previousBlock.detail = `${previousBlock.detail}\n${line.trim()}`.trim();
    } else {
      blocks.push({ type: 'paragraph', spans: parseSpans(line.trim()), followsBlankLine });
    }
  }
  return blocks;
}

export function getBlockText({ spans }: MarkdownBlock): string {
  return spans.map(({ text }) => text).join('');
}

/** Returns the lines of `markdown` without heading, list and bold markers. */
export function listPlainLines(markdown: string): string[] {
  return parseMarkdown(markdown).flatMap((block) => {
    const text = getBlockText(block);
    return block.type === 'listItem' && block.detail ? [text, block.detail] : text;
  });
}

/** Returns `markdown` as it reads best in an app that shows plain text. */
export function toPlainText(markdown: string): string {
  return markdown
    .split('\n')
    .map((line) => line.replace(HEADING_PATTERN, '$1').replace(/^[-*] /, '• '))
    .map((line) => line.split(BOLD_PATTERN).join(''))
    .join('\n');
}
