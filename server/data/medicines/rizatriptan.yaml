name: Rizatriptan
ingredients: [rizatriptan]
route: oral
class: Triptan for migraine
category: nerves
otherNames: [rizatriptan benzoate]
brands: [Maxalt, Maxalt-MLT, Maxalt Melt, RizaFilm]
setId: 07e66554-bc85-4853-9f40-1249617630a9
uses: Stops a migraine attack in adults and in children from six. It does not prevent them.
dosage: Adults take 5 or 10 mg, and may repeat it after 2 hours if the headache returns, up to 30 mg in 24 hours. Children have a single dose of 5 mg, or 10 mg if they weigh 40 kg or more. With propranolol, adults use only 5 mg doses, up to 15 mg a day; children of 40 kg or more take just one 5 mg dose, and lighter children none.
doseFacts:
  - { label: Adults, value: 5 or 10 mg }
  - { label: Repeat after, value: 2 h }
  - { label: Limit in 24 hours, value: 30 mg }
interactions: Do not take it within 24 hours of another triptan or an ergot medicine, or within two weeks of an MAOI. Propranolol raises its level. With SSRI or SNRI antidepressants, serotonin syndrome is a rare risk.
warnings: It narrows arteries, so heart disease, a past stroke, poor circulation, uncontrolled blood pressure, or hemiplegic or basilar migraine rules it out. Severe chest or belly pain, or weakness on one side, is an emergency. Use on ten or more days a month can cause more headaches.
pregnancy: Human data are too thin for conclusions; sumatriptan has the longer record.
breastfeeding: The label has no human data on milk, so ask whether sumatriptan would suit instead.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease, stroke, high_blood_pressure]
