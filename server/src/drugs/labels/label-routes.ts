import type { Route } from '@halewise/core/drugs/medicine';

/** openFDA's route names. Those that reach the whole body come first, and win on a label that lists several. */
const ROUTES: [Route, RegExp][] = [
  ['oral', /^(oral|sublingual|buccal|enteral|nasogastric|transmucosal)$/],
  [
    'injection',
    /^(intra(venous|muscular|vascular|thecal|dermal|-arterial|-articular)|subcutaneous|parenteral|epidural)/,
  ],
  ['transdermal', /^transdermal$/],
  ['inhaled', /inhalation/],
  ['nasal', /^nasal$/],
  ['rectal', /^rectal$/],
  ['vaginal', /^vaginal$/],
  ['ophthalmic', /^(ophthalmic|intraocular|intravitreal)$/],
  ['otic', /\botic\b/],
  ['topical', /^(topical|cutaneous|dental)$/],
];

export function routeOf(labelRoutes: string[]): Route {
  const names = labelRoutes.map((name) => name.toLowerCase());
  return ROUTES.find(([, pattern]) => names.some((name) => pattern.test(name)))?.[0] ?? 'other';
}
