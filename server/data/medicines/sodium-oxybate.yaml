name: Sodium oxybate
ingredients: [oxybate]
route: oral
class: Night-time narcolepsy medicine
category: nerves
otherNames: [oxybate, gamma-hydroxybutyrate, GHB]
brands: [Xyrem, Lumryz, Xywav]
setId: 5dcf9a5c-312b-420b-82f3-42177d8f9ee4
boxedWarning: It can dangerously slow breathing even at prescribed doses. It is a form of GHB, and misuse, especially with other sedatives, causes seizures, coma and death. Supply is restricted for this reason.
uses: Reduces daytime sleepiness and sudden muscle weakness (cataplexy) in narcolepsy, from age seven.
dosage: With the twice-nightly liquid, adults start on 2.25 g at bedtime and 2.25 g again 2.5 to 4 hours later. The total rises weekly to between 6 and 9 g a night; Lumryz is different, and is taken only once a night. Take each dose already in bed, as sleep can come without warning.
doseFacts:
  - { label: 'Liquid, starting dose', value: 2.25 g }
  - { label: Nightly limit, value: 9 g }
interactions: Sleeping tablets must never be taken with it. Opioids, benzodiazepines, muscle relaxants and other sedating medicines also suppress breathing, and valproate raises its level.
warnings: Call an ambulance if someone taking it breathes slowly or cannot be roused. Do not drive for at least six hours after a dose, and report depression, confusion or sleepwalking. Its high salt content matters in heart or kidney disease, and the rare enzyme disorder SSADH deficiency rules it out.
pregnancy: Human information is inadequate, so review it with your sleep specialist.
breastfeeding: It enters milk and could sedate a baby. Ask your specialist about the timing of feeds.
pregnancyRisk: unknown
breastfeedingRisk: caution
food: Leave at least 2 hours between eating and the first dose.
alcohol: Never drink alcohol with it; the mix can stop your breathing.
cautionWith: [heart_failure, high_blood_pressure, kidney_disease, liver_disease, depression_or_anxiety, copd]
