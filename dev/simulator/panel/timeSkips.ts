/** In ascending order of duration. */
export const TIME_SKIPS = [
  { label: "+1 min", durationMin: 1 },
  { label: "+10 min", durationMin: 10 },
  { label: "+45 min", durationMin: 45 },
  { label: "+8 h", durationMin: 8 * 60 },
  { label: "+1 day", durationMin: 24 * 60 },
];
