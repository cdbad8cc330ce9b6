import type { Page } from '@playwright/test';
import type { LoginName } from '../logins';

export interface Shot {
  name: string;
  /** A test login, a patient of the shot's own, an account that has no profile yet, or nobody. */
  as: LoginName | 'new patient' | 'newcomer' | 'stranger';
  path: string;
  /** Brings the screen to the state to picture. */
  act?(page: Page, apiUrl: string): Promise<unknown>;
}
