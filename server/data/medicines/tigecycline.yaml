name: Tigecycline
ingredients: [tigecycline]
route: injection
class: Tetracycline-type antibiotic
category: infections
otherNames: []
brands: [Tygacil]
setId: 230484a8-408c-dcc1-d0c4-d9dd9a46831b
boxedWarning: In trials, slightly more people died on tigecycline than on other antibiotics. It is reserved for infections with no suitable alternative.
uses: Treats complicated skin and abdominal infections, and pneumonia caught outside hospital, in adults.
dosage: A first drip of 100 mg is followed by 50 mg every 12 hours, usually for 5 to 14 days. With severe liver disease, the later doses are 25 mg.
interactions: Warfarin needs closer monitoring, and levels of tacrolimus and ciclosporin can rise.
warnings: Nausea and vomiting are common. Tell staff about severe belly pain, jaundice, bleeding or heavy diarrhoea, as it can affect the pancreas, liver and clotting. Mention any tetracycline allergy.
pregnancy: From the fourth month it can permanently stain the baby's teeth and slow bone growth.
breastfeeding: Human data are lacking, and long courses raise concern for the baby's teeth and bones.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [liver_disease]
