import { createTransport } from "nodemailer";
import type { Mailer } from "./services";

// A request waits for its mail, so this stays below the app's 8-second request timeout.
const SMTP_TIMEOUT_MS = 6000;

type SmtpError = { code?: string; responseCode?: number };

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(mail) {
      await transport.sendMail({ ...mail, from }).catch(({ code, responseCode }: SmtpError) => {
        // The original error quotes the recipient, so it must not reach the log as a cause.
        throw new Error(`SMTP delivery failed: code ${code}, reply ${responseCode ?? "none"}`);
      });
    },
  };
}
