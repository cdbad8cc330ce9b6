name: Almotriptan
ingredients: [almotriptan]
route: oral
class: Triptan for migraine
category: nerves
otherNames: []
brands: [Axert, Almogran]
setId: 35617039-9f33-401b-bac3-8f85c65fa2c7
uses: Relieves a migraine attack in adults and teenagers. It does not prevent them.
dosage: From age 12, take 6.25 or 12.5 mg. If the headache eases and then returns, one more dose may follow after 2 hours. The daily limit is 25 mg, or 12.5 mg with liver or severe kidney disease.
doseFacts:
  - { label: One dose, value: 6.25–12.5 mg }
  - { label: Daily limit, value: 25 mg }
interactions: Leave a full day between it and any ergot medicine or other triptan. SSRI and SNRI antidepressants can cause serotonin syndrome with it, and ketoconazole raises its level.
warnings: It narrows arteries, so heart disease, a past stroke, poor circulation or uncontrolled blood pressure rules it out. Chest pain, one-sided weakness or slurred speech is an emergency. Frequent use causes headaches of its own. Mention any sulfa allergy. It is not for hemiplegic or basilar migraine.
pregnancy: Far more is known about sumatriptan, which is usually preferred.
breastfeeding: There is little information; ask whether a better-studied triptan would suit.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease, stroke, high_blood_pressure, kidney_disease, liver_disease]
