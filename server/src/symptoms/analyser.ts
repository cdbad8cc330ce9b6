export type Analyser = object;
