import type { ContactPicker, ContactPickResult } from '@/device/ContactPicker';

export class FakeContactPicker implements ContactPicker {
  /** What the user does in the picker. */
  respondToPicker: () => Promise<ContactPickResult> = async () => ({ status: 'cancelled' });

  pickContact(): Promise<ContactPickResult> {
    return this.respondToPicker();
  }
}
