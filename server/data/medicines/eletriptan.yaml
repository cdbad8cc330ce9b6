name: Eletriptan
ingredients: [eletriptan]
route: oral
class: Triptan for migraine
category: pain
otherNames: []
brands: [Relpax]
setId: 077134d1-427d-6235-e063-6394a90abcf6
uses: Stops a migraine attack in adults. It does not prevent them.
dosage: Take 20 or 40 mg when the headache begins. A second dose may follow after at least 2 hours, to a limit of 80 mg in a day.
doseFacts:
  - { label: Dose, value: 20–40 mg }
  - { label: Repeat after, value: 2 h }
  - { label: Daily limit, value: 80 mg }
interactions: Leave 24 hours between it and another triptan or an ergot. Do not take it within 72 hours of clarithromycin, ketoconazole, itraconazole or ritonavir. Antidepressants may, rarely, cause serotonin syndrome with it.
warnings: Severe chest pain, stroke signs or sudden belly pain needs an ambulance. It is not for people with heart or artery disease, a past stroke, uncontrolled blood pressure, Wolff-Parkinson-White syndrome, or hemiplegic or basilar migraine. Frequent use can cause more headaches.
pregnancy: Human data are too limited to judge; sumatriptan is better studied.
breastfeeding: Only a very small amount has been found in milk.
pregnancyRisk: unknown
breastfeedingRisk: low
cautionWith: [heart_disease, stroke, high_blood_pressure]
