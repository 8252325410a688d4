import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { openChat, speakQuestion } from '@dev/testing/chat';
import { advanceTime, settleApp } from '@dev/testing/renderApp';

describe('typing', () => {
  test('a typed question is answered without speech', async () => {
    const { pressButton, speakText, typeText } = await openChat();
    await typeText('Question', 'Tax?');

    await pressButton('Send');

    expect(screen.getByText('Stub answer to: Tax?')).toBeOnTheScreen();
    expect(speakText).not.toHaveBeenCalled();
  });

  test('a screen reader is told the answer and nothing else', async () => {
    const { pressButton } = await openChat();
    const announceText = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();

    await pressButton('What did I buy?');

    expect(announceText.mock.calls).toEqual([['Stub answer to: What did I buy?']]);
  });

  test('a question times out after 20 seconds', async () => {
    const { apiStub, pressButton } = await openChat();
    apiStub.setState({ mode: 'noReply' });
    await pressButton('What did I buy?');

    await advanceTime(20_000);

    expect(screen.getByRole('alert')).toHaveTextContent(/That took too long/);
  });

  test('a failed question can be retried after leaving the screen', async () => {
    const { apiStub, pressButton, reopenChat } = await openChat();
    apiStub.setState({ mode: 'serverError' });
    await pressButton('What did I buy?');
    await reopenChat();
    apiStub.setState({ mode: 'normal' });

    await pressButton('Retry');

    expect(screen.getByText('Stub answer to: What did I buy?')).toBeOnTheScreen();
  });

  test('a failed question keeps its Retry after a later question', async () => {
    const { apiStub, pressButton, typeText } = await openChat();
    apiStub.setState({ mode: 'serverError' });
    await pressButton('What did I buy?');
    apiStub.setState({ mode: 'normal' });
    await typeText('Question', 'Tax?');
    await pressButton('Send');

    await pressButton('Retry');

    expect(screen.getByText('Stub answer to: What did I buy?')).toBeOnTheScreen();
  });

  test('a double tap sends one question', async () => {
    await openChat();
    const suggestion = screen.getByRole('button', { name: 'What did I buy?' });

    fireEvent.press(suggestion);
    fireEvent.press(suggestion);
    await settleApp();

    expect(screen.getAllByText('What did I buy?')).toHaveLength(1);
  });

  test('a question that is still being answered does not look failed on return', async () => {
    const { apiStub, pressButton, reopenChat } = await openChat();
    apiStub.setState({ mode: 'noReply' });
    await pressButton('What did I buy?');

    await reopenChat();

    expect(screen.getByText('Looking at your capture')).toBeOnTheScreen();
  });

  test('a draft typed offline is kept until it can be sent', async () => {
    const { pressButton, reopenChat, setDeviceState, typeText } = await openChat();
    await setDeviceState({ isOnline: false });
    await typeText('Question', 'Tax?');
    await pressButton('Send');
    expect(screen.getByText('Offline')).toBeOnTheScreen();
    await reopenChat();
    await setDeviceState({ isOnline: true });

    await pressButton('Send');

    expect(screen.getByText('Stub answer to: Tax?')).toBeOnTheScreen();
  });
});

describe('an answer', () => {
  test('names the fields that it came from', async () => {
    const { apiStub, pressButton } = await openChat();
    apiStub.setState({ chatReply: { sourceFields: ['total'] } });

    await pressButton('What did I buy?');

    expect(screen.getByText('From your card: Total')).toBeOnTheScreen();
  });

  test('warns, also aloud, of a value that the card flags', async () => {
    const { apiStub, speakText } = await openChat('granted', ['total']);
    apiStub.setState({ chatReply: { sourceFields: ['total'] } });
    const warning = 'May be misread: Total. Compare with the photo.';

    await speakQuestion();

    expect(screen.getByText(warning)).toBeOnTheScreen();
    expect(speakText).toHaveBeenCalledWith(expect.stringContaining(warning), 'en');
  });

  test('shows its action as done, also after leaving the screen', async () => {
    const { apiStub, pressButton, reopenChat } = await openChat();
    const action = { type: 'createEvent', title: 'Tasting', start: '2027-03-06T18:00' };
    apiStub.setState({ chatReply: { action: { ...action, recipient: null } } });
    await pressButton('What did I buy?');

    await pressButton('Add to calendar');
    await reopenChat();

    expect(screen.getByRole('button', { name: 'See event' })).toBeOnTheScreen();
  });
});
