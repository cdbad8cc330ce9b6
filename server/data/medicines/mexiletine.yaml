name: Mexiletine
ingredients: [mexiletine]
route: oral
class: Heart rhythm medicine
category: heart
otherNames: []
brands: [Mexitil, Namuscla]
setId: c09f68fa-759e-4772-9f6b-11005d8f83d5
boxedWarning: Related medicines increased deaths in people with mild rhythm problems after a heart attack. It is therefore kept for rhythms that threaten life.
uses: Suppresses dangerous fast rhythms arising in the heart's lower chambers.
dosage: It usually starts in hospital at 200 mg every eight hours, with food. Most people need 200 to 300 mg a dose, and the total must not pass 1200 mg a day. Namuscla, used for muscle stiffness, has its own much lower limit.
doseFacts:
  - { label: For heart rhythm, value: 200–300 mg }
  - { label: Every, value: Eight hours }
  - { label: Heart rhythm limit, value: 1200 mg a day }
interactions: It raises theophylline and caffeine levels. Fluvoxamine increases its own level, while rifampicin and phenytoin lower it.
warnings: Heartburn, tremor and dizziness are common. Fainting, worse palpitations, yellow skin or a rash with fever needs urgent care. It is unsafe in heart block without a pacemaker.
pregnancy: It caused no defects in animals but more pregnancy losses; human studies are lacking.
breastfeeding: Milk levels match those in blood, so the label suggests another way of feeding.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [liver_disease, heart_failure, epilepsy]
