import type { TextStyle } from "react-native";

/** `color` is `#RRGGBB` and `opacity` is between 0 and 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, "0");
}

/** Foreground colours. Each has a contrast of at least 4.5:1 on every background. */
export const tones = {
  primary: "#F8FAFC",
  muted: "#A3B1C6",
  accent: "#22D3EE",
  blue: "#7DB4FB",
  amber: "#FBBF24",
  green: "#34D399",
  red: "#FB8A8A",
} as const;

export type Tone = keyof typeof tones;

export const colors = {
  navy: "#0F172A",
  ink: "#020617",
  card: applyOpacity("#0F172A", 0.46),
  cardBorder: applyOpacity("#06B6D4", 0.16),
  field: applyOpacity("#020617", 0.45),
  outline: applyOpacity("#94A3B8", 0.45),
  divider: applyOpacity("#94A3B8", 0.12),
  track: applyOpacity("#94A3B8", 0.16),
  activePatch: applyOpacity("#3B82F6", 0.22),
  backdrop: applyOpacity("#020617", 0.86),
} as const;

export const gradients = {
  screen: [colors.navy, "#172554", colors.ink],
  accent: ["#22D3EE", "#3B82F6"],
  amber: ["#FDE68A", "#F59E0B"],
  green: ["#6EE7B7", "#10B981"],
  red: ["#FCA5A5", "#F87171"],
  cardSheen: [applyOpacity("#22D3EE", 0.09), applyOpacity("#22D3EE", 0)],
  sheetWash: [applyOpacity("#38BDF8", 0.2), applyOpacity("#0284C7", 0.04)],
} as const;

export const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } } as const;
export const HORIZONTAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, section: 18, gutter: 20, xl: 28 } as const;

export const radii = { tile: 12, control: 14, card: 18, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
  label: {
    fontFamily: fonts.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.9,
    textTransform: "uppercase",
  },
} as const satisfies Record<string, TextStyle>;
