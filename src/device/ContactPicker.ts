export type PickedNumber = { label: string | null; number: string };

export type ContactPickResult =
  | { status: 'picked'; name: string; numbers: PickedNumber[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface ContactPicker {
  /** Requests the contacts permission if necessary, then opens the system picker. */
  pickContact(): Promise<ContactPickResult>;
}
