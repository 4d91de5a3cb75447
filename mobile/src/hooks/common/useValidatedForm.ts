import { ApiError } from "@/api/apiError";
import { getErrorMessage } from "@/utils/errorMessage";
import { zodResolver } from "@hookform/resolvers/zod";
import {
  useForm,
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import type { z } from "zod";

type FormOptions<Values extends FieldValues> = {
  schema: z.ZodType<Values, Values>;
  defaultValues: DefaultValues<Values>;
  onSubmit: (values: Values) => Promise<unknown>;
};

export type ValidatedForm<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  "control" | "getValues" | "setValue" | "setFocus"
> & {
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
};

/** A form checked by the backend's own schema. A backend refusal is shown at the field it names. */
export function useValidatedForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Values>): ValidatedForm<Values> {
  const { control, getValues, setValue, setFocus, setError, handleSubmit } = useForm<Values>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { isSubmitting, errors } = useFormState({ control });

  const submitForm = handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.field : null;
      const path = field !== null && field in values ? (field as FieldPath<Values>) : "root";
      setError(path, { message: getErrorMessage(error) }, { shouldFocus: true });
    }
  });

  return {
    control,
    getValues,
    setValue,
    setFocus,
    submitForm() {
      if (!isSubmitting) void submitForm();
    },
    isSubmitting,
    errorMessage: errors.root?.message,
  };
}
