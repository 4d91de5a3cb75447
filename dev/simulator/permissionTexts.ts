import type { PermissionName } from "../phone/permissions";
import type { Permissions } from "../phone/phoneState";

type PermissionText = {
  label: string;
  question: string;
  options: { value: Permissions[PermissionName]; label: string; promptLabel: string }[];
};

const DENIED = { value: "denied", label: "Denied", promptLabel: "Don’t Allow" } as const;
const GRANTED = { value: "granted", label: "Allowed", promptLabel: "Allow" } as const;

export const PERMISSION_TEXTS: Record<PermissionName, PermissionText> = {
  screenTime: {
    label: "Screen Time",
    question: "“Unlatch” Would Like to Access Screen Time",
    options: [{ ...GRANTED, value: "approved" }, DENIED],
  },
  location: {
    label: "Location",
    question: "Allow “Unlatch” to use your location?",
    options: [
      { value: "always", label: "Always", promptLabel: "Always Allow" },
      { value: "whileUsing", label: "While using", promptLabel: "Allow While Using App" },
      DENIED,
    ],
  },
  notifications: {
    label: "Notifications",
    question: "“Unlatch” Would Like to Send You Notifications",
    options: [GRANTED, DENIED],
  },
  contacts: {
    label: "Contacts",
    question: "“Unlatch” Would Like to Access Your Contacts",
    options: [GRANTED, { value: "limited", label: "Limited", promptLabel: "Limit Access" }, DENIED],
  },
};
