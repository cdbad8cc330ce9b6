/** The value that lies `share` of the way, from 0 to 1, between two others. */
export function interpolate(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}
