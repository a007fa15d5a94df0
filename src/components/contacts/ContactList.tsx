import { type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { INITIAL_ROW_COUNT, RENDERED_VIEWPORT_COUNT } from '@/constants/lists';
import type { ImportantContact } from '@/domain/contact';
import { formatCount } from '@/domain/text';
import { useContentPadding } from '@/hooks/useContentPadding';

import { ContactRow } from './ContactRow';
import { ContactSheet } from './ContactSheet';
import { useUndoableDelete } from './useUndoableDelete';

type ContactListProps = {
  contacts: ImportantContact[];
  /** Scrolls with the list. */
  header: ReactNode;
};

export function ContactList({ contacts, header }: ContactListProps): ReactElement {
  const { paddingHorizontal } = useContentPadding();
  const deleteWithUndo = useUndoableDelete();
  const [selectedContact, setSelectedContact] = useState<ImportantContact | null>(null);
  const [swipedContactId, setSwipedContactId] = useState<string | null>(null);

  function deleteContact(contact: ImportantContact): void {
    setSelectedContact(null);
    setSwipedContactId(null);
    deleteWithUndo(contact);
  }

  function updateSwipedContact(contactId: string, isSwiped: boolean): void {
    if (isSwiped) setSwipedContactId(contactId);
    // A row also closes because another one was swiped, which must stay open.
    else setSwipedContactId((currentId) => (currentId === contactId ? null : currentId));
  }

  return (
    <>
      <FlatList
        data={contacts}
        keyExtractor={(contact) => contact.id}
        renderItem={({ item: contact }) => (
          <View className="pb-stack">
            <ContactRow
              contact={contact}
              isSwiped={contact.id === swipedContactId}
              onSwipedChange={(isSwiped) => updateSwipedContact(contact.id, isSwiped)}
              onSelect={() => setSelectedContact(contact)}
              onDelete={() => deleteContact(contact)}
            />
          </View>
        )}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDERED_VIEWPORT_COUNT}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal }}
        ListHeaderComponent={
          <View className="gap-stack pb-2">
            {header}
            <SectionLabel>{formatCount(contacts.length, 'contact')}</SectionLabel>
          </View>
        }
      />
      {selectedContact && (
        <ContactSheet
          contact={selectedContact}
          onDelete={() => deleteContact(selectedContact)}
          onClose={() => setSelectedContact(null)}
        />
      )}
    </>
  );
}
