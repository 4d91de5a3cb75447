import { useRuntime } from "@/context/runtimeContext";

export function useOpenPrivacyPolicy(): () => void {
  const { apiUrl, device, reportError } = useRuntime().ports;
  return () => void device.openUrl(`${apiUrl}/privacy`).catch(reportError);
}
