import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useMeQuery, useServiceInfoQuery } from '@/src/api/account';
import { NoticeTaps } from '@/src/notifications/NoticeTaps';
import { useAppSelector } from '@/src/store/hooks';
import { ScreenStack } from '@/src/ui/navigation/ScreenStack';
import { selectArea } from './area';
import { TimeZoneQuestion } from './TimeZoneQuestion';

export function RoleStack(): ReactNode {
  const area = useAppSelector(selectArea);
  const isExpired = useAppSelector((state) => state.session.isExpired);
  const maySignIn = area === 'welcome' || isExpired;
  // The session slice keeps both answers, for use offline.
  useServiceInfoQuery();
  useMeQuery(undefined, { skip: maySignIn });

  return (
    <>
      <ScreenStack>
        <Stack.Screen name="index" />
        <Stack.Protected guard={maySignIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'onboarding'}>
          <Stack.Screen name="(onboarding)" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'waiting'}>
          <Stack.Screen name="waiting" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'patient'}>
          <Stack.Screen name="(patient)" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'staff'}>
          <Stack.Screen name="staff" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'crew'}>
          <Stack.Screen name="crew" />
        </Stack.Protected>
        <Stack.Protected guard={area === 'moderator'}>
          <Stack.Screen name="moderator" />
        </Stack.Protected>
        <Stack.Protected guard={area !== 'welcome'}>
          <Stack.Screen name="settings" />
        </Stack.Protected>
      </ScreenStack>
      {area !== 'welcome' && <NoticeTaps />}
      <TimeZoneQuestion />
    </>
  );
}
