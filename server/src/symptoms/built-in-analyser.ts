import type { Analyser } from './analyser';

export function builtInAnalyser(): Analyser {
  return {};
}
