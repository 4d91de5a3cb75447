import { z } from "zod";

/** `field` is the path of the rejected request field, when there is one. */
export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
