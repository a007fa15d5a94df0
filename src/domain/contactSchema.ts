import { z } from 'zod/v3';

import { type ImportantContact, MAX_CONTACT_NAME_LENGTH } from './contact';
import { type NormalizedNumber, normalizePhoneNumber } from './phoneNumber';
import { createNameSchema } from './validation';

export type ContactInput = { name: string; number: string };

export type ContactSchema = z.ZodType<
  NormalizedNumber & { name: string },
  z.ZodTypeDef,
  ContactInput
>;

type ContactSchemaContext = {
  regionCode: string | null;
  findContactByNumber: (number: string) => ImportantContact | undefined;
};

/** The contact form and `addContact` validate with this one schema. */
export function createContactSchema({
  regionCode,
  findContactByNumber,
}: ContactSchemaContext): ContactSchema {
  const numberSchema = z
    .string()
    .trim()
    .min(1, 'Enter a phone number.')
    .transform((text, context) => {
      const normalized = normalizePhoneNumber(text, regionCode);
      if (normalized === null) {
        context.addIssue({ code: 'custom', message: 'This doesn’t look like a phone number.' });
        return z.NEVER;
      }
      const duplicate = findContactByNumber(normalized.number);
      if (duplicate) {
        const message = `This number is already saved as ${duplicate.name}.`;
        context.addIssue({ code: 'custom', message });
      }
      return normalized;
    });

  return z
    .object({
      name: createNameSchema(MAX_CONTACT_NAME_LENGTH, 'Give this contact a name.'),
      number: numberSchema,
    })
    .transform(({ name, number }) => ({ name, ...number }));
}
