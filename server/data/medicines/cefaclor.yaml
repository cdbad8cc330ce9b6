name: Cefaclor
ingredients: [cefaclor]
route: oral
class: Cephalosporin antibiotic
category: infections
otherNames: []
brands: [Ceclor, Distaclor, Keflor]
setId: 0878bdc2-0410-4938-9890-96523aa81c2f
uses: Treats bacterial infections of the chest, throat and skin.
dosage: 'From age 16, extended-release tablets are taken whole every 12 hours: 500 mg for bronchitis, or 375 mg for throat and skin. Capsules and syrup are dosed differently.'
doseFacts:
  - { label: Extended release, value: 375–500 mg }
  - { label: How often, value: Every 12 hours }
interactions: Antacids taken within an hour reduce its absorption. It occasionally strengthens warfarin.
warnings: Do not take it with a cephalosporin allergy, and mention any reaction to penicillin. Hives or trouble breathing is an emergency. Report a rash with sore joints, or watery or bloody diarrhoea.
pregnancy: Cephalosporins have a long and reassuring record.
breastfeeding: Only traces reach milk, which may loosen the baby's stools.
pregnancyRisk: low
breastfeedingRisk: low
food: Take extended-release tablets with a meal.
cautionWith: [kidney_disease]
