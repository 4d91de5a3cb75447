import { createTransport } from "nodemailer";
import type { Mailer } from "./services";

// A request waits for its mail, so this stays below the app's 8-second request timeout.
const SMTP_TIMEOUT_MS = 6000;

type SmtpError = Error & { code?: string; responseCode?: number };

/** Only a socket or TLS error keeps its message. The others can quote the recipient. */
function describeFailure({ code, responseCode, message }: SmtpError): string {
  return code === "ESOCKET" ? message : `code ${code}, reply ${responseCode ?? "none"}`;
}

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
      await transport.sendMail({ ...mail, from }).catch((error: SmtpError) => {
        throw new Error(`SMTP delivery failed: ${describeFailure(error)}`);
      });
    },
  };
}
