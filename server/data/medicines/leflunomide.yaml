name: Leflunomide
ingredients: [leflunomide]
route: oral
class: Disease-modifying arthritis medicine
category: bones_and_joints
otherNames: []
brands: [Arava]
setId: 0a4f8671-b632-4cc5-8dc9-6b863e62b467
boxedWarning: It can harm an unborn baby, so pregnancy must be ruled out first and prevented throughout. It can also cause fatal liver damage, which blood tests watch for, and is not for people with liver disease.
uses: Calms active rheumatoid arthritis in adults.
dosage: The usual and highest dose is 20 mg once a day, cut to 10 mg for side effects. Some people begin with 100 mg a day for 3 days.
doseFacts:
  - { label: Usual dose, value: 20 mg }
  - { label: Taken, value: Once a day }
interactions: Teriflunomide must not be taken with it, and methotrexate adds to the strain on the liver and marrow. It changes warfarin's effect and raises rosuvastatin levels. Cholestyramine washes it out of the body.
warnings: Get care promptly for yellow skin, fever, easy bruising, a blistering rash, a new cough or numb feet. It lingers for many months unless it is washed out.
pregnancy: It must not be used. Before trying for a baby, or at once if you conceive, ask for the washout treatment.
breastfeeding: Breastfeeding is advised against, because of possible serious harm to the baby.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Drinking adds to the risk of liver damage.
cautionWith: [liver_disease, weak_immune_system]
