import { getInitial, getPickedContactName, MAX_CONTACT_NAME_LENGTH } from './contact';

describe('getPickedContactName', () => {
  it.each(['', ' ', '\u200e'])('returns the number for the blank name %j', (name) => {
    expect(getPickedContactName(name, '+44 7400 123456')).toBe('+44 7400 123456');
  });

  it('truncates a long name between code points', () => {
    const name = getPickedContactName('🏥'.repeat(MAX_CONTACT_NAME_LENGTH + 1), '111');

    expect(name).toBe('🏥'.repeat(MAX_CONTACT_NAME_LENGTH));
  });
});

describe('getInitial', () => {
  it.each([
    ['école', 'É'],
    ['🏥 Clinic', 'C'],
    ['学校', '学'],
    ['+44 7400 123456', null],
  ])('maps "%s" to %p', (name, expectedInitial) => {
    expect(getInitial(name)).toBe(expectedInitial);
  });
});
