import { needsProfile, type Role } from '@halewise/core/users/user';
import type { AppState } from '@/src/store/store';

/** The one part of the app that the person at this phone may be in. */
export type Area = 'welcome' | 'onboarding' | 'waiting' | Role;

export const FIRST_SCREENS: Record<Area, string> = {
  welcome: '/welcome',
  onboarding: '/about-you',
  waiting: '/waiting',
  patient: '/home',
  staff: '/staff',
  crew: '/crew',
  moderator: '/moderator',
};

export function selectArea({ session: { user } }: AppState): Area {
  if (!user) return 'welcome';
  if (user.standing !== 'active') return 'waiting';
  return needsProfile(user) ? 'onboarding' : user.role;
}
