import { secondsInDay, secondsInHour, secondsInMinute } from "date-fns/constants";

const QUARTER_HOUR_SECONDS = 15 * secondsInMinute;

// The limits per IP address leave room for a gym whose members share one address.
export const AUTH_RATE_LIMITS = {
  codesPerIp: { name: "code-ip", points: 200, durationSeconds: secondsInHour },
  codesPerEmail: { name: "code-email", points: 5, durationSeconds: QUARTER_HOUR_SECONDS },
  dailyCodesPerEmail: { name: "code-email-daily", points: 20, durationSeconds: secondsInDay },
  signInsPerIp: { name: "sign-in-ip", points: 600, durationSeconds: secondsInHour },
  loginsPerEmailAndIp: {
    name: "login-email-ip",
    points: 10,
    durationSeconds: QUARTER_HOUR_SECONDS,
  },
  // More than one IP address can use up, so that a stranger's guesses do not lock the owner out.
  loginsPerEmail: { name: "login-email", points: 100, durationSeconds: secondsInHour },
  smsPerIp: { name: "sms-ip", points: 60, durationSeconds: secondsInHour },
  smsPerUser: { name: "sms-user", points: 5, durationSeconds: secondsInHour },
  smsPerNumber: { name: "sms-number", points: 10, durationSeconds: secondsInDay },
};
