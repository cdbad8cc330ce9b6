name: Tapentadol
ingredients: [tapentadol]
route: oral
class: Opioid pain reliever
category: pain
otherNames: [tapentadol hydrochloride]
brands: [Nucynta, Nucynta ER, Palexia]
setId: 38de863e-56ff-4c43-9ab8-9b3e1ba82858
boxedWarning: It carries risks of addiction, overdose and fatally slow breathing, above all with alcohol or sedatives or if slow-release tablets are crushed. One tablet can kill a child. Prolonged use in pregnancy causes newborn withdrawal.
uses: Relieves severe, lasting pain, including diabetic nerve pain, when other treatments fall short.
dosage: With slow-release tablets, adults new to opioids start on 50 mg about every 12 hours, and never exceed 500 mg a day. Swallow them whole, one at a time. Quick-acting tablets follow a different schedule.
doseFacts:
  - { label: 'Slow release, start', value: 50 mg }
  - { label: Every, value: 12 h }
  - { label: Daily limit, value: 500 mg }
interactions: It must not be taken within 14 days of an MAOI. Benzodiazepines, sleeping tablets and gabapentinoids can stop your breathing with it. Antidepressants and triptans can cause serotonin syndrome.
warnings: Slow breathing or being hard to wake needs naloxone and an ambulance. It can cause seizures, constipation and drowsiness, and is unsafe with severe asthma or a blocked gut. Coming off it needs a gradual plan.
pregnancy: Regular use leaves the baby dependent and needing care after birth. Tell your maternity team, and do not stop suddenly.
breastfeeding: Breastfeeding is not recommended, as it could sedate the baby and slow their breathing.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Avoid all alcohol, which can release a fatal amount from slow-release tablets.
cautionWith: [asthma, copd, epilepsy, liver_disease, kidney_disease]
