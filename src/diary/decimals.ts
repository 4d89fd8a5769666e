// Typed decimals (weights, lengths, the BMI threshold) are converted to integers before any arithmetic.

export function toThousandths(value: number): number {
  return Math.round(value * 1000);
}

/** Returns `minuend` minus `subtrahend` without floating-point error: 90 − 92.4 is exactly −2.4. */
export function subtractDecimals(minuend: number, subtrahend: number): number {
  return (toThousandths(minuend) - toThousandths(subtrahend)) / 1000;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}
