/** One SVG path on the 100 × 100 canvas that all characters share. */
export type Shape = {
  d: string;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
  opacity?: number;
};

/** `shapes` are painted in order. `color` tints the tile behind the character. */
export type Drawing = { color: string; shapes: Shape[] };

export const INK = "#1E1B3A";
export const WHITE = "#FFFFFF";

export function fillPath(d: string, fill: string, opacity?: number): Shape {
  return { d, fill, opacity };
}

export function strokePath(d: string, stroke: string, strokeWidth: number): Shape {
  return { d, stroke, strokeWidth };
}

export function fillEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
  opacity?: number,
): Shape {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return fillPath(
    `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`,
    fill,
    opacity,
  );
}

export function fillCircle(x: number, y: number, radius: number, fill: string): Shape {
  return fillEllipse(x, y, radius, radius, fill);
}

/** Joins `shapes` of one style into one path, because each path costs a native view. */
export function joinShapes(shapes: Shape[]): Shape {
  return { ...shapes[0], d: shapes.map(({ d }) => d).join("") };
}

const LEGS_PATH = "M41 82V89H36M59 82V89H64";
const ARM_PATHS = {
  relaxed: "M23 64Q15 67 14 74M77 64Q85 67 86 74",
  waving: "M23 64Q15 67 14 74M77 63Q87 60 89 51",
  flexing: "M23 66Q11 66 11 54M77 66Q89 66 89 54",
};

export function drawBody(color: string, limbColor: string, pose: keyof typeof ARM_PATHS): Shape[] {
  return [
    fillEllipse(50, 93, 25, 3, "#000000", 0.25),
    strokePath(ARM_PATHS[pose] + LEGS_PATH, limbColor, 7.5),
    fillPath("M50 28C69 28 80 41 80 60S68 86 50 86 20 79 20 60 31 28 50 28Z", color),
    fillPath(
      "M79.6 54C82 77 70 86 50 86 34 86 23 81 20.6 68 26 77 36 80.5 49 80.5 66 80.5 77 72 79.6 54Z",
      INK,
      0.14,
    ),
  ];
}

export function drawEyes(): Shape[] {
  return [
    joinShapes([39, 61].map((x) => fillEllipse(x, 57, 3.6, 4.6, INK))),
    joinShapes([40.2, 62.2].map((x) => fillCircle(x, 55.2, 1.4, WHITE))),
  ];
}

const MOUTHS = {
  smile: [strokePath("M45 65Q50 70 55 65", INK, 2.2)],
  grin: [
    fillPath("M43.5 64H56.5Q56 72.5 50 72.5T43.5 64Z", INK),
    fillEllipse(50, 70.2, 3.2, 1.9, "#FB7185"),
  ],
  muzzle: [
    fillEllipse(50, 63.5, 3.2, 2.3, INK),
    strokePath("M44.5 68Q47.5 71 50 66.5Q52.5 71 55.5 68", INK, 1.7),
  ],
};

export function drawMouth(mouth: keyof typeof MOUTHS): Shape[] {
  const cheeks = [31, 69].map((x) => fillEllipse(x, 65, 4.2, 2.6, "#FB7185", 0.55));
  return [joinShapes(cheeks), ...MOUTHS[mouth]];
}

export function drawFace(mouth: keyof typeof MOUTHS): Shape[] {
  return [...drawEyes(), ...drawMouth(mouth)];
}

export function drawHeadband(color: string): Shape[] {
  return [
    fillPath("M26 39Q50 32 74 39L78.5 48Q50 41 21.5 48Z", color),
    strokePath("M25 43.2Q50 36.8 75 43.2", WHITE, 1.6),
  ];
}
