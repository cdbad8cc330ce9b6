name: Streptomycin
ingredients: [streptomycin]
route: injection
class: Aminoglycoside antibiotic
category: infections
otherNames: []
brands: [Ambistryn-S]
setId: abd1f64e-4283-4370-aae8-3666316aa36e
boxedWarning: It can permanently damage balance, hearing and nerves, above all when the kidneys are weak. Soon after an anaesthetic it can paralyse breathing.
uses: Treats tuberculosis with other medicines, and rare infections such as plague.
dosage: For tuberculosis, adults get 15 mg per kg into a muscle each day, up to 1 g. People over 60 need less.
doseFacts:
  - { label: Tuberculosis, value: 15 mg/kg }
interactions: Furosemide and similar diuretics add to the ear damage, and other aminoglycosides, cyclosporine or vancomycin to the kidney damage.
warnings: Report dizziness, unsteadiness, ringing ears or dull hearing before the next injection.
pregnancy: It can make the baby deaf.
breastfeeding: A little enters milk and may upset the baby's gut.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [kidney_disease]
