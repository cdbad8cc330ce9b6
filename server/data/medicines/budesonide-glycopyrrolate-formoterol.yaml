name: Budesonide with glycopyrrolate and formoterol
ingredients: [budesonide, formoterol, glycopyrronium]
route: inhaled
class: Triple preventer inhaler
category: breathing
otherNames: [budesonide with glycopyrronium and formoterol]
brands: [Breztri, Breztri Aerosphere, Trixeo]
setId: 715433dc-cb2b-43ea-b6df-c5b4177adc6c
uses: Daily treatment for COPD in adults and, in a different strength, for asthma from age 12.
dosage: Take 2 puffs in the morning and 2 in the evening, never more. Rinse your mouth and spit afterwards.
doseFacts:
  - { label: Dose, value: 2 puffs }
  - { label: How often, value: Twice a day }
interactions: Avoid other long-acting openers and anticholinergic inhalers. Beta blockers can block it; ritonavir and ketoconazole raise the steroid level.
warnings: It is not a rescue inhaler. Seek care for fever with more phlegm, eye pain or haloes, or being unable to pass urine.
pregnancy: Only the budesonide part has been well studied. Ask your prescriber before making any change.
breastfeeding: Budesonide enters milk in small amounts; the other two have not been tested.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease]
