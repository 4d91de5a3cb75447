import { useStoredValue, type StoredValue } from "@/hooks/common/useStoredValue";
import { z } from "zod";

export const ONBOARDING_STEPS = ["profile", "screenTime", "apps", "home"] as const;

const onboardingStepSchema = z.enum(ONBOARDING_STEPS);

export type OnboardingStep = z.infer<typeof onboardingStepSchema>;

/** The step at which an interrupted onboarding resumes. Null when none is in progress. */
export function useOnboardingStep(): StoredValue<OnboardingStep> {
  return useStoredValue("onboardingStep", onboardingStepSchema);
}
