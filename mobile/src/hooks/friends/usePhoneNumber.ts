import { removePhoneNumber, requestPhoneCode, verifyPhoneNumber } from "@/api/phoneNumber";
import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { useValidatedForm, type ValidatedForm } from "@/hooks/common/useValidatedForm";
import { phoneNumberText } from "@/i18n/friends";
import { normalizePhoneNumber } from "@/services/contacts/phoneNumbers";
import { z } from "zod";

type PhoneNumberActions = {
  sendCode: (phoneNumber: string) => Promise<void>;
  verifyCode: (phoneNumber: string, code: string) => Promise<void>;
  removeNumber: () => Promise<void>;
};

export function usePhoneNumberActions(): PhoneNumberActions {
  const { api, profile } = useAccount();
  return {
    sendCode: (phoneNumber) => requestPhoneCode(api, phoneNumber),
    async verifyCode(phoneNumber, code) {
      await verifyPhoneNumber(api, phoneNumber, code);
      await profile.refreshProfile();
    },
    async removeNumber() {
      await removePhoneNumber(api);
      await profile.refreshProfile();
    },
  };
}

/** Accepts a number in any usual spelling, sends a code to it, and passes it on in E.164. */
export function usePhoneNumberForm(
  onCodeSent: (phoneNumber: string) => void,
): ValidatedForm<{ phoneNumber: string }> {
  const { device } = useRuntime().ports;
  const { sendCode } = usePhoneNumberActions();
  const phoneNumberSchema = z
    .string()
    .overwrite((text) => normalizePhoneNumber(text, device.getRegionCode()) ?? "")
    .min(1, phoneNumberText.invalidNumber);
  return useValidatedForm({
    schema: z.object({ phoneNumber: phoneNumberSchema }),
    defaultValues: { phoneNumber: "" },
    async onSubmit({ phoneNumber }) {
      await sendCode(phoneNumber);
      onCodeSent(phoneNumber);
    },
  });
}
