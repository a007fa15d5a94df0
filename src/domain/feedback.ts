import { z } from 'zod/v3';

import { countCharacters } from './text';

const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 1000;

export const FEEDBACK_CATEGORIES = ['bug', 'idea', 'other'] as const;

export type FeedbackCategory = (typeof FEEDBACK_CATEGORIES)[number];

export const CATEGORY_LABELS: Record<FeedbackCategory, string> = {
  bug: 'Bug',
  idea: 'Idea',
  other: 'Other',
};

export const feedbackSchema = z.object({
  category: z.enum(FEEDBACK_CATEGORIES).nullable(),
  message: z
    .string()
    .trim()
    .refine(
      (message) => countCharacters(message) >= MIN_FEEDBACK_LENGTH,
      `Write at least ${MIN_FEEDBACK_LENGTH} characters.`,
    )
    .refine(
      (message) => countCharacters(message) <= MAX_FEEDBACK_LENGTH,
      `Use ${MAX_FEEDBACK_LENGTH} characters or fewer.`,
    ),
});

export type FeedbackInput = z.infer<typeof feedbackSchema>;
