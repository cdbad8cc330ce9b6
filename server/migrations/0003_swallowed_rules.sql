DROP VIEW "public"."current_interactions";--> statement-breakpoint
ALTER TABLE "interaction_rules" ADD COLUMN "swallowed" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE VIEW "public"."current_interactions" AS (
  select drug_a, drug_b, severity, note, advice, source, is_removed, 'interaction' as kind, editor_id, edited_at,
    '{}'::text[] as swallowed
  from interaction_edits
  union all
  select drug_a, drug_b, severity, note, advice, source, false, kind, null::uuid, null::timestamptz, swallowed
  from interactions pair join interaction_rules on id = rule_id
  where not exists (select from interaction_edits where drug_a = pair.drug_a and drug_b = pair.drug_b));