name: Tetracycline
ingredients: [tetracycline]
route: oral
class: Tetracycline antibiotic
category: infections
otherNames: [tetracycline hydrochloride]
brands: [Sumycin, Achromycin V]
setId: 00acf413-c5d2-4a54-9d0d-56266cbc9edc
uses: Treats severe acne and a range of bacterial infections, including chest, tick-borne and sexually transmitted ones.
dosage: Adults usually take two daily doses of 500 mg or four of 250 mg; a severe infection may need four of 500 mg. Wash it down with plenty of water while upright.
doseFacts:
  - { label: Twice a day, value: 500 mg }
  - { label: Or four times a day, value: 250 mg }
interactions: Antacids, calcium, iron and zinc stop it being absorbed, so keep them hours apart. It strengthens warfarin and can blunt penicillin. With isotretinoin or acitretin it can raise pressure in the skull.
warnings: It permanently stains developing teeth and is not for children under 8. A severe headache with blurred sight, or heavy diarrhoea, needs urgent care. You will burn more easily in the sun.
pregnancy: In the second half of pregnancy it discolours the baby's teeth and affects bone growth. Ask for a different antibiotic.
breastfeeding: It enters milk, and the label warns of possible serious effects on the baby. Many specialists accept a short course, but ask first, and avoid long use.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Take it on an empty stomach, and not with milk or other dairy foods.
cautionWith: [kidney_disease]
