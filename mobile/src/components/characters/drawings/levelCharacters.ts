import {
  drawBody,
  drawEyes,
  drawFace,
  drawHeadband,
  fillCircle,
  fillEllipse,
  fillPath,
  INK,
  joinShapes,
  strokePath,
  WHITE,
  type Drawing,
} from "./parts";

const MANE_TUFT_COUNT = 12;

const MANE_TUFTS = Array.from({ length: MANE_TUFT_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * (index + 0.5)) / MANE_TUFT_COUNT;
  return fillCircle(50 + 29 * Math.cos(angle), 54 + 25 * Math.sin(angle), 10.5, "#C2570C");
});

export const LEVEL_DRAWINGS = {
  kettle: {
    color: "#22D3EE",
    shapes: [
      strokePath("M34 36C25 16 35 11 50 11S75 16 66 36", "#0891B2", 8.5),
      ...drawBody("#3DDCF2", "#0891B2", "flexing"),
      ...drawHeadband("#2563EB"),
      ...drawFace("grin"),
    ],
  },
  sprout: {
    color: "#4ADE80",
    shapes: [
      strokePath("M50 30Q49 23 51 18", "#16A34A", 3.5),
      fillPath("M50 21C49 8 61 3 73 6 72 18 62 24 50 21Z", "#22C55E"),
      fillPath("M50 23C49 14 40 10 30 13 32 22 41 26 50 23Z", "#BBF7D0"),
      ...drawBody("#7BE8A0", "#16A34A", "waving"),
      ...drawHeadband("#F59E0B"),
      ...drawFace("smile"),
    ],
  },
  dash: {
    color: "#C4B5FD",
    shapes: [
      strokePath("M39 32Q33 20 35 11M61 32Q63 18 72 13", "#CFC2FE", 13),
      strokePath("M38.5 29Q34 20 35.3 12.5M62 29Q64 19 70.5 14.5", "#F9A8D4", 5),
      ...drawBody("#CFC2FE", "#8B5CF6", "relaxed"),
      ...drawHeadband("#EC4899"),
      fillPath("M47 68.5H53V73Q50 74.5 47 73Z", WHITE),
      ...drawFace("muzzle"),
    ],
  },
  ember: {
    color: "#FB923C",
    shapes: [
      fillPath(
        "M21 56C15 41 22 31 26 21 29 26 31 28 35 29 35 17 44 9 54 3 53 13 61 18 64 27 68 25 71 21 72 17 81 28 85 42 79 56Z",
        "#F4511E",
      ),
      ...drawBody("#FB923C", "#F4511E", "flexing"),
      fillPath(
        "M50 80C34 80 27 72 27 62S34 48 37 41L42 46C43 38 47 33 52 28 53 37 58 41 60 46L64 42C68 49 73 53 73 62S66 80 50 80Z",
        "#FDE68A",
      ),
      ...drawFace("grin"),
    ],
  },
  tempo: {
    color: "#FB7185",
    shapes: [
      strokePath("M50 30V18M70 36L76 28", "#CBD5E1", 6),
      strokePath("M43 16H57M73.5 24.5L80 29.5", "#FB7185", 7),
      ...drawBody("#F43F5E", "#BE123C", "waving"),
      fillEllipse(50, 57.5, 24, 22.5, "#FFF1F2"),
      strokePath(
        "M38 41.5L39.3 43.8M62 41.5L60.7 43.8M29 57H31.5M68.5 57H71M50 75V77.5",
        "#FDA4AF",
        2,
      ),
      strokePath("M50 39.5V49L55 45.5", "#BE123C", 2.4),
      ...drawFace("smile"),
    ],
  },
  summit: {
    color: "#93C5FD",
    shapes: [
      strokePath("M50 20V4", "#E2E8F0", 2),
      fillPath("M51 3.5L66 8.5 51 13.5Z", "#F43F5E"),
      ...drawBody("#7FB2F5", "#3B6FD4", "relaxed"),
      fillPath(
        "M46 18Q50 14 54 18L74 39Q77 43 78 47L68 43 60 49 50 42 40 49 32 43 22 47Q23 43 26 39Z",
        "#F8FAFC",
      ),
      fillPath("M54 18L74 39Q77 43 78 47L68 43 60 49Z", "#D6E4F7"),
      ...drawFace("grin"),
    ],
  },
  shadow: {
    color: "#818CF8",
    shapes: [
      fillPath("M74 42Q82 27 94 28 89 39 78 44 89 41 96 48 85 53 74 45Z", "#EF4444"),
      strokePath("M28 38L17 20", "#CBD5E1", 4.5),
      strokePath("M17.5 30.5L26.5 25", "#FBBF24", 3.5),
      ...drawBody("#5B5FD6", "#4340A8", "relaxed"),
      ...drawHeadband("#EF4444"),
      strokePath("M35 57H65", "#FFE4C7", 17),
      ...drawEyes(),
      strokePath("M34 50.5L43.5 53M66 50.5L56.5 53", INK, 2.2),
    ],
  },
  valor: {
    color: "#CBD5E1",
    shapes: [
      fillPath("M46 28C42 12 54 4 66 6S80 17 79 26C74 20 69 18 64 18S54 22 54 28Z", "#3B82F6"),
      ...drawBody("#CBD5E1", "#7C8BA3", "waving"),
      fillPath("M28 52Q28 47 34 47H66Q72 47 72 52V61Q72 76 50 76T28 61Z", "#FFE4C7"),
      fillPath("M46.5 26H53.5V42H78L79 48H53.5V56L50 59 46.5 56V48H21L22 42H46.5Z", "#FBBF24"),
      ...drawFace("smile"),
      fillPath("M4 64L16 60 28 64V73Q28 83 16 88 4 83 4 73Z", "#2563EB"),
      strokePath("M16 66V81M10 72H22", "#FBBF24", 2.8),
    ],
  },
  regal: {
    color: "#FBBF24",
    shapes: [
      joinShapes(MANE_TUFTS),
      fillCircle(28, 36, 7, "#FBBF24"),
      fillCircle(72, 36, 7, "#FBBF24"),
      ...drawBody("#FBBF24", "#F59E0B", "flexing"),
      fillPath("M36 31L32 11 42 19 50 6 58 19 68 11 64 31Q50 34 36 31Z", "#FEF08A"),
      fillCircle(50, 24, 3.2, "#F43F5E"),
      fillEllipse(50, 67, 11, 8, "#FEF3C7"),
      ...drawFace("muzzle"),
    ],
  },
} satisfies Record<string, Drawing>;
