import { composeAsync, isAvailableAsync } from 'expo-mail-composer';

import type { MailComposer } from '@/device/MailComposer';

/** `recipient` is undefined only in a development build without `FEEDBACK_EMAIL`. */
export function createMailComposer(recipient: string | undefined): MailComposer {
  return {
    async composeMail({ subject, body }) {
      if (!(await isAvailableAsync())) return 'noMailApp';

      // The library passes the text in intent extras, not in a URL, so it needs no escaping.
      await composeAsync({
        recipients: recipient ? [recipient] : [],
        subject,
        body,
        isHtml: false,
      });
      return 'opened';
    },
  };
}
