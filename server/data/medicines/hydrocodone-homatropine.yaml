name: Hydrocodone with homatropine
ingredients: [homatropine, hydrocodone]
route: oral
class: Opioid cough medicine
category: allergy_and_colds
otherNames: []
brands: [Hycodan, Hydromet]
setId: 320ff639-9854-407b-9bbd-a035c4f173e1
boxedWarning: It is addictive and can stop breathing, particularly with alcohol, sedatives or a mismeasured dose. One dose can kill a child. Long use in pregnancy causes withdrawal in the baby. Starting a medicine such as clarithromycin or ketoconazole, or ending rifampin, can cause a fatal overdose.
uses: Suppresses a cough in adults. It is not for anyone under 18.
dosage: Take one tablet or 5 mL every 4 to 6 hours if needed, and no more than six tablets or 30 mL in a day. Measure with a syringe, never a kitchen spoon.
doseFacts:
  - { label: One dose, value: 5 mL }
  - { label: Daily limit, value: 30 mL }
interactions: Benzodiazepines, sleeping tablets and other opioids can be fatal with it. Clarithromycin and azole antifungals raise its level. Avoid MAO inhibitors.
warnings: If someone is hard to wake or breathing slowly, give naloxone and call an ambulance. It is not for severe asthma or a blocked bowel. Do not drive on it.
pregnancy: It is not recommended, least of all near labour.
breastfeeding: It can dangerously sedate a breastfed baby.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Any alcohol with it can cause a fatal overdose.
cautionWith: [asthma, copd, epilepsy, liver_disease, kidney_disease]
