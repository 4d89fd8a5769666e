export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

const STEP_MULTIPLIERS = [1, 2, 5, 10];

/**
 * Returns an axis that covers `values`, with ticks at multiples of 1, 2 or 5 times a power of ten.
 * It spans at least `minSpan`, so that a small change is not drawn as a large one. `values` must not be empty.
 */
export function createValueAxis(values: readonly number[], intervalCount = 4, minSpan = 2): ValueAxis {
  const lowest = values.reduce((result, value) => Math.min(result, value));
  const highest = values.reduce((result, value) => Math.max(result, value));
  const padding = Math.max(0, minSpan - (highest - lowest)) / 2;
  const exactStep = (highest - lowest + 2 * padding) / intervalCount;
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * (STEP_MULTIPLIERS.find((multiplier) => multiplier * magnitude >= exactStep) ?? 10);
  const firstIndex = Math.floor((lowest - padding) / step);
  const lastIndex = Math.ceil((highest + padding) / step);
  const getTick = (index: number) => Number((index * step).toFixed(6));
  const ticks = Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => getTick(firstIndex + offset));
  return { min: getTick(firstIndex), max: getTick(lastIndex), ticks };
}

/** Maps `domain` onto `range`. A domain of one value maps to the middle of `range`. */
export function createLinearScale(domain: [number, number], range: [number, number]): (value: number) => number {
  const domainLength = domain[1] - domain[0];
  return (value) => {
    const fraction = domainLength === 0 ? 0.5 : (value - domain[0]) / domainLength;
    return range[0] + fraction * (range[1] - range[0]);
  };
}
