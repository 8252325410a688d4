import { expect, test } from './support/fixtures';

/** Makes the sent lines differ from the photo, which shows Maya Lindqvist. */
function renamePersonInTextLines() {
  const { append } = FormData.prototype;
  FormData.prototype.append = function (name, value, ...fileName) {
    const sentValue = name === 'textLines' ? value.replace('Maya', 'Nora') : value;
    append.call(this, name, sentValue, ...fileName);
  };
}

test('the server builds the card from the lines that the phone recognized', async ({
  app,
  page,
}) => {
  await page.addInitScript(renamePersonInTextLines);
  await app.launchApp({ controls: { readsPhotoText: true, sendsTextLines: true } });

  await app.captureCard('business-card');

  await expect(app.getText('Nora Lindqvist')).toBeVisible();
  await expect(app.getText('Creative Director')).toBeVisible();
});
