name: Naloxegol
ingredients: [naloxegol]
route: oral
class: Medicine for opioid constipation
category: stomach
otherNames: []
brands: [Movantik, Moventig]
setId: 28596788-b73f-4247-85fc-3105f51fff5a
uses: Relieves constipation caused by long-term opioid painkillers.
dosage: Take 25 mg once a day, 1 hour before breakfast or 2 hours after it. Weak kidneys or side effects call for 12.5 mg.
doseFacts:
  - { label: Usual dose, value: 25 mg }
  - { label: Taken, value: Once a day }
interactions: Clarithromycin and ketoconazole must not be taken with it, and diltiazem, verapamil and erythromycin are best avoided. Naltrexone adds to the chance of withdrawal.
warnings: Severe or lasting belly pain is an emergency, because the bowel can tear. It is ruled out if the bowel may be blocked. Report sweating, chills or yawning, which suggest opioid withdrawal.
pregnancy: It may set off opioid withdrawal in the mother and the unborn baby.
breastfeeding: Breastfeeding is not advised, as the baby could suffer withdrawal.
pregnancyRisk: caution
breastfeedingRisk: avoid
food: Avoid grapefruit and its juice.
cautionWith: [kidney_disease, stomach_ulcer]
