import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";

// The default network mode pauses work while offline. Screens show the failure instead, and
// most mutations only touch the device.
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

/** Each mount has its own cache, so no response outlives the account that requested it. */
export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
