import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { lockText } from "@/i18n/lock";
import type { SetupProblem } from "@/utils/setupProblems";
import type { ReactNode } from "react";

type ProblemBannerProps = { problem: SetupProblem; onFix: (problem: SetupProblem) => void };

export function ProblemBanner({ problem, onFix }: ProblemBannerProps): ReactNode {
  const { title, message, action } = lockText.problems[problem];
  return (
    <Banner
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={<Button variant="outline" isCompact label={action} onPress={() => onFix(problem)} />}
    />
  );
}
