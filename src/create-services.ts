import type { Device } from './device/device';
import { createNotifier } from './notifications/notifier';
import { phoneFeatures } from './phone-features';
import { createDataServices, type Services } from './store/services';

export interface AppServices extends Services {
  /** Sends, pulls and plans notifications once. The background task calls it while no screen is mounted. */
  catchUp(): Promise<void>;
}

export function createServices(device: Device, apiUrl: string): AppServices {
  const services: Services = { device, ...createDataServices(device, apiUrl) };
  const notifier = createNotifier(services, phoneFeatures);
  for (const feature of phoneFeatures) feature.attach?.(services);

  async function catchUp(): Promise<void> {
    await services.open();
    await notifier.replan();
    await services.sync.run();
    await notifier.replan();
  }

  return { ...services, catchUp };
}
