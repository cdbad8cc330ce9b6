import type { Analyser } from './analyser';
import { assess } from './model/assess';
import { bestQuestion } from './model/questions';

export function builtInAnalyser(): Analyser {
  return {
    analyse: async (person) => assess(person),
    nextQuestion: async (person) => bestQuestion(person),
  };
}
