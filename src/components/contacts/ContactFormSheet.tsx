import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DiscardGuard } from '@/components/ui/DiscardGuard';
import { FieldError } from '@/components/ui/FieldError';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { ImportantContact } from '@/domain/contact';
import type { ContactInput } from '@/domain/contactSchema';
import { useAddContactMutation, useContactSchema } from '@/hooks/useContacts';

type ContactFormSheetProps = {
  isOpen: boolean;
  onAdded: (contact: ImportantContact) => void;
  onClose: () => void;
  onReopen: () => void;
};

/** Stays mounted while closed, so that the typed text survives an accidental dismissal. */
export function ContactFormSheet({
  isOpen,
  onAdded,
  onClose,
  onReopen,
}: ContactFormSheetProps): ReactElement {
  const { control, formState, handleSubmit, reset, setError, setFocus } = useForm<ContactInput>({
    resolver: zodResolver(useContactSchema(), undefined, { raw: true }),
    defaultValues: { name: '', number: '' },
  });
  const { mutate: addContact, isPending } = useAddContactMutation((message) =>
    setError('root', { message }),
  );

  const submitForm = handleSubmit((input) =>
    addContact(input, {
      onSuccess: (contact) => {
        reset();
        onAdded(contact);
      },
    }),
  );

  return (
    <>
      <Sheet title="New contact" isOpen={isOpen} onClose={onClose}>
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Name"
              placeholder="Partner, School…"
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onSubmitEditing={() => setFocus('number')}
            />
          )}
        />
        <Controller
          control={control}
          name="number"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label="Phone number"
              hint="For a number abroad, start with + and the country code."
              inputMode="tel"
              autoComplete="off"
              enterKeyHint="done"
              value={field.value}
              error={fieldState.error?.message}
              onChangeText={field.onChange}
              onSubmitEditing={() => submitForm()}
            />
          )}
        />
        <FieldError message={formState.errors.root?.message} />
        <Button
          label="Save contact"
          isBusy={formState.isSubmitting || isPending}
          onPress={submitForm}
          className="mt-2"
        />
      </Sheet>
      <DiscardGuard
        isEnabled={formState.isDirty}
        title="Discard the new contact?"
        message="You started entering a contact and haven’t saved it."
        onKeepEditing={onReopen}
      />
    </>
  );
}
