import { Contact, requestPermissionsAsync } from 'expo-contacts';

import type { ContactPicker } from '@/device/ContactPicker';

/** expo-contacts reports Android's built-in labels as identifiers, and custom labels as typed. */
const PHONE_LABELS = new Map([
  ['assistant', 'Assistant'],
  ['car', 'Car'],
  ['companyMain', 'Company'],
  ['faxHome', 'Home fax'],
  ['faxWork', 'Work fax'],
  ['home', 'Home'],
  ['main', 'Main'],
  ['mobile', 'Mobile'],
  ['other', 'Other'],
  ['otherFax', 'Fax'],
  ['pager', 'Pager'],
  ['work', 'Work'],
  ['workMobile', 'Work mobile'],
  ['workPager', 'Work pager'],
]);

export function createContactPicker(): ContactPicker {
  return {
    async pickContact() {
      // The picker returns only an identifier; reading the name and numbers needs READ_CONTACTS.
      const permission = await requestPermissionsAsync();
      if (!permission.granted) return { status: 'denied' };

      const contact = await Contact.presentPicker();
      if (!contact) return { status: 'cancelled' };

      const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
      const numbers = phones.flatMap(({ label, number }) =>
        number ? [{ label: formatLabel(label), number }] : [],
      );
      // Despite its type, `name` is null for a contact that has none.
      return { status: 'picked', name: name ?? '', numbers };
    },
  };
}

function formatLabel(label: string | undefined): string | null {
  if (!label) return null;
  return PHONE_LABELS.get(label) ?? label;
}
