import type { TestApp } from '@test/createTestApp';
import { pressControl, renderApp } from '@test/renderApp';
import { fireEventAsync, screen } from '@testing-library/react-native';

const VALID_MESSAGE = 'Pause a zone\njust for today & tomorrow 🔕';

async function writeFeedback(message: string): Promise<TestApp> {
  const app = await renderApp();
  await pressControl('button', /^Feedback/);
  await fireEventAsync.changeText(await screen.findByLabelText('Message'), message);
  return app;
}

describe('the message field', () => {
  it('counts an emoji as one character', async () => {
    await writeFeedback('Hi 🔕');

    expect(screen.getByText('4/1000')).toBeOnTheScreen();
  });

  it('does not count surrounding spaces', async () => {
    await writeFeedback('hi          ');

    expect(screen.getByText('2/1000')).toBeOnTheScreen();
  });

  it('shows no error while a short message is being typed', async () => {
    await writeFeedback('Hi');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('flags an over-long message without truncating it', async () => {
    await writeFeedback('a'.repeat(1001));

    expect(screen.getByText('Use 1000 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('a'.repeat(1001));
  });
});

describe('Send', () => {
  it('rejects a short message', async () => {
    const app = await writeFeedback('Hi');

    await pressControl('button', 'Send');

    expect(screen.getByText('Write at least 10 characters.')).toBeOnTheScreen();
    expect(app.device.mailComposer.drafts).toEqual([]);
  });

  it('opens the composer with the message and nothing else', async () => {
    const app = await writeFeedback(VALID_MESSAGE);

    await pressControl('button', 'Send');

    expect(app.device.mailComposer.drafts).toEqual([
      { subject: 'Sotto feedback', body: VALID_MESSAGE },
    ]);
  });

  it('puts the category in the subject', async () => {
    const app = await writeFeedback(VALID_MESSAGE);
    await pressControl('radio', 'Idea');

    await pressControl('button', 'Send');

    expect(app.device.mailComposer.drafts).toMatchObject([{ subject: 'Sotto feedback: Idea' }]);
  });

  it('omits a category that was pressed twice', async () => {
    const app = await writeFeedback(VALID_MESSAGE);
    await pressControl('radio', 'Idea');
    await pressControl('radio', 'Idea');

    await pressControl('button', 'Send');

    expect(app.device.mailComposer.drafts).toMatchObject([{ subject: 'Sotto feedback' }]);
  });

  it.each([
    { hasMailApp: true, expectedText: 'Opened in your mail app' },
    { hasMailApp: false, expectedText: 'No mail app found. Set one up first.' },
  ])('keeps the draft after "$expectedText"', async ({ hasMailApp, expectedText }) => {
    const app = await writeFeedback(VALID_MESSAGE);
    app.device.mailComposer.hasMailApp = hasMailApp;

    await pressControl('button', 'Send');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(VALID_MESSAGE);
  });

  it('offers to clear the draft after the composer has opened', async () => {
    await writeFeedback(VALID_MESSAGE);
    await pressControl('button', 'Send');

    await pressControl('button', 'Clear draft');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });
});

describe('Back', () => {
  it('leaves at once without a draft', async () => {
    await writeFeedback('');

    await pressControl('button', 'Back');

    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  it('keeps the draft on "Keep editing"', async () => {
    await writeFeedback(VALID_MESSAGE);

    await pressControl('button', 'Back');
    await pressControl('button', 'Keep editing');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue(VALID_MESSAGE);
  });

  it('leaves on "Discard"', async () => {
    await writeFeedback(VALID_MESSAGE);

    await pressControl('button', 'Back');
    await pressControl('button', 'Discard');

    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});
