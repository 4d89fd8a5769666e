import type { Tone } from './theme';

interface PainLevel {
  name: 'none' | 'mild' | 'moderate' | 'severe';
  tone: Tone;
}

/** Returns the word and colour of `pain`, in the usual bands of the 0–10 scale. No rule depends on them. */
export function getPainLevel(pain: number): PainLevel {
  if (pain <= 3) {
    return { name: pain === 0 ? 'none' : 'mild', tone: 'green' };
  }
  return pain <= 6 ? { name: 'moderate', tone: 'amber' } : { name: 'severe', tone: 'red' };
}
