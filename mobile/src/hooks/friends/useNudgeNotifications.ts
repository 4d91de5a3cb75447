import { useAccount } from "@/context/accountContext";
import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useRunInBackground } from "./useRunInBackground";

/**
 * On focus, shows undelivered nudges. First asks for notification permission if it is
 * undetermined, as on a new phone whose account already has friends.
 */
export function useNudgeNotifications(hasFriends: boolean): void {
  const { nudges } = useAccount();
  const runInBackground = useRunInBackground();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || !hasFriends) return;
    void runInBackground(nudges.enableNotifications().then(nudges.showUndeliveredNudges));
  }, [hasFriends, isFocused, nudges, runInBackground]);
}
