import { expect } from '@playwright/test';

import type { PreviewApp } from './previewApp';

/** Holds the button down until Chromium's fake microphone has played its four-second question. */
export async function holdMicrophone(app: PreviewApp) {
  const microphoneButton = app.getButton('Hold to talk');
  await expect(microphoneButton).toBeEnabled();
  await microphoneButton.hover();
  await app.page.mouse.down();
  await expect(app.page.getByRole('timer')).toHaveText(/^0:(0[4-9]|[12]\d)$/);
}
