name: Buprenorphine with naloxone
ingredients: [buprenorphine, naloxone]
route: oral
class: Opioid dependence treatment
category: mental_health
otherNames: []
brands: [Suboxone, Zubsolv, Bunavail]
setId: 2063d5bf-b3bc-4e73-9046-7e994446ab50
uses: Keeps opioid withdrawal and cravings away, alongside counselling. The naloxone discourages injecting it.
dosage: The usual target is 16 mg/4 mg once a day, within a range of 4 mg/1 mg to 24 mg/6 mg. Hold the tablets under the tongue until gone. Brands differ in strength, so do not swap them yourself.
doseFacts:
  - { label: Usual target, value: 16 mg/4 mg }
  - { label: How often, value: Once a day }
interactions: Sedatives, above all benzodiazepines, raise the risk of a fatal overdose. It blocks other opioid painkillers, so tell anyone treating you.
warnings: Store it locked away from children. Call an ambulance for slowed breathing. Stopping lowers your tolerance and makes a relapse more dangerous; liver tests and dental checks are advised.
pregnancy: The limited data show no rise in birth defects. Stay on treatment and tell your maternity team, who will monitor the baby for withdrawal.
breastfeeding: Little buprenorphine reaches milk, and babies barely absorb naloxone.
pregnancyRisk: caution
breastfeedingRisk: low
alcohol: Alcohol with it can stop your breathing.
cautionWith: [liver_disease, copd]
