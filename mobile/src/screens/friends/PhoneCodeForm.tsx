import { Button } from "@/components/common/Button";
import { usePhoneNumberActions } from "@/hooks/friends/usePhoneNumber";
import { phoneNumberText } from "@/i18n/friends";
import { VerificationCodeForm } from "@/screens/auth/VerificationCodeForm";
import type { ReactNode } from "react";

type PhoneCodeFormProps = { phoneNumber: string; onVerified: () => void; onEditNumber: () => void };

export function PhoneCodeForm({
  phoneNumber,
  onVerified,
  onEditNumber,
}: PhoneCodeFormProps): ReactNode {
  const { sendCode, verifyCode } = usePhoneNumberActions();
  return (
    <>
      <VerificationCodeForm
        recipient={phoneNumber}
        submitLabel={phoneNumberText.verify}
        onSubmit={(code) => verifyCode(phoneNumber, code).then(onVerified)}
        onResend={sendCode}
      />
      <Button variant="link" label={phoneNumberText.editNumber} onPress={onEditNumber} />
    </>
  );
}
