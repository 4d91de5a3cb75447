import type { AppleAuthClient } from "./apple/appleAuthClient";

export type Mail = { to: string; subject: string; text: string };

export type Mailer = { sendMail(mail: Mail): Promise<void> };

export type AuthServices = {
  mailer: Mailer;
  /** Mail to `<E.164 number>@<smsDomain>` arrives as an SMS. Unset disables phone verification. */
  smsDomain?: string;
  /** Unset disables Sign in with Apple. */
  appleAuth?: AppleAuthClient;
};
