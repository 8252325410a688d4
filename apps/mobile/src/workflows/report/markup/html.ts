/**
 * Trusted markup. A plain string is text, and becomes markup only by being escaped. The chunks are
 * joined once, since joining at each level of nesting would copy every image.
 */
export type Html = { chunks: string[] };

type HtmlValue = string | number | Html | HtmlValue[];

function listChunks(value: HtmlValue): string[] {
  if (Array.isArray(value)) return value.flatMap(listChunks);
  if (typeof value === 'object') return value.chunks;
  return [String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)];
}

/** A template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return {
    chunks: literals.flatMap((literal, index) => [literal, ...listChunks(values[index] ?? [])]),
  };
}
