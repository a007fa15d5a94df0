export type MailDraft = { subject: string; body: string };

/** Android does not report whether a mail was sent, only that the composer was `opened`. */
export type MailComposeResult = 'opened' | 'noMailApp';

export interface MailComposer {
  /** Opens the mail app with `draft` as plain text, addressed to the build's feedback recipient. */
  composeMail(draft: MailDraft): Promise<MailComposeResult>;
}
