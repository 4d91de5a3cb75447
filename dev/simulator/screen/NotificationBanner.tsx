import { BrandMark } from "@/components/brand/BrandMark";
import { useState, type ReactNode } from "react";
import { usePhoneState } from "../simulatorContext";

export function NotificationBanner(): ReactNode {
  const latest = usePhoneState().notifications.at(-1);
  const [dismissed, setDismissed] = useState(latest);
  if (latest === undefined || latest === dismissed) return null;

  return (
    <div role="status" className="notification-banner" onAnimationEnd={() => setDismissed(latest)}>
      <BrandMark size={32} />
      <div>
        <strong>{latest.title}</strong>
        <p>{latest.body}</p>
      </div>
    </div>
  );
}
