name: Theophylline
ingredients: [theophylline]
route: oral
class: Airway-opening tablet
category: breathing
otherNames: []
brands: [Theo-24, Uniphyl, Uniphyllin Continus, Theo-Dur, Elixophyllin, Nuelin, Slo-Phyllin]
setId: 56fc2167-ceb6-4e3e-8ff7-5e400dfbd533
uses: Eases ongoing wheeze and breathlessness in asthma and COPD.
dosage: With once-daily tablets, adults start on 300 to 400 mg, rising after 3 days to 400 to 600 mg if tolerated; blood levels then guide the dose. People over 60, or without blood level checks, take no more than 400 mg a day. Never chew or crush them, and keep to one brand, as many are taken twice a day in smaller doses.
doseFacts:
  - { label: 'Adult start, daily', value: 300–400 mg }
interactions: Ciprofloxacin, erythromycin, clarithromycin, fluvoxamine and cimetidine can raise it to toxic levels. Rifampin, carbamazepine, phenytoin and St John's wort lower it. Tell your doctor if you stop smoking, as the level will rise.
warnings: Repeated vomiting, a racing heart or a seizure may mean poisoning, so get urgent care before taking more. A lasting fever, heart failure or liver disease makes it build up.
pregnancy: High doses harmed animals, and human studies are lacking. Asthma control matters for the baby, so continue and have your level checked.
breastfeeding: Milk levels match those in your blood, and the baby may become irritable or sleep badly.
pregnancyRisk: unknown
breastfeedingRisk: caution
food: Take it always with food or always without, and limit caffeine, which adds to its side effects.
alcohol: Heavy drinking slows its removal.
cautionWith: [epilepsy, stomach_ulcer, heart_disease, heart_failure, liver_disease, thyroid_disease]
