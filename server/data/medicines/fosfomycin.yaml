name: Fosfomycin
ingredients: [fosfomycin]
route: oral
class: Antibiotic for bladder infections
category: infections
otherNames: [fosfomycin trometamol]
brands: [Monurol, Monuril]
setId: 36bca22f-49ea-42ce-926b-035c42eb6038
uses: Treats a simple bladder infection in women. It is not enough for a kidney infection.
dosage: A single sachet, dissolved in cold water and drunk straight away, is normally the whole course. Our copy of the label has no dosing section, so follow your prescription.
interactions: Metoclopramide hurries it through the gut and weakens it.
warnings: Fever, back pain or symptoms that have not eased in a few days need a doctor, as does severe diarrhoea.
pregnancy: It is one of the antibiotics commonly used for urine infections in pregnancy.
breastfeeding: One dose puts little into the milk.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
