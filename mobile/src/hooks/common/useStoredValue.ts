import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { createAccountStorage } from "@/services/storage/accountStorage";
import { createStoredDocument } from "@/services/storage/storedDocument";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { z } from "zod";

export type StoredValue<Value> = {
  /** Undefined until it is read, and null when nothing is stored. */
  value: Value | null | undefined;
  isUnreadable: boolean;
  reloadValue: () => void;
  saveValue: (value: Value | null) => Promise<void>;
};

/** Per-account device state that only screens need, so a background wake never reads it. */
export function useStoredValue<Value>(key: string, schema: z.ZodType<Value>): StoredValue<Value> {
  const storage = createAccountStorage(useRuntime().ports.storage, useAccount().userId);
  const document = createStoredDocument(storage, { key, schema });
  const queryClient = useQueryClient();
  const queryKey = ["storedValue", key];
  const { data, isError, refetch } = useQuery({
    queryKey,
    queryFn: document.read,
    staleTime: Infinity,
  });
  return {
    value: data,
    isUnreadable: isError,
    reloadValue: () => void refetch(),
    async saveValue(value) {
      await (value === null ? document.remove() : document.write(value));
      queryClient.setQueryData(queryKey, value);
    },
  };
}
