import fc from "fast-check";

/** The JSON Schema keywords that the generators read. */
export type JsonSchema = {
  type?: string;
  format?: string;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  minimum?: number;
  maximum?: number;
};

const STRINGS_BY_FORMAT: Record<string, fc.Arbitrary<string>> = {
  uuid: fc.uuid(),
  email: fc.nat().map((index) => `user${index}@example.com`),
  e164: fc.constant("+14155550132"),
  "date-time": fc.constantFrom(
    "2027-01-05T10:00:00Z",
    "2027-01-05T11:00:00.123456789+05:45",
    "0000-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
  ),
};

const edgeCaseText = fc.constantFrom("", "a\0b", "%", "\\", "'; --", "__proto__", "9".repeat(300));

export const parameterArbitrary = fc.oneof(fc.uuid(), edgeCaseText, fc.string({ unit: "binary" }));

const invalidValue = fc.oneof(
  edgeCaseText,
  fc.constantFrom("ab\ud83d", -1, 0.5, 1e308),
  fc.jsonValue(),
);

function createPlausibleValue(schema: JsonSchema): fc.Arbitrary<unknown> {
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(createPlausibleValue));
  if (schema.items) return fc.array(createBodyArbitrary(schema.items), { maxLength: 2 });
  if (schema.properties) {
    const entries = Object.entries(schema.properties);
    return fc.record(
      Object.fromEntries(entries.map(([key, value]) => [key, createBodyArbitrary(value)])),
    );
  }
  if (schema.type === "null") return fc.constant(null);
  if (schema.type === "integer") return fc.constantFrom(schema.minimum, schema.maximum);
  return STRINGS_BY_FORMAT[schema.format ?? ""] ?? fc.constantFrom("UTC", "123456", "ABCD2345");
}

/** Most fields fit `schema`, so that a body with one bad field gets past the other checks. */
export function createBodyArbitrary(schema: JsonSchema): fc.Arbitrary<unknown> {
  return fc.oneof(
    { arbitrary: createPlausibleValue(schema), weight: 7 },
    { arbitrary: invalidValue, weight: 1 },
  );
}
