import { createTestApp } from '@test/createTestApp';
import { DAYCARE_CONTACT } from '@test/fixtures';

describe('addContact', () => {
  it('stores digits and a formatted number', async () => {
    const app = await createTestApp();

    await app.services.contacts.addContact({ name: ' Daycare ', number: '07400 123456' });

    expect(app.services.contacts.listContacts()).toMatchObject([
      { name: 'Daycare', number: '447400123456', displayNumber: '+44 7400 123456' },
    ]);
  });

  it.each([
    ['an empty name', { name: ' ', number: '07400 111222' }, 'Give this contact a name.'],
    ['an empty number', { name: 'School', number: ' ' }, 'Enter a phone number.'],
    [
      'text as the number',
      { name: 'School', number: 'call me' },
      'This doesn’t look like a phone number.',
    ],
    [
      'a duplicate in another format',
      { name: 'School', number: '07400 123456' },
      'This number is already saved as Daycare.',
    ],
  ])('rejects %s', async (_, input, expectedMessage) => {
    const app = await createTestApp();
    await app.services.contacts.addContact(DAYCARE_CONTACT);

    await expect(app.services.contacts.addContact(input)).rejects.toThrow(expectedMessage);
  });
});

describe('listContacts', () => {
  it('sorts without regard to case or accents', async () => {
    const app = await createTestApp();
    await app.services.contacts.addContact({ name: 'Vet', number: '07400 000001' });
    await app.services.contacts.addContact({ name: 'école', number: '07400 000002' });

    expect(app.services.contacts.listContacts().map(({ name }) => name)).toEqual(['école', 'Vet']);
  });
});

describe('pickContact', () => {
  it.each([
    ['a repeat of a number in another format', '+44 (0)7400-123456'],
    ['a value that is no phone number', '*#06#'],
  ])('omits %s', async (_, secondNumber) => {
    const app = await createTestApp();
    app.device.contactPicker.respondToPicker = async () => ({
      status: 'picked',
      name: 'Daycare',
      numbers: [
        { label: 'Mobile', number: '07400 123456' },
        { label: null, number: secondNumber },
      ],
    });

    expect(await app.services.contacts.pickContact()).toEqual({
      status: 'picked',
      choices: [{ name: 'Daycare', number: '+44 7400 123456', label: 'Mobile', isSaved: false }],
    });
  });
});
