name: Ivermectin
ingredients: [ivermectin]
route: oral
class: Antiparasitic medicine
category: infections
otherNames: []
brands: [Stromectol, Mectizan, Ivecop, Ivexterm, Revectina]
setId: 104a5045-94b1-4022-bc49-719521f30f0d
uses: Treats the worm infections strongyloidiasis and river blindness. It is also prescribed for scabies.
dosage: 'It is a single dose by weight: about 200 mcg per kg for strongyloidiasis, or 150 mcg per kg for river blindness, where it is repeated months later. The label gives no dose below 15 kg.'
doseFacts:
  - { label: Strongyloidiasis, value: 200 mcg per kg }
  - { label: River blindness, value: 150 mcg per kg }
  - { label: How often, value: Single dose }
interactions: It has occasionally strengthened warfarin.
warnings: Dying parasites can cause itching, fever, swelling and faintness. Confusion, unsteadiness or unusual drowsiness needs emergency care; tell the doctor if you have lived in West or Central Africa. Never take a product made for animals.
pregnancy: The label says it should not be used in pregnancy. Repeated high doses caused birth defects in animals, and there are no good human studies.
breastfeeding: Low levels enter milk. With a newborn, ask whether treatment can wait.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Take it with water on an empty stomach.
