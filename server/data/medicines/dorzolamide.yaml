name: Dorzolamide eye drops
ingredients: [dorzolamide]
route: ophthalmic
class: Pressure-lowering eye drops
category: eyes_and_ears
otherNames: []
brands: [Trusopt]
setId: 7d4cb6cd-86d0-41d9-baa9-bca0fa7b0694
uses: Lowers eye pressure in ocular hypertension and open-angle glaucoma.
dosage: Put one drop in each affected eye three times a day, at least five minutes apart from other eye medicines.
doseFacts:
  - { label: Each affected eye, value: One drop }
  - { label: Each day, value: Three times }
interactions: It is not advised with acetazolamide tablets. High-dose aspirin may add to side effects.
warnings: It is a sulfa medicine and some is absorbed, so a severe rash is an emergency. Stinging and a bitter taste are common; report swollen lids or a red eye.
pregnancy: Large oral doses affected rabbits' spines; the drops have not been studied in women.
breastfeeding: It appears in rat milk, and there are no human data.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease]
