import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { TabBarRoom } from '../page/PageFrame';
import { FloatingPill } from './FloatingPill';

const PILL_ROOM = 68;

/** Tabs under a floating pill. Each `name` is a route file beside the layout. */
export function PillTabs({ tabs }: { tabs: { name: string; title: string }[] }): ReactNode {
  return (
    <TabBarRoom value={PILL_ROOM}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingPill {...props} />}>
        {tabs.map(({ name, title }) => (
          <Tabs.Screen key={name} name={name} options={{ title }} />
        ))}
      </Tabs>
    </TabBarRoom>
  );
}
