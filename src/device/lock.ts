export type Lock = object;
