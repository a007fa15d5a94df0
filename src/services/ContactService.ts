import type { PickedNumber } from '@/device/ContactPicker';
import { getPickedContactName, type ImportantContact } from '@/domain/contact';
import { type ContactInput, type ContactSchema, createContactSchema } from '@/domain/contactSchema';
import { getMatchKey, normalizePhoneNumber } from '@/domain/phoneNumber';
import { parseInput } from '@/domain/validation';

import type { Dependencies } from './dependencies';

/** One number of a picked contact, as input for `addContact`. */
export type NumberChoice = ContactInput & { label: string | null; isSaved: boolean };

export type PickOutcome =
  { status: 'picked'; choices: NumberChoice[] } | { status: 'cancelled' | 'denied' };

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

  /** Opens the system picker, and stores nothing. */
  async pickContact(): Promise<PickOutcome> {
    const result = await this.dependencies.device.contactPicker.pickContact();
    if (result.status !== 'picked') return result;
    return { status: 'picked', choices: this.listNumberChoices(result.name, result.numbers) };
  }

  /** Omits invalid numbers, and repeats: messaging apps store a number again in their own format. */
  private listNumberChoices(name: string, pickedNumbers: PickedNumber[]): NumberChoice[] {
    const { device, stores } = this.dependencies;
    const choicesByKey = new Map<string, NumberChoice>();
    for (const { label, number } of pickedNumbers) {
      const normalized = normalizePhoneNumber(number, device.calls.getRegionCode());
      if (normalized === null || choicesByKey.has(getMatchKey(normalized.number))) continue;
      choicesByKey.set(getMatchKey(normalized.number), {
        name: getPickedContactName(name, normalized.displayNumber),
        number: normalized.displayNumber,
        label,
        isSaved: stores.contacts.findContactByNumber(normalized.number) !== undefined,
      });
    }
    return [...choicesByKey.values()];
  }
}
