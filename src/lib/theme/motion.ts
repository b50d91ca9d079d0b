/** A short spring without overshoot. Reanimated skips it when reduced motion is on. */
export const SPRING = { mass: 1, stiffness: 520, damping: 44 }
