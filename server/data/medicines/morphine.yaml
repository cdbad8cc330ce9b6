name: Morphine
ingredients: [morphine]
route: oral
class: Strong opioid pain reliever
category: pain
otherNames: [morphine sulfate, morphine sulphate]
brands: [MS Contin, Oramorph, MST Continus, Zomorph, Sevredol, Kadian, Roxanol, Avinza, MSIR, Kapanol, Ordine, Dimorf]
setId: 3c847554-3b4b-4d24-a145-2ef7e9b83699
boxedWarning: It can be addictive and can slow breathing enough to kill, especially at the start, after an increase, or with alcohol or sedatives. A single dose can be fatal to a child. Extended use in pregnancy leads to withdrawal in the baby.
uses: Relieves severe pain that weaker painkillers do not control.
dosage: With quick-acting tablets, the US label starts adults on 15 to 30 mg every 4 hours as needed; many people are started on less, so follow your prescription. Slow-release forms have different doses and must never be crushed. Liquids come in very different strengths, so check the volume on each new bottle.
interactions: It must not be taken within two weeks of an MAOI. Benzodiazepines, sleeping tablets, gabapentin and pregabalin make overdose more likely, and naltrexone or buprenorphine can trigger withdrawal.
warnings: 'Pinpoint pupils with slow breathing or deep sleep mean overdose: call an ambulance and use naloxone. Constipation, nausea and drowsiness are common. It is unsafe with severe asthma or a blocked bowel, and should be reduced gradually.'
pregnancy: It has no clear link with birth defects, but the newborn may have breathing trouble or withdrawal. Make sure your maternity team knows.
breastfeeding: It passes into milk. Use it briefly, and get help at once if your baby is unusually sleepy or breathing slowly.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Do not drink alcohol, which can turn a normal dose into an overdose.
cautionWith: [asthma, copd, kidney_disease, liver_disease, epilepsy]
