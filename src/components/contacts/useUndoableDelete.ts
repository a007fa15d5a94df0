import { useRef } from 'react';

import { showToast } from '@/components/ui/Toast';
import { MOTION } from '@/constants/tokens';
import type { ImportantContact } from '@/domain/contact';
import { useDeleteContactMutation, useRestoreContactMutation } from '@/hooks/useContacts';

type UndoBatch = { contacts: ImportantContact[]; expiresAt: number };

const EMPTY_BATCH: UndoBatch = { contacts: [], expiresAt: 0 };

/** Returns a function that deletes a contact. Deletions whose toasts overlap share one Undo. */
export function useUndoableDelete(): (contact: ImportantContact) => void {
  const batchRef = useRef(EMPTY_BATCH);
  const { mutate: restoreContact } = useRestoreContactMutation();

  function restoreBatch(): void {
    for (const contact of batchRef.current.contacts) restoreContact(contact);
    batchRef.current = EMPTY_BATCH;
  }

  const { mutate: deleteContact } = useDeleteContactMutation((contact) => {
    const now = Date.now();
    const earlierContacts = now < batchRef.current.expiresAt ? batchRef.current.contacts : [];
    const contacts = [...earlierContacts, contact];
    batchRef.current = { contacts, expiresAt: now + MOTION.actionToastDurationMs };

    const subject = contacts.length === 1 ? contact.name : `${contacts.length} contacts`;
    showToast({ message: `${subject} deleted`, action: { label: 'Undo', onPress: restoreBatch } });
  });

  return deleteContact;
}
