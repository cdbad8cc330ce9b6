import type { Page } from '@playwright/test';
import type { LoginName } from '../logins';

export interface Shot {
  name: string;
  /** A test login, an account that has only just been made, or nobody. */
  as: LoginName | 'newcomer' | 'stranger';
  path: string;
  /** Brings the screen to the state to picture. */
  act?(page: Page, apiUrl: string): Promise<unknown>;
}
