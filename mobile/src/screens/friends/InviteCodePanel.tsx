import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { ErrorText } from "@/components/common/ErrorText";
import { FormField } from "@/components/common/FormField";
import { SCREEN_PADDING } from "@/components/common/Screen";
import { InviteCodeCard } from "@/components/friends/InviteCodeCard";
import { spacing } from "@/config/theme";
import { useRuntime } from "@/context/runtimeContext";
import { useAction } from "@/hooks/common/useAction";
import { useValidatedForm } from "@/hooks/common/useValidatedForm";
import { useFriendActions } from "@/hooks/friends/useFriendActions";
import { useProfile } from "@/hooks/profile/useProfile";
import { addFriendText } from "@/i18n/friends";
import { inviteCodeSchema } from "@unlatch/core/contract/fields";
import type { SentFriendRequest } from "@unlatch/core/contract/friends";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { z } from "zod";

const formSchema = z.object({ inviteCode: inviteCodeSchema });

function describeSentRequest({ status, person }: SentFriendRequest): string {
  return status === "accepted"
    ? addFriendText.formatNowFriends(person.displayName)
    : addFriendText.formatRequestSent(person.displayName);
}

export function InviteCodePanel(): ReactNode {
  const { device } = useRuntime().ports;
  const ownCode = addFriendText.formatInviteCode(useProfile().inviteCode);
  const copy = useAction(() => device.copyText(ownCode).then(() => true));
  const share = useAction(() => device.shareText(addFriendText.formatInvitation(ownCode)));

  const { sendRequest } = useFriendActions();
  const [sentRequest, setSentRequest] = useState<SentFriendRequest | null>(null);
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: { inviteCode: "" },
    onSubmit: (request) => sendRequest(request).then(setSentRequest),
  });

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <InviteCodeCard
        code={ownCode}
        isCopied={copy.result === true}
        errorMessage={copy.errorMessage ?? share.errorMessage}
        onCopy={copy.run}
        onShare={share.run}
      />
      <FormField
        control={form.control}
        name="inviteCode"
        label={addFriendText.friendCode}
        placeholder={addFriendText.codePlaceholder}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="send"
        onChangeText={() => setSentRequest(null)}
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.errorMessage} />
      {sentRequest ? (
        <Banner
          icon="checkmark-circle-outline"
          tone="green"
          title={describeSentRequest(sentRequest)}
        />
      ) : (
        <Button
          variant="outline"
          label={addFriendText.sendRequest}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...SCREEN_PADDING, gap: spacing.section } });
