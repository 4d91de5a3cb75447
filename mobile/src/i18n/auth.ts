export const authText = {
  appName: "Unlatch",
  tagline: "Leave home to train.\nGet your apps back.",
  benefits: {
    lock: { title: "Locked on the sofa", detail: "Distracting apps stay shut at home." },
    unlock: { title: "Open at the gym", detail: "They unlock as you head out." },
    compete: { title: "Every trip counts", detail: "Earn XP and chase your friends." },
  },
  createAccount: "Create account",
  signIn: "Sign in",
  signInIntro: "Welcome back. Your streak and history come with you.",
  forgotPassword: "Forgot password?",
  email: "Email",
  password: "Password",
  passwordHint: "At least 8 characters.",
  sendCode: "Send code",
  code: "6-digit code",
  codeTitle: "Check your email",
  formatCodeIntro: (email: string): string =>
    `We sent a code to ${email}. It works for ten minutes.`,
  resendCode: "Send a new code",
  codeResent: "A new code is on its way.",
  register: {
    title: "Create account",
    intro: "We’ll email you a code to confirm the address.",
    passwordLabel: "Password",
    submit: "Confirm and continue",
  },
  reset: {
    title: "Reset password",
    intro: "Choose a new password and we’ll email you a code. Your other phones get signed out.",
    passwordLabel: "New password",
    submit: "Set new password",
  },
  expired: {
    title: "Please sign in again",
    message: "Your lock still works, and new sessions are saved on this phone until you do.",
  },
  erase: "Stop locking and erase this phone’s data",
  eraseDialog: {
    title: "Erase this phone’s data?",
    message:
      "Your apps unlock. Your home zone, your app choices and any sessions not yet synced are deleted from this phone.",
    confirmLabel: "Erase data",
  },
  loadingAccount: "Loading your account",
  accountLoadFailed: "Couldn’t load your account",
  signOut: "Sign out",
  storageErrorTitle: "Couldn’t read this phone’s data",
  storageErrorMessage:
    "Nothing was changed. Try again, or restart your phone if this keeps happening.",
};
