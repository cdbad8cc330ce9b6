name: Imatinib
ingredients: [imatinib]
route: oral
class: Targeted cancer medicine
category: cancer
otherNames: []
brands: [Gleevec, Glivec, Veenat, Imkeldi]
setId: 211ef2da-2868-4a77-8055-1cb2cd78e24b
uses: Controls chronic myeloid leukaemia, some other blood cancers and stromal tumours of the gut.
dosage: Adults in the chronic phase of myeloid leukaemia take 400 mg once a day, and those in later phases 600 mg. Swallow it with a meal and a large glass of water.
doseFacts:
  - { label: Chronic phase, value: 400 mg }
  - { label: Taken, value: Once a day }
interactions: It raises levels of simvastatin, some sedatives and calcium blockers, and upsets warfarin. Rifampin, carbamazepine and St John's wort can leave too little of it to work.
warnings: Fluid can gather in the body, so report quick weight gain, swelling or breathlessness. Blood counts and the liver need regular tests. Fever, bleeding or yellow skin needs care the same day.
pregnancy: Miscarriages and birth defects have followed its use, so reliable contraception is needed.
breastfeeding: It enters milk. Do not breastfeed during treatment or for a month afterwards.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Grapefruit juice raises its level and should be avoided.
cautionWith: [heart_failure, liver_disease, kidney_disease]
