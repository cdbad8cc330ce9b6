import '../global.css';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { Providers } from './shell/Providers';
import type { Services } from './store/services';

const routes = require.context('../app');

export function App({ services }: { services: Services }): ReactNode {
  return (
    <Providers services={services}>
      <ExpoRoot context={routes} />
    </Providers>
  );
}
