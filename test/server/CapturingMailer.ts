import type { Mailer, MailMessage } from '../../server/src/services/mailer';

export class CapturingMailer implements Mailer {
  readonly messages: MailMessage[] = [];
  /** While set, `send` rejects with it. */
  failure: Error | null = null;

  async send(message: MailMessage): Promise<void> {
    if (this.failure) throw this.failure;
    this.messages.push(message);
  }

  getLatestCode(email: string): string {
    const code = this.messages
      .findLast(message => message.to === email)
      ?.text.match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`No code was mailed to ${email}`);
    return code;
  }
}
