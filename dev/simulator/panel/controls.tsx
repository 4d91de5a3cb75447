import { Icon, type IconName } from "@/components/common/Icon";
import type { ReactNode } from "react";
import { useSimulator } from "../simulatorContext";

type PanelCardProps = { title: string; icon: IconName; status?: ReactNode; children: ReactNode };

export function PanelCard({ title, icon, status, children }: PanelCardProps): ReactNode {
  return (
    <section aria-label={title} className="panel-card">
      <header>
        <Icon name={icon} size={16} tone="accent" />
        <h2>{title}</h2>
        <span className="muted">{status}</span>
      </header>
      {children}
    </section>
  );
}

type ActionButtonProps = {
  label: string;
  action: () => unknown;
  /** Shown as a tooltip. */
  hint?: string;
  isPrimary?: boolean;
  isSelected?: boolean;
};

export function ActionButton(props: ActionButtonProps): ReactNode {
  const { label, action, hint, isPrimary, isSelected } = props;
  const { runAction } = useSimulator();
  return (
    <button
      className={isPrimary ? "action primary" : "action"}
      title={hint}
      aria-pressed={isSelected}
      onClick={() => runAction(action)}
    >
      {label}
    </button>
  );
}

type SwitchRowProps = { label: string; isOn: boolean; onChange: (isOn: boolean) => void };

export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <label className="setting-row">
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={() => onChange(!isOn)} />
    </label>
  );
}
