import { useAccount } from "@/context/accountContext";
import { useRuntime } from "@/context/runtimeContext";
import { useAction, type Action } from "@/hooks/common/useAction";
import { findContactMatches, type ContactMatch } from "@/services/contacts/contactMatching";

type ContactMatchResult = { access: "granted" | "limited" | "denied"; matches: ContactMatch[] };

/** Asks for access to the contacts, then matches them. */
export function useContactMatching(): Action<void, ContactMatchResult> {
  const { api } = useAccount();
  const { ports } = useRuntime();
  return useAction(async () => {
    const access = await ports.contacts.requestAccess();
    return { access, matches: access === "denied" ? [] : await findContactMatches(api, ports) };
  });
}
