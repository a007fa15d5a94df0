import { createContactPicker } from './createContactPicker';

const mockRequestPermissions = jest.fn();
const mockPresentPicker = jest.fn();

jest.mock('expo-contacts', () => ({
  requestPermissionsAsync: () => mockRequestPermissions(),
  Contact: { presentPicker: () => mockPresentPicker() },
}));

const picker = createContactPicker();

function setPickedContact(name: string | null, phones: { label?: string; number?: string }[]) {
  mockPresentPicker.mockResolvedValue({
    getFullName: async () => name,
    getPhones: async () => phones,
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockRequestPermissions.mockResolvedValue({ granted: true });
});

describe('pickContact', () => {
  it('returns denied without opening the picker when the permission is refused', async () => {
    mockRequestPermissions.mockResolvedValue({ granted: false });

    expect(await picker.pickContact()).toEqual({ status: 'denied' });
    expect(mockPresentPicker).not.toHaveBeenCalled();
  });

  it('returns cancelled when the picker closes without a contact', async () => {
    mockPresentPicker.mockResolvedValue(null);

    expect(await picker.pickContact()).toEqual({ status: 'cancelled' });
  });

  it('returns every number with a readable label', async () => {
    setPickedContact('Ada', [
      { label: 'workMobile', number: '07400 123456' },
      { label: 'boat', number: '07400 123457' },
      { number: '07400 123458' },
    ]);

    expect(await picker.pickContact()).toEqual({
      status: 'picked',
      name: 'Ada',
      numbers: [
        { label: 'Work mobile', number: '07400 123456' },
        { label: 'boat', number: '07400 123457' },
        { label: null, number: '07400 123458' },
      ],
    });
  });

  it('omits a phone entry without a number', async () => {
    setPickedContact('Ada', [{ label: 'home' }]);

    expect(await picker.pickContact()).toMatchObject({ numbers: [] });
  });

  it('returns an empty name for a contact without one', async () => {
    setPickedContact(null, []);

    expect(await picker.pickContact()).toMatchObject({ name: '' });
  });
});
