name: Sumatriptan
ingredients: [sumatriptan]
route: oral
class: Triptan for migraine
category: nerves
otherNames: [sumatriptan succinate]
brands: [Imitrex, Imigran, Migraitan, Suminat, Tosymra, Zembrace, Onzetra]
setId: 1d2cd01c-05e7-44cf-a71d-0f474e826b7e
uses: Relieves a migraine attack in adults once the headache has begun.
dosage: The tablet dose is 25, 50 or 100 mg; injections and nasal sprays use far smaller amounts. If the migraine lingers or comes back, you can take a second dose after at least 2 hours, up to 200 mg in 24 hours. Milder liver disease limits each dose to 50 mg, and severe liver disease rules it out.
doseFacts:
  - { label: 'Adults, tablets', value: 25–100 mg }
  - { label: Repeat after, value: 2 h }
  - { label: Limit in 24 hours, value: 200 mg }
interactions: Leave 24 hours between it and ergotamine or any other triptan, and two weeks after an MAOI. Serotonin syndrome has occasionally occurred with SSRI and SNRI antidepressants.
warnings: It must not be used with heart or artery disease, Wolff-Parkinson-White syndrome, a past stroke, uncontrolled blood pressure, or hemiplegic or basilar migraine. Brief tingling or tightness is common, but intense chest pain or stroke signs need an ambulance. Frequent use causes rebound headaches.
pregnancy: Pregnancy registries have not shown more birth defects, and it is the triptan doctors usually choose. A new severe headache in pregnancy needs checking first.
breastfeeding: Little reaches the milk, and waiting 12 hours after a dose reduces it further.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [heart_disease, stroke, high_blood_pressure, liver_disease, epilepsy]
