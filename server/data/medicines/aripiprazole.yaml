name: Aripiprazole
ingredients: [aripiprazole]
route: oral
class: Atypical antipsychotic
category: mental_health
otherNames: []
brands: [Abilify, Abilify Maintena, Abilify MyCite, Opipza, Arpizol]
setId: 3988e66f-339c-451e-9f8a-9d0c0a2a381b
boxedWarning: Older people with dementia are more likely to die when given antipsychotics. When used for depression it may increase suicidal thoughts in people under 25.
uses: Treats schizophrenia and bipolar mania, and boosts an antidepressant. It is also used for Tourette's and for irritability in autism.
dosage: For schizophrenia, adults take 10 or 15 mg once a day, up to 30 mg. Teenagers begin at 2 mg and build to 10 mg. Doses added to an antidepressant start lower, and none of these figures applies to the long-acting injections.
doseFacts:
  - { label: Adult schizophrenia, value: 10–15 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 30 mg }
interactions: Fluoxetine, paroxetine, quinidine, clarithromycin and itraconazole raise its level; carbamazepine and rifampicin lower it. Sedatives and blood pressure tablets add to dizziness.
warnings: Fever with stiff muscles and confusion is an emergency. Tell your prescriber about restlessness, movements you cannot control, or new urges to gamble, shop or eat. Weight and blood sugar need checks.
pregnancy: No link to birth defects has been established, but newborns may be stiff, shaky or slow to feed after late use. Plan with your team, as a relapse carries risks too.
breastfeeding: It enters milk and can reduce your supply, so the baby's weight should be followed.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Drinking adds to the drowsiness and is best avoided.
cautionWith: [diabetes, epilepsy]
