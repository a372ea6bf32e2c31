import type { MailMessage } from '../../server/src/services/mailer';
import { CapturingMailer } from '../../test/server/CapturingMailer';

/** Keeps mail for the workbench, and prints each sign-in code. */
export class Mailbox extends CapturingMailer {
  override async send(message: MailMessage): Promise<void> {
    await super.send(message);
    console.log(
      `Sign-in code for ${message.to}: ${this.getLatestCode(message.to)}`,
    );
  }
}
