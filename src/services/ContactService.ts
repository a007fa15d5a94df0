import type { ContactPickResult } from '@/device/ContactPicker';
import type { ImportantContact } from '@/domain/contact';
import { type ContactInput, type ContactSchema, createContactSchema } from '@/domain/contactSchema';
import { parseInput } from '@/domain/validation';

import type { Dependencies } from './dependencies';

export class ContactService {
  constructor(private readonly dependencies: Dependencies) {}

  /** Returns the contacts in alphabetical order. */
  listContacts(): ImportantContact[] {
    const collator = new Intl.Collator();
    const contacts = this.dependencies.stores.contacts.listContacts();
    return contacts.sort((first, second) => collator.compare(first.name, second.name));
  }

  countContacts(): number {
    return this.dependencies.stores.contacts.countContacts();
  }

  createSchema(): ContactSchema {
    const { device, stores } = this.dependencies;
    return createContactSchema({
      regionCode: device.calls.getRegionCode(),
      findContactByNumber: (number) => stores.contacts.findContactByNumber(number),
    });
  }

  /** Rejects with an `InvalidInputError` for invalid input or a duplicate number. */
  async addContact(input: ContactInput): Promise<ImportantContact> {
    const { system } = this.dependencies.device;
    const contact = {
      ...parseInput(this.createSchema(), input),
      id: system.createUuid(),
      createdAt: system.getTime(),
    };
    await this.insertContact(contact);
    return contact;
  }

  /** Stores an already validated contact, such as one whose deletion is undone. */
  async insertContact(contact: ImportantContact): Promise<void> {
    this.dependencies.stores.contacts.insertContact(contact);
    this.dependencies.notifyChange();
  }

  async deleteContact(id: string): Promise<void> {
    this.dependencies.stores.contacts.deleteContact(id);
    this.dependencies.notifyChange();
  }

  pickContact(): Promise<ContactPickResult> {
    return this.dependencies.device.contactPicker.pickContact();
  }
}
