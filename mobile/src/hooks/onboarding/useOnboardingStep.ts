import { useStoredValue, type StoredValue } from "@/hooks/common/useStoredValue";
import { z } from "zod";

const onboardingStepSchema = z.enum(["profile", "screenTime", "apps", "home"]);

export type OnboardingStep = z.infer<typeof onboardingStepSchema>;

/** The step at which an interrupted onboarding resumes. Null when none is in progress. */
export function useOnboardingStep(): StoredValue<OnboardingStep> {
  return useStoredValue("onboardingStep", onboardingStepSchema);
}
