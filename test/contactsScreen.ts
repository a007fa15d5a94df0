import { createTestApp, type TestApp } from './createTestApp';
import { DAYCARE_CONTACT } from './fixtures';
import { pressControl, renderApp } from './renderApp';

export const DAYCARE_ROW = { name: /\+44 7400 123456/ };

export async function openContacts(preparedApp?: TestApp): Promise<TestApp> {
  const app = await renderApp({ app: preparedApp });
  await pressControl('button', /^Contacts/);
  return app;
}

export async function openContactsWithDaycare(): Promise<TestApp> {
  const app = await createTestApp();
  await app.services.contacts.addContact(DAYCARE_CONTACT);
  return openContacts(app);
}
