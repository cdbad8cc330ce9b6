name: Meropenem
ingredients: [meropenem]
route: injection
class: Carbapenem antibiotic
category: infections
otherNames: []
brands: [Merrem, Meronem]
setId: a456013b-b20e-4b29-b2f9-06f18f1ea6bd
uses: A hospital antibiotic for severe infections of the abdomen or skin, and for bacterial meningitis.
dosage: Adults have 500 mg for skin infections or 1 g for abdominal infections, into a vein every 8 hours. Children are dosed by weight, and weak kidneys need smaller or less frequent doses.
doseFacts:
  - { label: Adult dose, value: 500 mg–1 g }
  - { label: Every, value: 8 h }
interactions: Valproate stops controlling seizures when it is given, so the two are kept apart. Probenecid makes it build up.
warnings: Mention any serious reaction to a penicillin or similar antibiotic. Alert staff to a rash, jerking or confusion, muscle pain with dark urine, or persistent diarrhoea.
pregnancy: Human data are insufficient, though studies in rats and monkeys found no harm.
breastfeeding: Some enters milk, and its effect on babies has not been reported.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [epilepsy, kidney_disease]
