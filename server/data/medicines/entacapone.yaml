name: Entacapone
ingredients: [entacapone]
route: oral
class: Levodopa booster
category: nerves
otherNames: []
brands: [Comtan, Comtess]
setId: 56327e32-3b06-4144-91a0-bb1908842e33
uses: Makes each dose of levodopa last longer in Parkinson's disease. It does nothing alone.
dosage: Take one 200 mg tablet with each dose of levodopa and carbidopa, up to 1,600 mg a day.
doseFacts:
  - { label: With each levodopa, value: 200 mg }
  - { label: Daily limit, value: '1,600 mg' }
interactions: Phenelzine and tranylcypromine should not be taken with it. It magnifies epinephrine's effect on the heart and can raise the INR on warfarin. Keep iron a few hours apart.
warnings: Report lasting diarrhoea, hallucinations, sudden sleep or new compulsions. Ending it abruptly can cause fever and rigidity. Brownish-orange urine is harmless.
pregnancy: There is no experience in pregnant women.
breastfeeding: It has been found in animal milk only, as human milk is untested.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [liver_disease]
