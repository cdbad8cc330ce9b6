name: Glucagon
ingredients: [glucagon]
route: injection
class: Emergency low sugar treatment
category: diabetes
otherNames: []
brands: [GlucaGen, Gvoke, GlucaGen HypoKit, Ogluo, Baqsimi]
setId: e3f65564-bd7c-4d51-8bef-4883cdc3d6a0
uses: Rescues a person with diabetes whose blood sugar is so low that they cannot safely swallow.
dosage: 'Mix the kit and inject it under the skin or into a muscle: 1 mg for anyone over 20 kg, or 0.5 mg for a lighter child. Turn them on their side and call an ambulance. They should wake within 15 minutes and then need food; ready-filled pens need no mixing, and other brands use different weight bands. Baqsimi is puffed into a nostril, not injected.'
doseFacts:
  - { label: Over 20 kg, value: 1 mg }
  - { label: Under 20 kg, value: 0.5 mg }
  - { label: Should work within, value: 15 min }
interactions: Beta blockers can cause a brief jump in pulse and blood pressure with it, indometacin can stop it working, and it may strengthen warfarin.
warnings: Vomiting is common afterwards. It may fail after long fasting or heavy drinking. It is unsafe for people with a phaeochromocytoma or an insulin-producing tumour.
pregnancy: 'Use it when needed: a severe low endangers both mother and baby, and animal studies found no harm.'
breastfeeding: Any in milk would be digested by the baby, so feeding can continue.
pregnancyRisk: low
breastfeedingRisk: low
