import { useNavigation } from "@react-navigation/native";

/** For use after a save: if the user has left meanwhile, going back would close another screen. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
