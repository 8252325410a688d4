import { expect, test } from '../support/fixtures';
import { holdMicrophone } from '../support/microphone';

const QUOTE = 'The garden reopens on 6 March with new raised beds and a larger greenhouse.';
const EMPTY_ACTION = { title: null, start: null, allDay: false, recipient: null };

async function askQuestion(app, question, { action, ...reply }) {
  await app.stubApi({ chatReply: { ...reply, action: action && { ...EMPTY_ACTION, ...action } } });
  await app.page.getByRole('textbox', { name: 'Question' }).fill(question);
  await app.pressButton('Send');
  await expect(app.getText(question)).toBeVisible();
  await expect(app.getButton('Hold to talk')).toBeEnabled();
}

test('answers with a quote and an action', async ({ app }) => {
  await app.launchApp();
  await app.captureCard('document');
  await app.pressButton('Ask');
  await askQuestion(app, 'When does the garden reopen?', {
    answer: `The date given is Saturday 6 March.\n\n“${QUOTE}”`,
    quotes: [QUOTE],
    action: {
      type: 'createEvent',
      title: 'Garden reopens',
      start: '2027-03-06T00:00',
      allDay: true,
    },
  });
  await askQuestion(app, 'Can I bring my dog?', {
    answer: "I couldn't find that in the photo. You could ask garden@example.com.",
    isAnswered: false,
    action: { type: 'email', recipient: 'garden@example.com' },
  });
  await app.saveScreenshots('chat-sources');

  await app.pressButton(/^From your photo/);
  await app.saveScreenshots('chat-quote-photo');
  await app.pressButton('Close');

  await app.pressButton('Add to calendar');
  await expect(app.getButton('See event')).toBeVisible();
  await app.saveScreenshots('chat-action-done');
});

test('answers from the card after a failed question', async ({ app, page }) => {
  const spokenText =
    'Remind me next Tuesday morning to send Maya the revised proposal for the studio';
  await app.launchApp({ device: { hasSpeechRecognizer: true, spokenText } });
  await app.stubApi({ kind: 'businessCard' });
  await app.captureCard('business-card');
  await app.pressButton('Ask');
  await app.stubApi({ mode: 'serverError' });
  await askQuestion(app, 'Where is the studio?', {});
  await app.stubApi({ mode: 'normal' });
  await askQuestion(app, 'Call them', {
    answer: 'The number is +1 415-555-0142.',
    sourceFields: ['phones'],
    action: { type: 'call' },
  });
  await app.saveScreenshots('chat-earlier-failure');

  await askQuestion(app, 'Remind me tomorrow', {
    answer: 'Tap below to set a reminder.',
    action: { type: 'createReminder', start: '2027-01-10T00:00', allDay: true },
  });
  await holdMicrophone(app);
  await app.saveScreenshots('chat-listening');
  await page.mouse.up();
});
