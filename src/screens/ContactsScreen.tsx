import type { ReactElement } from 'react';

import { AddContactButton } from '@/components/contacts/AddContactButton';
import { ContactList } from '@/components/contacts/ContactList';
import { ContactsSkeleton } from '@/components/contacts/ContactsSkeleton';
import { RingThroughNotice } from '@/components/contacts/RingThroughNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAutomationStatusQuery } from '@/hooks/useAutomation';
import { useContactsQuery } from '@/hooks/useContacts';
import type { RootScreenProps } from '@/navigation/routes';

export function ContactsScreen({ navigation }: RootScreenProps<'Contacts'>): ReactElement {
  const { data: contacts, status, refetch } = useContactsQuery();
  const { data: automationStatus } = useAutomationStatusQuery();
  const hasContacts = status === 'success' && contacts.length > 0;
  const header = (
    <>
      <ScreenHeader
        title="Contacts"
        subtitle="People who ring through"
        onBack={navigation.goBack}
      />
      {status === 'success' && automationStatus && (
        <RingThroughNotice status={automationStatus} hasContacts={hasContacts} />
      )}
    </>
  );

  return (
    <Screen isScrollable={!hasContacts} footer={<AddContactButton />}>
      {hasContacts ? <ContactList contacts={contacts} header={header} /> : header}
      {status === 'pending' && <ContactsSkeleton />}
      {status === 'error' && <ErrorState title="Couldn’t load your contacts" onRetry={refetch} />}
      {status === 'success' && !hasContacts && (
        <EmptyState
          icon="people"
          title="No important contacts yet"
          message="Add the people you can’t miss. Their calls ring out loud, even in a Silent zone."
        />
      )}
    </Screen>
  );
}
