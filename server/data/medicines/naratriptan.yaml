name: Naratriptan
ingredients: [naratriptan]
route: oral
class: Triptan for migraine
category: pain
otherNames: []
brands: [Amerge, Naramig]
setId: 41c29652-32f8-48dc-9038-0e2195aa2084
uses: Treats a migraine attack in adults. It does not prevent them.
dosage: Take 1 mg or 2.5 mg. If the headache returns, one more dose is allowed after 4 hours, up to 5 mg in 24 hours. Kidney or liver disease lowers that limit to 2.5 mg, and rules it out if severe.
doseFacts:
  - { label: One dose, value: 1 or 2.5 mg }
  - { label: Repeat after, value: 4 h }
  - { label: Daily limit, value: 5 mg }
interactions: Leave a full day between it and another triptan or an ergot medicine. With SSRI or SNRI antidepressants it rarely causes serotonin poisoning.
warnings: It narrows arteries, so heart disease, a past stroke, poor circulation, hemiplegic or basilar migraine or uncontrolled blood pressure rules it out. Chest pain, weakness or sudden belly pain is an emergency. Frequent use causes more headaches.
pregnancy: Too few pregnancies have been followed; sumatriptan is better known.
breastfeeding: It has barely been studied in nursing mothers.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease, stroke, high_blood_pressure, kidney_disease, liver_disease]
