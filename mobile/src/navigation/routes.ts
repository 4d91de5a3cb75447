import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { CharacterId } from "@unlatch/core/catalog/characters";
import type { ProductId } from "@unlatch/core/catalog/products";

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: undefined;
  NewPassword: { purpose: "register" | "reset"; email?: string };
};

export type TabRoutes = {
  Home: undefined;
  Board: undefined;
  Profile: undefined;
  Friends: undefined;
};

export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  DaySessions: { day: string };
  SessionDetail: { sessionId: string; day: string };
  Settings: undefined;
  BlockedApps: undefined;
  HomeZone: undefined;
  EditName: undefined;
  AddFriend: undefined;
  FriendProfile: { userId: string };
  BlockedPeople: undefined;
  PhoneNumber: undefined;
  LockStatus: undefined;
  Pause: undefined;
  DailyGoal: undefined;
  Character: { characterId: CharacterId };
  Store: { productId?: ProductId } | undefined;
};

export type AuthScreenProps<Route extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Route
>;

export type MainScreenProps<Route extends keyof MainRoutes> = NativeStackScreenProps<
  MainRoutes,
  Route
>;

export type TabScreenProps<Route extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Route>,
  MainScreenProps<"Tabs">
>;
