name: Clindamycin
ingredients: [clindamycin]
route: oral
class: Lincosamide antibiotic
category: infections
otherNames: []
brands: [Cleocin, Dalacin C]
setId: fa084aad-07fa-44d2-8d01-d32f40acd2f3
boxedWarning: It can cause a severe, sometimes fatal bowel infection with C. difficile, so it is kept for serious infections where gentler antibiotics are unsuitable.
uses: Treats serious bacterial infections, often in people who cannot have penicillin.
dosage: Adults take 150 to 300 mg every 6 hours, or up to 450 mg each time when the infection is more severe. Swallow with a full glass of water and stay upright for 30 minutes. Children are dosed by weight.
doseFacts:
  - { label: Adult dose, value: 150–450 mg }
  - { label: Every, value: 6 h }
interactions: It strengthens the muscle relaxants used in surgery. Rifampicin lowers its level and clarithromycin or azole antifungals can raise it.
warnings: Call a doctor straight away about watery or bloody diarrhoea, even two months later, and do not treat it with loperamide. A spreading or blistering rash is an emergency.
pregnancy: Trials in the middle and last months found no increase in birth defects; early pregnancy is less studied.
breastfeeding: You can keep feeding, but watch the baby for diarrhoea, thrush or blood in the stool.
pregnancyRisk: low
breastfeedingRisk: caution
