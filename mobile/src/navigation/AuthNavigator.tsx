import { NewPasswordScreen } from "@/screens/auth/NewPasswordScreen";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { WelcomeScreen } from "@/screens/auth/WelcomeScreen";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import type { AuthRoutes } from "./routes";

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="NewPassword" component={NewPasswordScreen} />
    </Stack.Navigator>
  );
}
