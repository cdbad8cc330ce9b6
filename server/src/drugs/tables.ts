import type { DrugSection } from '@halewise/core/drugs/drug';
import type { Severity } from '@halewise/core/drugs/interaction';
import type { MedicineEntry, Route } from '@halewise/core/drugs/medicine';
import { sql } from 'drizzle-orm';
import { boolean, date, integer, jsonb, pgTable, pgView, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { users } from '../users/tables';
import type { RuleKind } from './bundle/rules';
import type { LabelSections } from './labels/sections';

/** One row. */
export const drugDirectoryState = pgTable('drug_directory_state', {
  bundleFingerprint: text().primaryKey(),
  /** Changes with the list of medicines, which tells each server process to read that list again. */
  revision: uuid().notNull().defaultRandom(),
});

export const bundledDrugs = pgTable('bundled_drugs', {
  id: text().primaryKey(),
  entry: jsonb().$type<MedicineEntry>().notNull(),
});

/** Imported labels: one for each set of ingredients and route. */
export const drugLabels = pgTable('drug_labels', {
  id: text().primaryKey(),
  /** Of two labels for one medicine, the one that sorts last here is kept. */
  precedence: text().notNull(),
  setId: text().notNull(),
  effectiveDate: date(),
  productName: text().notNull(),
  ingredients: text().array().notNull(),
  route: text().$type<Route>().notNull(),
  class: text(),
  isOverTheCounter: boolean().notNull(),
  sections: jsonb().$type<LabelSections>().notNull(),
});

export const drugLabelBrands = pgTable(
  'drug_label_brands',
  {
    labelId: text()
      .notNull()
      .references(() => drugLabels.id, { onDelete: 'cascade' }),
    brand: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.labelId, table.brand] })],
);

export const interactionRules = pgTable('interaction_rules', {
  id: integer().primaryKey(),
  kind: text().$type<RuleKind>().notNull(),
  severity: text().$type<Severity>().notNull(),
  note: text().notNull(),
  advice: text().notNull(),
  source: text().notNull(),
  swallowed: text().array().notNull().default([]),
});

/** The bundled rules, expanded. It is replaced together with them, so it is spared the cost of a foreign key. */
export const interactions = pgTable(
  'interactions',
  { drugA: text().notNull(), drugB: text().notNull(), ruleId: integer().notNull() },
  (table) => [primaryKey({ columns: [table.drugA, table.drugB] })],
);

// Moderators' work has tables of its own and is laid over the rest when read, so no bundle or import can undo it.

const editedPair = {
  drugA: text().notNull(),
  drugB: text().notNull(),
  severity: text().$type<Severity>().notNull(),
  note: text().notNull(),
  advice: text().notNull(),
  source: text().notNull(),
  isRemoved: boolean().notNull(),
};

export const interactionEdits = pgTable(
  'interaction_edits',
  {
    ...editedPair,
    editorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    editedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.drugA, table.drugB] })],
);

/** The table of pairs as it stands: the moderators' edits, and the bundled pairs that they have left alone. */
export const currentInteractions = pgView('current_interactions', {
  ...editedPair,
  kind: text().$type<RuleKind>().notNull(),
  editorId: uuid(),
  editedAt: instant(),
  swallowed: text().array().notNull(),
}).as(sql`
  select drug_a, drug_b, severity, note, advice, source, is_removed, 'interaction' as kind, editor_id, edited_at,
    '{}'::text[] as swallowed
  from interaction_edits
  union all
  select drug_a, drug_b, severity, note, advice, source, false, kind, null::uuid, null::timestamptz, swallowed
  from interactions pair join interaction_rules on id = rule_id
  where not exists (select from interaction_edits where drug_a = pair.drug_a and drug_b = pair.drug_b)`);

export const drugCorrections = pgTable(
  'drug_corrections',
  {
    drugId: text().notNull(),
    section: text().$type<DrugSection>().notNull(),
    text: text().notNull(),
    editorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    editedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.drugId, table.section] })],
);
