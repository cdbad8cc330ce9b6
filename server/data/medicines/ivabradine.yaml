name: Ivabradine
ingredients: [ivabradine]
route: oral
class: Heart rate lowering medicine
category: heart
otherNames: []
brands: [Corlanor, Procoralan, Coralan, Ivabrad]
setId: 92018a65-38f6-45f7-91d4-a34921b81d0d
uses: Slows a fast resting pulse in stable heart failure, making hospital stays less likely.
dosage: Adults usually start on 5 mg twice a day with food. After two weeks it is adjusted to keep the resting pulse between 50 and 60, up to 7.5 mg twice a day.
doseFacts:
  - { label: Usual start, value: 5 mg }
  - { label: How often, value: Twice a day }
  - { label: Largest dose, value: 7.5 mg }
interactions: It must not be taken with clarithromycin, itraconazole or HIV protease inhibitors, and diltiazem, verapamil and St John's wort should be avoided. Beta blockers, digoxin and amiodarone slow the pulse further.
warnings: Tell your doctor promptly about a very slow or irregular pulse, dizziness or fainting. Brief bright patches in your vision can affect night driving. It is ruled out by low blood pressure, a slow pulse, some kinds of heart block, suddenly worse heart failure or severe liver disease.
pregnancy: It caused heart defects in animals at ordinary doses, so contraception is needed.
breastfeeding: Not recommended, as it may reach milk and affect the baby.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Avoid grapefruit juice.
cautionWith: [liver_disease]
