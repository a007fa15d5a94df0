import { feedbackSchema } from './feedback';

describe('feedbackSchema', () => {
  it.each([
    ['10 characters', 'a'.repeat(10)],
    ['1000 characters', 'a'.repeat(1000)],
    ['1000 emoji', '🔕'.repeat(1000)],
  ])('accepts %s', (_, message) => {
    expect(feedbackSchema.safeParse({ category: null, message }).success).toBe(true);
  });

  it.each([
    ['9 characters', 'a'.repeat(9)],
    ['1001 characters', 'a'.repeat(1001)],
    ['only whitespace', ' \n'.repeat(10)],
  ])('rejects %s', (_, message) => {
    expect(feedbackSchema.safeParse({ category: null, message }).success).toBe(false);
  });
});
