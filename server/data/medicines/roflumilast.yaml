name: Roflumilast
ingredients: [roflumilast]
route: oral
class: Anti-inflammatory tablet for COPD
category: breathing
otherNames: []
brands: [Daliresp, Daxas]
setId: cb3781ff-5350-4f9a-b247-0b04eb0f2b92
uses: Makes flare-ups less frequent in severe COPD with chronic bronchitis.
dosage: The working dose is 500 mcg once a day. Starting on 250 mcg for 4 weeks makes it easier to tolerate.
doseFacts:
  - { label: Adults, value: 500 mcg }
  - { label: Taken, value: Once a day }
interactions: Rifampin, carbamazepine and phenytoin weaken it. Erythromycin, ketoconazole, fluvoxamine and cimetidine increase its side effects.
warnings: It does not relieve sudden breathlessness. Report sleeplessness, low mood, thoughts of suicide or weight loss. Moderate or severe liver disease rules it out.
pregnancy: It has not been tested in pregnant women.
breastfeeding: It probably enters milk, and is not advised.
pregnancyRisk: unknown
breastfeedingRisk: avoid
cautionWith: [liver_disease, depression_or_anxiety]
