import { isSupportedCountry, parsePhoneNumberFromString } from "libphonenumber-js/min";

// Address books wrap numbers in invisible direction marks.
const FORMAT_CHARACTERS = /\p{Cf}/gu;

/**
 * Returns the E.164 form of `text`, or null if it is not a possible phone number. National numbers
 * and international call prefixes are read by the rules of `regionCode`.
 */
export function normalizePhoneNumber(text: string, regionCode: string | null): string | null {
  const region = regionCode !== null && isSupportedCountry(regionCode) ? regionCode : undefined;
  const plainText = text.normalize("NFKC").replace(FORMAT_CHARACTERS, "");
  const phoneNumber = parsePhoneNumberFromString(plainText, region);
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}
