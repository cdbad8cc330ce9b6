import { registerRootComponent } from 'expo';
import { App } from '@/src/App';
import { createServices } from '@/src/create-services';
import { API_URL_KEY } from './keys';
import { PhoneControls } from './PhoneControls';
import { previewDevice } from './stand-ins/preview-device';

const apiUrl = sessionStorage.getItem(API_URL_KEY) ?? process.env.EXPO_PUBLIC_API_URL ?? '';
const services = createServices(previewDevice, apiUrl);

registerRootComponent(() => (
  <div className="desk">
    <main className="phone">
      <App services={services} />
    </main>
    <PhoneControls />
  </div>
));
