import { getCharacter, type CharacterId } from "@unlatch/core/catalog/characters";
import { LEVEL_DRAWINGS } from "./levelCharacters";
import { PACK_DRAWINGS } from "./packCharacters";
import type { Drawing } from "./parts";

const DRAWINGS: Record<CharacterId, Drawing> = { ...LEVEL_DRAWINGS, ...PACK_DRAWINGS };

export function getDrawing(characterId: string): Drawing {
  return DRAWINGS[getCharacter(characterId).id];
}
