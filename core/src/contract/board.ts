import { z } from "zod";
import { daySchema, idSchema } from "./fields";

const boardEntrySchema = z.object({
  userId: idSchema,
  displayName: z.string(),
  characterId: z.string(),
  xp: z.int(),
  rank: z.int(),
});

/** The response of `GET /board/week`. `entries` is in rank order, and no two share a rank. */
export const boardSchema = z.object({ weekStart: daySchema, entries: z.array(boardEntrySchema) });

export type BoardEntry = z.infer<typeof boardEntrySchema>;
export type Board = z.infer<typeof boardSchema>;
