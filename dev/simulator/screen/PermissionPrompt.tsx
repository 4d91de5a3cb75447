import type { ReactNode } from "react";
import { useStore } from "zustand";
import { PERMISSION_TEXTS } from "../permissionTexts";
import { useSimulator } from "../simulatorContext";

export function PermissionPrompt(): ReactNode {
  const { permissions } = useSimulator().phone;
  const name = useStore(permissions.promptStore, ({ prompts }) => prompts[0]?.name);
  if (name === undefined) return null;
  const { question, options } = PERMISSION_TEXTS[name];

  return (
    <div className="prompt-backdrop">
      <div role="alertdialog" aria-label={question} className="prompt">
        <h2>{question}</h2>
        {options.map(({ value, promptLabel }) => (
          <button key={value} onClick={() => permissions.setPermission(name, value)}>
            {promptLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
