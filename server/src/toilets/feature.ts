import type { Feature } from '../feature';
import { importToiletsCommand } from './import/import-toilets';
import { toiletRoutes } from './routes';

export const toiletsFeature: Feature = { routes: toiletRoutes, commands: [importToiletsCommand] };
