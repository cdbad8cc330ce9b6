/** Hermes keeps its dates in the zone that it started in, and React Native never tells it of another. */
export interface TimeZone {
  /** Whether the phone is in another zone than when the app started. */
  hasChanged(): boolean;
  restartInIt(): Promise<void>;
}
