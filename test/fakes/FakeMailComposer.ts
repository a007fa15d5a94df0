import type { MailComposer, MailComposeResult, MailDraft } from '@/device/MailComposer';

export class FakeMailComposer implements MailComposer {
  hasMailApp = true;
  readonly drafts: MailDraft[] = [];
  /** Resolves when the user leaves the mail app. */
  respondToDraft: (draft: MailDraft) => Promise<void> = async () => {};

  async composeMail(draft: MailDraft): Promise<MailComposeResult> {
    if (!this.hasMailApp) return 'noMailApp';
    this.drafts.push(draft);
    await this.respondToDraft(draft);
    return 'opened';
  }
}
