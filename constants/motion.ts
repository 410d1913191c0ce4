// Reanimated skips these by itself where the phone asks for reduced motion.
export const MOTION = {
  pressScale: 0.97,
  spring: { damping: 20, stiffness: 220, mass: 0.8 },
  revealMs: 260,
  shimmerMs: 900,
  sheetMs: 220,
  sheetReadMs: 600,
  flashMs: 700,
  toastMs: 3000,
  recoveredMs: 2500,
} as const;
