/** The Unlatch mark, a kettlebell whose handle is an open shackle, on a 100 × 100 canvas. */
export const BRAND_MARK = {
  shacklePath: "M35 47V27a15.5 15.5 0 0 1 31 -1",
  shackleWidth: 9.5,
  /** Drawn with the even-odd rule, which cuts out the keyhole. */
  bodyPath:
    "M50 37a29 29 0 0 1 18.5 51.3Q65 91 60 91H40q-5 0 -8.5 -2.7A29 29 0 0 1 50 37Z" +
    "M50 54a7 7 0 0 0 -3.4 13.1L45.2 76a1.7 1.7 0 0 0 1.7 2h6.2a1.7 1.7 0 0 0 1.7 -2l-1.4 -8.9A7 7 0 0 0 50 54Z",
} as const;
