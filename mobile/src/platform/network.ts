import type { Network } from "@/ports/network";
import NetInfo from "@react-native-community/netinfo";
import axios from "axios";

export function createNetwork(apiUrl: string): Network {
  // The default reachabilityUrl is a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    httpAdapter: axios.getAdapter("xhr"),
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Both values are null while unknown, which counts as online.
        listener(isConnected !== false && isInternetReachable !== false);
      }),
  };
}
