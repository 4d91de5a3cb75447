import { randomInt } from "node:crypto";
import type { QueryRunner } from "../../data/database";
import { users } from "./tables";

// Omits 0, 1, I, L and O, which people confuse when they type a code.
const CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ";

function generateCode(): string {
  return Array.from({ length: 8 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

/** Inserts a user with a provisional name, which onboarding replaces, and returns its id. */
export async function createUser(db: QueryRunner, createdAt: Date): Promise<string> {
  const [user] = await db
    .insert(users)
    .values({
      username: `user_${generateCode().toLowerCase()}`,
      displayName: "New trainee",
      inviteCode: generateCode(),
      createdAt,
    })
    .onConflictDoNothing()
    .returning({ id: users.id });
  return user?.id ?? createUser(db, createdAt);
}
