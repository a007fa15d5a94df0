import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import type { ImportantContact } from '@/domain/contact';
import type { ContactInput, ContactSchema } from '@/domain/contactSchema';
import { InvalidInputError } from '@/domain/validation';
import type { PickOutcome } from '@/services/ContactService';

const SAVE_FAILURE_MESSAGE = 'Couldn’t save this contact. Please try again.';

export function useContactsQuery(): UseQueryResult<ImportantContact[]> {
  const { contacts } = useServices();
  return useQuery({ queryKey: ['contacts'], queryFn: () => contacts.listContacts() });
}

export function useContactCountQuery(): UseQueryResult<number> {
  const { contacts } = useServices();
  return useQuery({ queryKey: ['contactCount'], queryFn: () => contacts.countContacts() });
}

export function useContactSchema(): ContactSchema {
  const { contacts } = useServices();
  return useMemo(() => contacts.createSchema(), [contacts]);
}

export function usePickContactMutation(): UseMutationResult<PickOutcome, Error, void> {
  const { contacts } = useServices();
  return useMutation({ mutationFn: () => contacts.pickContact() });
}

/** `showError` receives a message that is written for the user. */
export function useAddContactMutation(
  showError: (message: string) => void,
): UseMutationResult<ImportantContact, Error, ContactInput> {
  const { contacts } = useServices();
  return useMutation({
    mutationFn: (input) => contacts.addContact(input),
    onError: (error) =>
      showError(error instanceof InvalidInputError ? error.message : SAVE_FAILURE_MESSAGE),
  });
}

/** `onDeleted` also runs when deleting the last contact has unmounted the calling component. */
export function useDeleteContactMutation(
  onDeleted: (contact: ImportantContact) => void,
): UseMutationResult<void, Error, ImportantContact> {
  const { contacts } = useServices();
  return useMutation({
    mutationFn: (contact) => contacts.deleteContact(contact.id),
    onSuccess: (_result, contact) => onDeleted(contact),
  });
}

export function useRestoreContactMutation(): UseMutationResult<void, Error, ImportantContact> {
  const { contacts } = useServices();
  return useMutation({ mutationFn: (contact) => contacts.insertContact(contact) });
}
