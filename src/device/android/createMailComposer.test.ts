import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import { createMailComposer } from './createMailComposer';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const RECIPIENT = 'feedback@example.com';
const DRAFT = { subject: 'Sotto feedback', body: 'Wi-Fi & zones\n\n100% <great> 🔕' };

beforeEach(() => jest.resetAllMocks());

describe('composeMail', () => {
  it('opens the composer with the draft as unescaped plain text', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(true);

    const result = await createMailComposer(RECIPIENT).composeMail(DRAFT);

    expect(result).toBe('opened');
    expect(composeAsync).toHaveBeenCalledWith({ ...DRAFT, recipients: [RECIPIENT], isHtml: false });
  });

  it('returns noMailApp when no app handles mail', async () => {
    jest.mocked(isAvailableAsync).mockResolvedValue(false);

    const result = await createMailComposer(RECIPIENT).composeMail(DRAFT);

    expect(result).toBe('noMailApp');
    expect(composeAsync).not.toHaveBeenCalled();
  });
});
