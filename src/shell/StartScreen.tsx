import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppSelector } from '@/src/store/hooks';
import { FIRST_SCREENS, selectArea } from './area';

/** Where the app starts, and where it falls back to when a screen is not open to this person. */
export function StartScreen(): ReactNode {
  return <Redirect href={FIRST_SCREENS[useAppSelector(selectArea)]} />;
}
