name: Dapsone
ingredients: [dapsone]
route: oral
class: Sulfone antibiotic
category: infections
otherNames: [DDS, diaminodiphenyl sulfone]
brands: [Avlosulfon]
setId: 839d7440-ba0e-4c56-b648-d374b155cf03
uses: Treats leprosy and the blistering rash dermatitis herpetiformis.
dosage: For the rash, adults start on 50 mg a day and most are controlled on 50 to 300 mg. For leprosy it is 100 mg a day, with other antibiotics. Children take less.
doseFacts:
  - { label: Adult leprosy dose, value: 100 mg }
  - { label: How often, value: Once a day }
interactions: Pyrimethamine adds to the risk of blood disorders. Trimethoprim raises its level, and rifampicin lowers it greatly.
warnings: Regular blood counts are needed. Fever, sore throat, rash, pallor, jaundice or blue lips needs urgent care. It can destroy red cells, especially in G6PD deficiency.
pregnancy: Wide experience has not shown more birth defects, though the newborn may be checked for jaundice. That experience is uncontrolled, so the label asks for a clear need.
breastfeeding: Substantial amounts enter milk and can break down a baby's red blood cells.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [liver_disease]
