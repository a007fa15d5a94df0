import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { MailComposeResult } from '@/device/MailComposer';
import type { FeedbackInput } from '@/domain/feedback';

export function useComposeFeedbackMutation(): UseMutationResult<
  MailComposeResult,
  Error,
  FeedbackInput
> {
  const { feedback } = useServices();
  return useMutation({ mutationFn: (input) => feedback.composeFeedback(input) });
}
