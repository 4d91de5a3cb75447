import { simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";

export const SMS_DOMAIN = "sms.unlatch.test";

export type MailboxMessage = {
  id: number;
  channel: "mail" | "sms";
  /** An email address, or a phone number for an SMS. */
  recipient: string;
  subject: string;
  /** The six-digit verification code, if the message has one. */
  code: string | null;
};

export type Mailbox = {
  smtpUrl: string;
  /** Newest first. */
  messages: MailboxMessage[];
  close(): Promise<void>;
};

/** Starts an SMTP server on a free loopback port and keeps what it receives in memory. */
export async function startMailbox(): Promise<Mailbox> {
  const messages: MailboxMessage[] = [];

  function addMessage(address: string, subject = "", text = ""): void {
    const recipient = address.replace(`@${SMS_DOMAIN}`, "");
    const channel = recipient === address ? "mail" : "sms";
    const code = /\b\d{6}\b/.exec(`${subject} ${text}`)?.[0] ?? null;
    messages.unshift({ id: messages.length, channel, recipient, subject, code });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text }) => {
        for (const { address } of envelope.rcptTo) addMessage(address, subject, text);
        done();
      }, done);
    },
  });
  const listener = smtpServer.listen(0, "127.0.0.1");
  await once(listener, "listening");

  return {
    smtpUrl: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
