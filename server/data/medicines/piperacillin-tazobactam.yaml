name: Piperacillin with tazobactam
ingredients: [piperacillin, tazobactam]
route: injection
class: Penicillin antibiotic
category: infections
otherNames: [pip-tazo]
brands: [Zosyn, Tazocin]
setId: 668a2730-e95a-4639-a506-ae95a6502ca1
uses: Treats serious infections of the abdomen, lungs, skin and pelvis in hospital.
dosage: Adults usually get 3.375 g by drip every six hours, or 4.5 g for pneumonia caught in hospital. Weak kidneys need less.
doseFacts:
  - { label: Usual dose, value: 3.375 g }
interactions: Vancomycin with it makes kidney injury likelier. It slows the clearing of methotrexate, and clotting needs closer checks on blood thinners.
warnings: It is a penicillin, and must not be given to anyone allergic to those or to cephalosporins. Tell staff about a rash, muscle pain, bleeding or severe diarrhoea.
pregnancy: It crosses the placenta, but penicillins have a good record.
breastfeeding: Little enters the milk; the baby may get loose stools.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease, epilepsy]
