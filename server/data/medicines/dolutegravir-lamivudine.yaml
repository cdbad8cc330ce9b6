name: Dolutegravir with lamivudine
ingredients: [dolutegravir, lamivudine]
route: oral
class: Complete HIV treatment
category: infections
otherNames: []
brands: [Dovato]
setId: 68e45422-43ed-4cfb-9356-fae88d14a53a
boxedWarning: You need a hepatitis B test first. That virus can become resistant on this tablet, and flare severely when it ends.
uses: Treats HIV in adults and teenagers, with two medicines in one tablet.
dosage: Take one tablet a day, with or without food. On rifampin or carbamazepine an extra 50 mg of dolutegravir is added 12 hours later.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: Taken, value: Once a day }
interactions: It cannot be combined with dofetilide. Take it two hours before antacids, iron or calcium, or six hours after. Metformin levels rise.
warnings: A rash with fever, yellow skin, or fast breathing with weakness needs urgent care. Gaps in treatment breed resistance.
pregnancy: Surveillance of many thousands of births has been reassuring.
breastfeeding: Both ingredients reach milk, and so may HIV. Your team will advise.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [liver_disease, kidney_disease]
