import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { playLightHaptic } from '@/components/ui/haptics';
import { showToast } from '@/components/ui/Toast';
import type { ImportantContact } from '@/domain/contact';
import { useAddContactMutation, usePickContactMutation } from '@/hooks/useContacts';
import type { NumberChoice, PickOutcome } from '@/services/ContactService';

import { ContactFormSheet } from './ContactFormSheet';
import { ContactSourceSheet } from './ContactSourceSheet';
import { NumberChoiceSheet } from './NumberChoiceSheet';

type OpenSheet =
  | { type: 'source'; isPickerDenied: boolean }
  | { type: 'numberChoice'; contactName: string; choices: NumberChoice[] }
  | { type: 'form' };

/** The Add button and the sheets that follow it. */
export function AddContactButton(): ReactElement {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { mutate: pickContact, isPending: isPicking } = usePickContactMutation();
  const { mutate: addContact } = useAddContactMutation(showErrorToast);

  function closeSheet(): void {
    setSheet(null);
  }

  function openForm(): void {
    setSheet({ type: 'form' });
  }

  function openPicker(): void {
    closeSheet();
    pickContact(undefined, { onSuccess: handlePickOutcome });
  }

  function handlePickOutcome(outcome: PickOutcome): void {
    if (outcome.status === 'denied') setSheet({ type: 'source', isPickerDenied: true });
    if (outcome.status !== 'picked') return;

    const { choices } = outcome;
    const [firstChoice] = choices;
    if (!firstChoice) showErrorToast('That contact has no phone number.');
    else if (choices.length === 1) addChoice(firstChoice);
    else setSheet({ type: 'numberChoice', contactName: firstChoice.name, choices });
  }

  function addChoice({ name, number }: NumberChoice): void {
    closeSheet();
    addContact({ name, number }, { onSuccess: confirmAddition });
  }

  return (
    <>
      <Button
        label="Add"
        icon="person-add"
        isBusy={isPicking}
        onPress={() => setSheet({ type: 'source', isPickerDenied: false })}
      />
      {sheet?.type === 'source' && (
        <ContactSourceSheet
          isPickerDenied={sheet.isPickerDenied}
          onPickContact={openPicker}
          onEnterNumber={openForm}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'numberChoice' && (
        <NumberChoiceSheet
          contactName={sheet.contactName}
          choices={sheet.choices}
          onSelect={addChoice}
          onClose={closeSheet}
        />
      )}
      <ContactFormSheet
        isOpen={sheet?.type === 'form'}
        onAdded={(contact) => {
          closeSheet();
          confirmAddition(contact);
        }}
        onClose={closeSheet}
        onReopen={openForm}
      />
    </>
  );
}

function confirmAddition(contact: ImportantContact): void {
  playLightHaptic();
  showToast({ variant: 'success', message: `${contact.name} added` });
}

function showErrorToast(message: string): void {
  showToast({ variant: 'error', message });
}
