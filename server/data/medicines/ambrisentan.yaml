name: Ambrisentan
ingredients: [ambrisentan]
route: oral
class: Endothelin blocker
category: heart
otherNames: []
brands: [Letairis, Volibris]
setId: a7dcdea4-d3da-4dc1-9193-6ebdb5b4e690
boxedWarning: A baby exposed to it could be born with serious defects. Pregnancy must be ruled out first, and prevented during treatment and for a month afterwards.
uses: Treats high pressure in the lung arteries, helping people stay active and slowing the disease.
dosage: Adults start on 5 mg once a day, which may go up to 10 mg after 4 weeks. Swallow the tablets whole.
doseFacts:
  - { label: Usual start, value: 5 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 10 mg }
interactions: Ciclosporin roughly doubles its level, so the dose is then held at 5 mg.
warnings: Report swelling, quick weight gain or worse breathlessness. It can cause anaemia and lower sperm counts. It must not be used in idiopathic pulmonary fibrosis.
pregnancy: It must not be taken in pregnancy. Call your specialist the same day if a period is late or a test is positive.
breastfeeding: Its passage into milk is unknown and harm could be serious, so breastfeeding on it is not advised.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [liver_disease]
