import type { FullConfig } from '@playwright/test';

/** Requests the bundle once, so that Metro's first build does not count against a test's timeout. */
export default async function buildBundle({ projects }: FullConfig) {
  const { baseURL } = projects[0].use;
  const html = await (await fetch(baseURL)).text();
  const [, bundlePath] = /<script src="([^"]+\.bundle[^"]*)"/.exec(html);
  const response = await fetch(new URL(bundlePath, baseURL));
  const body = await response.text();
  if (!response.ok) throw new Error(`the preview bundle failed to build: ${body}`);
}
