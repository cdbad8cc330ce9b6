name: Nitrofurantoin
ingredients: [nitrofurantoin]
route: oral
class: Antibiotic for bladder infections
category: infections
otherNames: [nitrofurantoin monohydrate, nitrofurantoin macrocrystals]
brands: [Macrobid, Macrodantin, Furadantin, Niftran, Macrodantina, Martifur]
setId: ae892973-9ef4-4cf0-baf3-fbe158697bac
uses: Clears simple bladder infections (cystitis). It does not treat an infection that has reached the kidneys.
dosage: With the twice-daily capsules, adults and children over 12 take 100 mg every 12 hours for seven days, or for the course prescribed. Other forms are taken four times a day, so check your pack.
doseFacts:
  - { label: Over age 12, value: 100 mg }
  - { label: Every, value: 12 h }
interactions: Antacids containing magnesium trisilicate cut its absorption. Probenecid keeps it out of the urine, making it both weaker and more toxic.
warnings: It is unsuitable when the kidneys work poorly or if it has ever caused jaundice or liver trouble, and can destroy red blood cells in people with G6PD deficiency. Get care quickly for cough or breathlessness, yellow skin, or tingling hands and feet, particularly on long courses. Dark yellow or brown urine alone is harmless.
pregnancy: It is often used earlier in pregnancy, but must not be taken from 38 weeks or when labour is near, because it can cause anaemia in the newborn.
breastfeeding: Traces reach the milk. Another antibiotic is preferred if the baby is under a month old or has G6PD deficiency.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Take it with a meal, which improves absorption and eases sickness.
cautionWith: [kidney_disease, liver_disease]
