name: Minocycline
ingredients: [minocycline]
route: oral
class: Tetracycline antibiotic
category: infections
otherNames: []
brands: [Minocin, Solodyn, Dynacin, Ximino, Aknemin, Minolira, Minomycin, Emrosi]
setId: fd86ff45-37d0-4501-b9fb-e1836e4a8be4
uses: Treats severe acne and a range of chest, skin, tick-borne and sexually transmitted infections.
dosage: For infections, adults usually take 200 mg first and then 100 mg every 12 hours; acne doses are often lower. Swallow it whole with plenty of water. It is not normally given under age 8.
doseFacts:
  - { label: First dose, value: 200 mg }
  - { label: Then, value: 100 mg }
  - { label: Every, value: 12 h }
interactions: Antacids, iron, calcium and magnesium stop it being absorbed. Avoid isotretinoin, which adds to the risk of pressure around the brain. It can strengthen warfarin.
warnings: It can cause dizziness, sunburn and, with long use, blue-grey staining of the skin. Get urgent care for a bad headache with blurred sight, or a rash with fever, joint pain or yellow eyes.
pregnancy: It can permanently stain the baby's teeth and slow bone growth, so another antibiotic is needed.
breastfeeding: It enters milk, and the label advises against nursing on it; long courses are the main concern.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease]
