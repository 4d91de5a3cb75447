export type Mail = { to: string; subject: string; text: string };

export type AuthServices = {
  mailer: { sendMail(mail: Mail): Promise<void> };
};
