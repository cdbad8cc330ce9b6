import { calendarDate } from '@halewise/core/contracts/fields';
import { capitalised } from '@halewise/core/text/capitalised';
import { z } from 'zod';
import { keyWordsOf, wordsOf } from '../names/words';
import type { drugLabels } from '../tables';
import type { Identify } from './identify';
import { routeOf } from './label-routes';
import { KEPT_SECTIONS, type LabelSections } from './sections';

export type Label = typeof drugLabels.$inferInsert & { brands: string[] };

export type SkipReason = 'malformed' | 'naming no ingredient' | 'naming no route' | 'without text' | 'homeopathic';

const MAX_INGREDIENT_LENGTH = 100;
const MAX_BRAND_LENGTH = 80;

const clean = (text: string): string => text.replaceAll('\0', '').toWellFormed().trim();

/** openFDA gives every field as a list of strings, and any may be missing. */
const texts = z
  .union([z.array(z.string()), z.string().transform((text) => [text])])
  .nullish()
  .transform((list) => list?.map(clean).filter(Boolean) ?? []);

const labelRecord = z.object({
  set_id: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[\w-]{1,64}$/),
  effective_time: z.coerce.string().trim().default(''),
  version: z.coerce.number().int().nonnegative().catch(0),
  package_label_principal_display_panel: texts,
  openfda: z
    .object({
      generic_name: texts,
      brand_name: texts,
      substance_name: texts,
      route: texts,
      product_type: texts,
      pharm_class_epc: texts,
    })
    .prefault({}),
});
type LabelRecord = z.infer<typeof labelRecord>;

const labelText = z
  .object(Object.fromEntries(KEPT_SECTIONS.map(({ field }) => [field, texts])))
  .transform((fields): LabelSections => {
    const present = Object.entries(fields).filter(([, parts]) => parts.length > 0);
    return Object.fromEntries(present.map(([field, parts]) => [field, parts.join('\n\n')]));
  });

/** These list real ingredients at dilutions that hold none, and must not pass for the medicine itself. */
function isHomeopathic(record: LabelRecord, sections: LabelSections): boolean {
  const { active_ingredient, purpose, indications_and_usage } = sections;
  const front = [...record.package_label_principal_display_panel, active_ingredient, purpose, indications_and_usage];
  return /homo?eopath|\bHPUS\b/i.test(front.join(' '));
}

function substancesOf({ openfda }: LabelRecord): string[] {
  if (openfda.substance_name.length > 0) return openfda.substance_name;
  return openfda.generic_name[0]?.split(/,? and |, /i).filter(Boolean) ?? [];
}

function inTitleCase(name: string): string {
  return name === name.toUpperCase() ? name.replace(/\p{L}{3,}/gu, (word) => capitalised(word.toLowerCase())) : name;
}

/** Most labels give the generic name again as the brand. */
function brandsOf({ openfda }: LabelRecord, ingredients: string[]): string[] {
  const generic = wordsOf(ingredients.join(' '));
  const isBrand = (name: string): boolean => keyWordsOf(wordsOf(name)).some((word) => !generic.includes(word));
  const names = [...openfda.brand_name, ...openfda.generic_name];
  return names.filter((name) => name.length <= MAX_BRAND_LENGTH && isBrand(name)).map(inTitleCase);
}

/** One record of the download as a label, or why it is of no use. */
export function readLabel(value: unknown, identify: Identify): Label | SkipReason {
  const record = labelRecord.safeParse(value).data;
  const sections = labelText.safeParse(value).data;
  if (!record || !sections) return 'malformed';
  if (Object.keys(sections).length === 0) return 'without text';
  if (isHomeopathic(record, sections)) return 'homeopathic';

  const { set_id: setId, openfda } = record;
  const identity = identify(setId, substancesOf(record), routeOf(openfda.route));
  const { labelId, ingredients, route, isCited, isUnplaceable } = identity;
  if (ingredients.length === 0) return 'naming no ingredient';
  if (ingredients.some((name) => name.length > MAX_INGREDIENT_LENGTH)) return 'malformed';
  if (isUnplaceable) return 'naming no route';

  const effectiveDate = calendarDate.safeParse(record.effective_time.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')).data;
  const version = String(record.version).padStart(6, '0');
  return {
    id: labelId,
    precedence: [Number(isCited), effectiveDate ?? '0000-00-00', version, setId].join(' '),
    setId,
    effectiveDate: effectiveDate ?? null,
    productName: inTitleCase(openfda.brand_name[0] ?? capitalised(ingredients.join(', '))),
    ingredients,
    route,
    class: openfda.pharm_class_epc[0]?.replace(' [EPC]', '') ?? null,
    isOverTheCounter: openfda.product_type.some((type) => /\bOTC\b/i.test(type)),
    sections,
    brands: brandsOf(record, ingredients),
  };
}
