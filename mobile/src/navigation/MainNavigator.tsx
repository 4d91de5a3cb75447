import { AddFriendScreen } from "@/screens/friends/AddFriendScreen";
import { BlockedPeopleScreen } from "@/screens/friends/BlockedPeopleScreen";
import { FriendProfileScreen } from "@/screens/friends/FriendProfileScreen";
import { PhoneNumberScreen } from "@/screens/friends/PhoneNumberScreen";
import { LockStatusScreen } from "@/screens/lock/LockStatusScreen";
import { PauseScreen } from "@/screens/lock/PauseScreen";
import { CharacterScreen } from "@/screens/profile/CharacterScreen";
import { DaySessionsScreen } from "@/screens/sessions/DaySessionsScreen";
import { SessionDetailScreen } from "@/screens/sessions/SessionDetailScreen";
import { BlockedAppsScreen } from "@/screens/settings/BlockedAppsScreen";
import { DailyGoalScreen } from "@/screens/settings/DailyGoalScreen";
import { EditNameScreen } from "@/screens/settings/EditNameScreen";
import { HomeZoneScreen } from "@/screens/settings/HomeZoneScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { StoreScreen } from "@/screens/store/StoreScreen";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import type { MainRoutes } from "./routes";
import { TabNavigator } from "./TabNavigator";

const Stack = createNativeStackNavigator<MainRoutes>();

export function MainNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="DaySessions" component={DaySessionsScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="BlockedApps" component={BlockedAppsScreen} />
      <Stack.Screen name="HomeZone" component={HomeZoneScreen} />
      <Stack.Screen name="EditName" component={EditNameScreen} />
      <Stack.Screen name="AddFriend" component={AddFriendScreen} />
      <Stack.Screen name="FriendProfile" component={FriendProfileScreen} />
      <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
      <Stack.Screen name="PhoneNumber" component={PhoneNumberScreen} />
      <Stack.Group
        screenOptions={{
          presentation: "transparentModal",
          animation: "fade",
          animationDuration: 150,
        }}
      >
        <Stack.Screen name="LockStatus" component={LockStatusScreen} />
        <Stack.Screen name="Pause" component={PauseScreen} />
        <Stack.Screen name="DailyGoal" component={DailyGoalScreen} />
        <Stack.Screen name="Character" component={CharacterScreen} />
        <Stack.Screen name="Store" component={StoreScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
