/** `no passcode` is a phone without a screen lock, which has no way to tell who is holding it. */
export type OwnerCheck = 'passed' | 'failed' | 'no passcode';

export interface Lock {
  /** Shows the phone's own prompt for a face, a fingerprint or its passcode. */
  checkOwner(reason: string): Promise<OwnerCheck>;
  setHiddenInSwitcher(isHidden: boolean): Promise<void>;
}
