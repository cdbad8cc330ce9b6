name: Epinephrine
ingredients: [epinephrine]
route: injection
class: Emergency allergy injection
category: allergy_and_colds
otherNames: [adrenaline, adrenaline auto-injector]
brands: [EpiPen, EpiPen Jr, Auvi-Q, Jext, Adrenaclick, Emerade, Symjepi, Adrenalin, Twinject, Neffy, Anapen]
setId: 6bdca08a-65bf-f56c-e053-2a91aa0a56d8
uses: The first treatment for anaphylaxis, a life-threatening allergic reaction to a food, sting or medicine.
dosage: Inject into the outer thigh straight away, through clothes if need be, then call an ambulance. The pen holds 0.3 mg for people of 30 kg or more and 0.15 mg for children of 15 to 30 kg. A second pen may be needed if the reaction carries on. Neffy is sprayed into the nose instead, by its own directions.
doseFacts:
  - { label: 30 kg or more, value: 0.3 mg }
  - { label: 15 to 30 kg, value: 0.15 mg }
interactions: Beta blockers can weaken it, while tricyclic and MAOI antidepressants strengthen it, and digoxin makes an uneven heartbeat more likely. None of these is a reason to hold it back in anaphylaxis.
warnings: Always go to hospital afterwards, as the reaction can return. Keep the needle away from fingers, feet and buttocks, and hold a child's leg still. Shaking and a pounding heart are expected; with heart disease it can bring on chest pain, but should still be used.
pregnancy: Use it without delay in anaphylaxis. The label cautions that it can reduce the baby's oxygen, but the untreated reaction is far more dangerous to you both.
breastfeeding: Do not hold back in an emergency. Any that reaches the milk is broken down in the baby's gut.
pregnancyRisk: low
breastfeedingRisk: low
