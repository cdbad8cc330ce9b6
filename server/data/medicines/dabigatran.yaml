name: Dabigatran
ingredients: [dabigatran etexilate]
route: oral
class: Blood thinner
category: blood
otherNames: [dabigatran etexilate]
brands: [Pradaxa]
setId: 3a8ec82a-c367-40dc-9302-e1896fcb05ea
boxedWarning: Coming off it too soon makes a stroke or clot more likely. Spinal injections and epidurals during treatment can cause a bleed that paralyses.
uses: Lowers the risk of stroke in atrial fibrillation, and treats and prevents clots in the legs and lungs.
dosage: Most adults take 150 mg twice a day; poor kidney function calls for less, and hip surgery has its own schedule. Swallow the capsules whole, because opening them releases too much.
doseFacts:
  - { label: Usual adult dose, value: 150 mg }
  - { label: How often, value: Twice a day }
interactions: Aspirin, anti-inflammatories and other thinners increase bleeding. Dronedarone and ketoconazole raise its level, especially with weak kidneys. Rifampicin should be avoided.
warnings: Vomiting blood, black stools, a head injury or a sudden bad headache needs emergency care. It must not be used during active bleeding or with a mechanical heart valve. Keep it in its original pack. It is not advised in antiphospholipid syndrome. Tell dentists and surgeons well ahead.
pregnancy: Experience is slight and it may cause bleeding in mother or baby. Ask your prescriber urgently about changing to heparin.
breastfeeding: The label advises against it, since too little is known about milk.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [kidney_disease, stomach_ulcer]
