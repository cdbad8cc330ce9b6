name: Eszopiclone
ingredients: [eszopiclone]
route: oral
class: Sleeping tablet
category: mental_health
otherNames: []
brands: [Lunesta, Lunivia]
setId: 52ab8ee9-a04d-4e27-b0f4-eb050f144715
boxedWarning: Some people walk, drive or do other things while not fully awake, which has led to serious injury and death. If this ever happens, speak to your prescriber before taking another dose.
uses: Helps adults with insomnia fall asleep and stay asleep.
dosage: Start with 1 mg just before bed, only when you have 7 to 8 hours to sleep. The limit is 3 mg a night, or 2 mg for older people and those with severe liver disease.
doseFacts:
  - { label: Usual start, value: 1 mg }
  - { label: Nightly limit, value: 3 mg }
  - { label: Limit if older, value: 2 mg }
interactions: Opioids and other sedatives add to its effect. Ketoconazole, clarithromycin and ritonavir call for a lower dose, and rifampicin weakens it.
warnings: Driving can be impaired the next morning even if you feel alert. Report strange behaviour or darker mood, and get emergency help for a swollen tongue or throat. It can be habit-forming.
pregnancy: Human reports are too few to show whether it is safe.
breastfeeding: Its passage into milk has not been measured.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: A heavy meal just beforehand delays its effect.
alcohol: Do not take it on an evening when you have been drinking.
cautionWith: [depression_or_anxiety, liver_disease, copd]
