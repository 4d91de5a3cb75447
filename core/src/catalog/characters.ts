import type { ProductId } from "./products";

type CharacterUnlock =
  { unlockType: "level"; unlockLevel: number } | { unlockType: "purchase"; productId: ProductId };

export const CHARACTERS = [
  { id: "kettle", name: "Kettle", unlockType: "level", unlockLevel: 0 },
  { id: "sprout", name: "Sprout", unlockType: "level", unlockLevel: 0 },
  { id: "dash", name: "Dash", unlockType: "level", unlockLevel: 0 },
  { id: "ember", name: "Ember", unlockType: "level", unlockLevel: 2 },
  { id: "tempo", name: "Tempo", unlockType: "level", unlockLevel: 5 },
  { id: "summit", name: "Summit", unlockType: "level", unlockLevel: 10 },
  { id: "shadow", name: "Shadow", unlockType: "level", unlockLevel: 15 },
  { id: "valor", name: "Valor", unlockType: "level", unlockLevel: 20 },
  { id: "regal", name: "Regal", unlockType: "level", unlockLevel: 25 },
  { id: "rusty", name: "Rusty", unlockType: "purchase", productId: "unlatch.pack.wild" },
  { id: "bamboo", name: "Bamboo", unlockType: "purchase", productId: "unlatch.pack.wild" },
  { id: "hoot", name: "Hoot", unlockType: "purchase", productId: "unlatch.pack.wild" },
  { id: "orbit", name: "Orbit", unlockType: "purchase", productId: "unlatch.pack.cosmic" },
  { id: "blip", name: "Blip", unlockType: "purchase", productId: "unlatch.pack.cosmic" },
  { id: "servo", name: "Servo", unlockType: "purchase", productId: "unlatch.pack.cosmic" },
] as const satisfies readonly ({ id: string; name: string } & CharacterUnlock)[];

export type Character = (typeof CHARACTERS)[number];

export type CharacterId = Character["id"];

export const DEFAULT_CHARACTER_ID: CharacterId = "kettle";

/** Returns the characters granted at or below `level`. Level 0 gives the starters. */
export function listLevelCharacters(level: number): Character[] {
  return CHARACTERS.filter(
    (character) => character.unlockType === "level" && character.unlockLevel <= level,
  );
}

export function listProductCharacters(productId: string): Character[] {
  return CHARACTERS.filter(
    (character) => character.unlockType === "purchase" && character.productId === productId,
  );
}

/** Falls back to the default for an unknown `id`, which a friend on a newer release can send. */
export function getCharacter(id: string): Character {
  return CHARACTERS.find((character) => character.id === id) ?? getCharacter(DEFAULT_CHARACTER_ID);
}
