name: Dronedarone
ingredients: [dronedarone]
route: oral
class: Heart rhythm medicine
category: heart
otherNames: []
brands: [Multaq]
setId: 3bd4006a-8bad-4909-ac6d-b6d84390155c
boxedWarning: It doubles the risk of death in people with severe or recently worsened heart failure, or with permanent atrial fibrillation. They must not take it.
uses: Helps keep people whose atrial fibrillation comes and goes out of hospital.
dosage: Take one 400 mg tablet with breakfast and one with the evening meal.
doseFacts:
  - { label: Dose, value: 400 mg }
  - { label: How often, value: Twice a day }
interactions: It must not be combined with other rhythm medicines, azole antifungals, clarithromycin, erythromycin, ciclosporin, ritonavir or QT-lengthening medicines. It raises digoxin, dabigatran and simvastatin levels.
warnings: Get prompt care for weight gain, swelling, breathlessness, a dry cough or yellow skin. Your rhythm should be checked at least every 3 months. It is not for people with a very slow pulse, heart block without a pacemaker, or past liver or lung damage from amiodarone.
pregnancy: It caused birth defects in animals, so contraception is needed. Call your specialist at once if you conceive.
breastfeeding: Breastfeeding is not advised during treatment.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Take it with meals, and avoid grapefruit juice.
cautionWith: [heart_failure, liver_disease]
