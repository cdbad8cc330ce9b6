import { registerRootComponent } from 'expo';
import { requireApiUrl } from '@/src/api/api-url';
import { App } from '@/src/App';
import { createServices } from '@/src/create-services';
import { nativeDevice } from '@/src/device/native/native-device';
import { runPeriodically } from '@/src/device/native/periodic-task';

const apiUrl = requireApiUrl(process.env.EXPO_PUBLIC_API_URL, { isRelease: !__DEV__ });
const services = createServices(nativeDevice, apiUrl);

runPeriodically(services.catchUp);
registerRootComponent(() => <App services={services} />);
