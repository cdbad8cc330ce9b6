name: Demeclocycline
ingredients: [demeclocycline]
route: oral
class: Tetracycline antibiotic
category: infections
otherNames: []
brands: [Declomycin, Ledermycin]
setId: 4ff23e3b-e111-47fd-9776-1d89d6da049b
uses: Treats certain bacterial infections, including some spread by ticks. Specialists also use it for low sodium.
dosage: For infections, adults take 150 mg four times a day or 300 mg twice a day. Children over eight are dosed by weight, to no more than 600 mg daily.
doseFacts:
  - { label: Adult daily total, value: 600 mg }
interactions: Antacids, iron and calcium block its absorption. It may strengthen warfarin, and should not be combined with acitretin or isotretinoin.
warnings: It can cause severe sunburn. Report great thirst with lots of urine, or a bad headache with blurred sight. It stains the teeth of children under 8.
pregnancy: It can permanently discolour the baby's teeth and slow bone growth.
breastfeeding: Tetracyclines enter milk, and another antibiotic is normally chosen.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Take it 1 hour before or 2 hours after meals, and not with milk.
cautionWith: [kidney_disease]
