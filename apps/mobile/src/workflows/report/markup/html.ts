/** Trusted markup. A plain string is text, and becomes markup only by being escaped. */
export type Html = { markup: string };

type HtmlValue = string | number | Html | HtmlValue[];

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const markups = literals.map((literal, index) => literal + toMarkup(values[index] ?? ''));
  return { markup: markups.join('') };
}
