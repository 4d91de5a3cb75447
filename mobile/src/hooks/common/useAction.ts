import { getErrorMessage } from "@/utils/errorMessage";
import { useMutation } from "@tanstack/react-query";

export type Action<Input = void, Result = unknown> = {
  run: (input: Input) => void;
  result: Result | undefined;
  isPending: boolean;
  errorMessage: string | null;
};

/** Tracks an asynchronous user action, with its failure as text for users. */
export function useAction<Input = void, Result = unknown>(
  performAction: (input: Input) => Promise<Result>,
): Action<Input, Result> {
  const { mutate, data, isPending, error } = useMutation({
    mutationFn: (input: Input) => performAction(input),
  });
  return { run: mutate, result: data, isPending, errorMessage: error && getErrorMessage(error) };
}
