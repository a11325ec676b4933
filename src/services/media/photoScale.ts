/** Sharp enough to read a nameplate, and small enough for a weak signal. */
export const photoScale = { longestSide: 2560, quality: 0.8 } as const;
