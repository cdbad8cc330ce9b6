import type { Feature } from '../feature';
import { loadBundledDrugs } from './bundle/load';
import { editorRoutes } from './editor/routes';
import { importLabelsCommand } from './labels/import-labels';
import { drugRoutes } from './routes';

export const drugsFeature: Feature = {
  routes(app, parts) {
    drugRoutes(app, parts);
    editorRoutes(app, parts);
  },
  commands: [importLabelsCommand],
  loadBundledData: loadBundledDrugs,
};
