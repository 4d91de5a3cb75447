import { getErrorMessage } from "@/utils/errorMessage";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

type Confirmation = {
  openDialog: () => void;
  dialogProps: {
    isVisible: boolean;
    isPending: boolean;
    errorMessage: string | null;
    onConfirm: () => void;
    onCancel: () => void;
  };
};

/** The state of a `ConfirmDialog`. The dialog stays open if `performAction` fails. */
export function useConfirmation(performAction: () => Promise<unknown>): Confirmation {
  const [isVisible, setIsVisible] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () => performAction(),
    onSuccess: () => setIsVisible(false),
  });
  return {
    openDialog() {
      reset();
      setIsVisible(true);
    },
    dialogProps: {
      isVisible,
      isPending,
      errorMessage: error && getErrorMessage(error),
      onConfirm: () => mutate(),
      onCancel: () => setIsVisible(false),
    },
  };
}
