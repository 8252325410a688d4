const HOST = String.raw`(?:[\p{L}\p{M}\p{N}-]+\.)+\p{L}[\p{L}\p{M}\p{N}-]+(?::\d{1,5})?`;
/** Admits no user name, which can make an address seem to have another host. */
const WEB_ADDRESS_PATTERN = new RegExp(String.raw`^(?:(https?)://)?(${HOST}(?:[/?#]\S*)?)$`, 'iu');

/** Returns the absolute http or https URL of a printed web address, or null for any other text. */
export function toWebUrl(text: string): string | null {
  const match = WEB_ADDRESS_PATTERN.exec(text);
  if (!match) return null;
  const [, scheme = 'https', hostAndPath] = match;
  return `${scheme.toLowerCase()}://${hostAndPath}`;
}
