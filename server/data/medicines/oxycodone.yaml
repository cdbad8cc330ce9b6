name: Oxycodone
ingredients: [oxycodone]
route: oral
class: Opioid pain reliever
category: pain
otherNames: [oxycodone hydrochloride]
brands: [OxyContin, Roxicodone, OxyNorm, Xtampza ER, Oxaydo, Longtec, Shortec, RoxyBond, Endone]
setId: 928227bf-89c5-4c64-9823-0e84cc669388
boxedWarning: It can cause addiction and fatal slowing of breathing, and a single dose can kill a child. Alcohol, benzodiazepines, other sedatives and medicines that slow its breakdown raise the danger. Long use in pregnancy causes withdrawal in the newborn.
uses: Relieves severe pain when other painkillers are not enough.
dosage: With quick-acting tablets, adults new to opioids start on 5 to 15 mg, repeated after 4 to 6 hours if the pain needs it, for as few days as possible. Slow-release forms follow a different schedule and must never be crushed or chewed.
doseFacts:
  - { label: 'Quick-acting, start', value: 5–15 mg }
  - { label: Every, value: 4–6 h }
interactions: Benzodiazepines, sleeping tablets, gabapentin, pregabalin and muscle relaxants can combine with it to stop breathing. Clarithromycin, ketoconazole and ritonavir raise its level, and rifampin lowers it. Avoid it within 14 days of an MAOI.
warnings: If someone is hard to wake or breathing slowly, give naloxone if you have it and call an ambulance. It is unsafe with severe asthma or a blocked bowel, and commonly causes constipation and drowsiness. After regular use, your prescriber will lower it gradually.
pregnancy: Taken for long periods it makes the baby dependent, and near the birth it can slow the baby's breathing. Make sure your maternity team knows.
breastfeeding: It reaches the milk, so doses are kept low and brief. Get emergency help if the baby is limp, very sleepy or breathing poorly.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Do not drink; alcohol with oxycodone can be fatal.
cautionWith: [asthma, copd, epilepsy, liver_disease, kidney_disease]
