name: Lorazepam
ingredients: [lorazepam]
route: oral
class: Benzodiazepine for anxiety
category: mental_health
otherNames: []
brands: [Ativan, Loreev XR, Temesta, Lorazepam Intensol]
setId: 89057c93-8155-4040-acec-64e877bd2b4c
boxedWarning: Combined with opioids, it can cause extreme sleepiness, slowed breathing and death. It carries a risk of misuse and addiction, and cutting down too fast can cause dangerous withdrawal.
uses: Gives short-term relief from severe anxiety and the sleeplessness it causes.
dosage: The US label starts most adults on 2 to 3 mg a day, split into two or three doses; older or frail people start on 1 to 2 mg a day. Many are prescribed less. After regular use it must be tapered slowly.
doseFacts:
  - { label: Adult start, value: 2–3 mg a day }
  - { label: Start if older, value: 1–2 mg a day }
interactions: Opioids, sleeping tablets, clozapine and sedating antihistamines deepen its effects. Valproate and probenecid raise its level.
warnings: It slows reactions, affects memory and causes falls, so do not drive while affected. Call an ambulance for anyone who is hard to wake. It is unsuitable with acute narrow-angle glaucoma and risky with sleep apnoea.
pregnancy: There is no clear link with birth defects, but late use can cause sedation or withdrawal in the newborn. Get advice before changing your dose.
breastfeeding: It enters milk; look out for sleepiness, poor feeding or slow weight gain.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Avoid alcohol altogether, as the mix can be fatal.
cautionWith: [copd, depression_or_anxiety, liver_disease]
