name: Tolterodine
ingredients: [tolterodine]
route: oral
class: Bladder relaxant
category: urinary
otherNames: [tolterodine tartrate]
brands: [Detrol, Detrol LA, Detrusitol]
setId: fd6c8b3d-a52a-4418-aa9c-0297db6c0807
uses: Helps with the sudden urges, leaks and frequent toilet trips of an overactive bladder.
dosage: Swallow one 4 mg slow-release capsule with water once a day. The dose is 2 mg with mild or moderate liver disease, severe kidney disease or troublesome side effects. Ordinary tablets are taken twice a day instead.
doseFacts:
  - { label: 'Slow release, daily', value: 4 mg }
  - { label: Reduced dose, value: 2 mg }
interactions: Ketoconazole, clarithromycin and ritonavir call for the lower dose. Other drying medicines worsen constipation and blurred sight, and amiodarone or sotalol adds a heart rhythm risk.
warnings: It is not for people who retain urine, have a stomach that empties poorly or have uncontrolled narrow-angle glaucoma. Throat or face swelling is an emergency. It can cause drowsiness and worsen myasthenia gravis.
pregnancy: No human data exist to show whether it is safe.
breastfeeding: A little enters mouse milk; human milk has not been tested.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [kidney_disease, liver_disease]
