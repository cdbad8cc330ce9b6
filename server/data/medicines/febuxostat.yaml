name: Febuxostat
ingredients: [febuxostat]
route: oral
class: Uric acid reducer
category: bones_and_joints
otherNames: []
brands: [Uloric, Adenuric, Febutaz, Feburic]
setId: ccf2c4b1-e9a3-c7b7-ac42-79e1988fc211
boxedWarning: In people with heart or blood vessel disease, more died of heart causes on febuxostat than on allopurinol. It is kept for those who cannot use allopurinol or are not helped by it.
uses: Prevents gout attacks over the long term by lowering uric acid.
dosage: The US starting dose is 40 mg once a day, raised to 80 mg after 2 weeks if uric acid is still high. With severe kidney disease the limit is 40 mg.
doseFacts:
  - { label: Start, value: 40 mg }
  - { label: If needed, value: 80 mg }
  - { label: How often, value: Once a day }
interactions: It must never be taken with azathioprine or mercaptopurine, which would build up to toxic levels. Theophylline needs care.
warnings: Gout may flare in the first months, which does not mean it is failing. Get emergency help for chest pain, stroke signs or a spreading rash, and report yellow skin or dark urine.
pregnancy: Very few pregnancies have been reported, so the risk is unclear.
breastfeeding: There are no human data; it appears in the milk of rats.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [heart_disease, stroke, liver_disease]
