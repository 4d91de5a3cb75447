import type { ReactNode } from "react";
import { Controller, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { TextField, type TextFieldProps } from "./TextField";

type FormFieldProps<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

/** A `TextField` bound to a react-hook-form field. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: FormFieldProps<Values>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          errorMessage={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            onChangeText?.(text);
          }}
          {...fieldProps}
        />
      )}
    />
  );
}
