import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { CategoryPicker } from '@/components/feedback/CategoryPicker';
import { MailNotice } from '@/components/feedback/MailNotice';
import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/Toast';
import type { MailComposeResult } from '@/device/MailComposer';
import { type FeedbackInput, feedbackSchema, MAX_FEEDBACK_LENGTH } from '@/domain/feedback';
import { countCharacters } from '@/domain/text';
import { useComposeFeedbackMutation } from '@/hooks/useFeedback';
import type { RootScreenProps } from '@/navigation/routes';

export function FeedbackScreen({ navigation }: RootScreenProps<'Feedback'>): ReactElement {
  const composeMutation = useComposeFeedbackMutation();
  const { control, formState, handleSubmit, reset } = useForm<FeedbackInput>({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { category: null, message: '' },
    mode: 'onChange',
  });
  const { errors, isSubmitted } = formState;
  const message = useWatch({ control, name: 'message' });
  const characterCount = countCharacters(message.trim());
  const hasOpenedComposer = composeMutation.data === 'opened';
  // Every message starts out too short, so that error waits for Send.
  const isErrorVisible = isSubmitted || characterCount > MAX_FEEDBACK_LENGTH;

  const submitForm = handleSubmit((input) =>
    composeMutation.mutate(input, { onSuccess: reportMissingMailApp }),
  );

  function sendFeedback(): void {
    // On a small screen, the keyboard would cover the error below the message.
    Keyboard.dismiss();
    void submitForm();
  }

  function clearDraft(): void {
    reset();
    composeMutation.reset();
  }

  return (
    <Screen
      footer={
        <Button
          label="Send"
          icon="paper-plane"
          isBusy={composeMutation.isPending}
          onPress={sendFeedback}
        />
      }
    >
      <ScreenHeader
        title="Feedback"
        subtitle="Tell us what to improve"
        onBack={navigation.goBack}
      />
      <Controller
        control={control}
        name="category"
        render={({ field }) => <CategoryPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="message"
        render={({ field }) => (
          <TextField
            multiline
            label="Message"
            placeholder="What happened, or what would make Sotto better?"
            characterCount={characterCount}
            counterLimit={MAX_FEEDBACK_LENGTH}
            value={field.value}
            error={isErrorVisible ? errors.message?.message : undefined}
            onChangeText={field.onChange}
          />
        )}
      />
      <MailNotice hasOpenedComposer={hasOpenedComposer} onClearDraft={clearDraft} />
      <DiscardGuard
        isEnabled={characterCount > 0}
        title="Discard your draft?"
        message={
          hasOpenedComposer
            ? 'This doesn’t affect the copy in your mail app.'
            : 'What you wrote will be lost.'
        }
      />
    </Screen>
  );
}

function reportMissingMailApp(result: MailComposeResult): void {
  if (result !== 'noMailApp') return;
  showToast({ variant: 'error', message: 'No mail app found. Set one up first.' });
}
