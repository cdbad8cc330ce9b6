import type { Analyser } from '@halewise/server/symptoms/analyser';

const COMMON_COLD = { causes: [{ name: 'Common cold' }], urgency: 'self_care', advice: 'Rest and drink plenty.' };

/** Gives the same output whatever it is told, and asks nothing. */
export function fixedAnalyser(output: unknown = COMMON_COLD): Analyser {
  return { analyse: () => Promise.resolve(output), nextQuestion: () => Promise.resolve(null) };
}
