name: Macitentan
ingredients: [macitentan]
route: oral
class: Medicine for pulmonary hypertension
category: heart
otherNames: []
brands: [Opsumit]
setId: 226049ba-9c76-0798-6725-ee027a041820
boxedWarning: It can cause birth defects. Pregnancy must be ruled out first, and prevented until a month after the last dose.
uses: Slows the worsening of high blood pressure in the arteries of the lungs.
dosage: The dose is 10 mg once a day, and no more.
doseFacts:
  - { label: Adults, value: 10 mg }
  - { label: Taken, value: Once a day }
interactions: Avoid rifampin, which clears it, and ketoconazole, ritonavir, fluconazole and amiodarone, which make it build up.
warnings: Report swelling, sudden weight gain, worse breathlessness or yellow skin. It can cause anaemia and lower sperm counts.
pregnancy: It must not be used. Call your specialist the same day if a period is late.
breastfeeding: Breastfeeding is advised against.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [liver_disease, heart_failure]
