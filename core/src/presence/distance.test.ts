import { describe, expect, test } from "vitest";
import { getDistanceM } from "./distance";

describe("getDistanceM", () => {
  test("measures one degree of latitude as 111.2 km", () => {
    expect(getDistanceM({ lat: 10, lng: 5 }, { lat: 11, lng: 5 })).toBeCloseTo(111_195, 0);
  });

  test("halves a longitude difference at 60 degrees north", () => {
    expect(getDistanceM({ lat: 60, lng: 25 }, { lat: 60, lng: 25.01 })).toBeCloseTo(556, 0);
  });

  test("takes the short way across the antimeridian", () => {
    expect(getDistanceM({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222, 0);
  });
});
