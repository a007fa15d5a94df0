import type { MailComposer, MailComposeResult } from '@/device/MailComposer';
import { CATEGORY_LABELS, type FeedbackInput, feedbackSchema } from '@/domain/feedback';
import { parseInput } from '@/domain/validation';

export class FeedbackService {
  constructor(private readonly mailComposer: MailComposer) {}

  /** Opens the mail app with the user's message and nothing else. */
  async composeFeedback(input: FeedbackInput): Promise<MailComposeResult> {
    const { category, message } = parseInput(feedbackSchema, input);
    const subject = category ? `Sotto feedback: ${CATEGORY_LABELS[category]}` : 'Sotto feedback';
    return this.mailComposer.composeMail({ subject, body: message });
  }
}
