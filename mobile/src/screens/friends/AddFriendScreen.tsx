import { Screen } from "@/components/common/Screen";
import { SegmentedTabs } from "@/components/friends/SegmentedTabs";
import { spacing } from "@/config/theme";
import { useFriendList } from "@/hooks/friends/useFriendList";
import { addFriendText, friendsText } from "@/i18n/friends";
import type { MainScreenProps } from "@/navigation/routes";
import { useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { ContactsPanel } from "./ContactsPanel";
import { InviteCodePanel } from "./InviteCodePanel";
import { UsernamePanel } from "./UsernamePanel";

const METHODS = ["username", "inviteCode", "contacts"] as const;

type Method = (typeof METHODS)[number];

export function AddFriendScreen({ navigation }: MainScreenProps<"AddFriend">): ReactNode {
  const [selectedMethod, setSelectedMethod] = useState<Method>("username");
  const { data: friendList } = useFriendList();
  const panels = {
    username: <UsernamePanel friendList={friendList} />,
    inviteCode: <InviteCodePanel />,
    contacts: (
      <ContactsPanel
        friendList={friendList}
        onOpenPhoneNumber={() => navigation.navigate("PhoneNumber")}
      />
    ),
  };

  function selectMethod(method: Method): void {
    Keyboard.dismiss();
    setSelectedMethod(method);
  }

  return (
    <Screen isScrollable={false} title={friendsText.addFriend} onBack={navigation.goBack}>
      <View style={styles.tabs}>
        <SegmentedTabs
          values={METHODS}
          labels={addFriendText.methods}
          selectedValue={selectedMethod}
          onSelect={selectMethod}
        />
      </View>
      {/* Hidden panels stay mounted, so that typed text and contact matches are kept. */}
      {METHODS.map((method) => (
        <View key={method} style={method === selectedMethod ? styles.panel : styles.hiddenPanel}>
          {panels[method]}
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
  panel: { flex: 1 },
  hiddenPanel: { display: "none" },
});
