name: Tenofovir disoproxil
ingredients: [tenofovir disoproxil]
route: oral
class: HIV and hepatitis B antiviral
category: infections
otherNames: [tenofovir, TDF, tenofovir disoproxil fumarate]
brands: [Viread]
setId: a75c6be8-3719-4bb3-8a9e-06e5254d2a82
boxedWarning: Hepatitis B can flare severely when this medicine is stopped. Liver tests are needed for several months afterwards, so never let your supply run out.
uses: Treats long-term hepatitis B and, with other medicines, HIV. Tenofovir alafenamide (Vemlidy) is a different form with a far smaller dose.
dosage: Adults and children weighing at least 35 kg take 300 mg of the fumarate once a day, with or without food; UK packs state the same tablet with a smaller number. Lighter children are dosed by weight, and weak kidneys need longer gaps.
doseFacts:
  - { label: 'Adults, once a day', value: 300 mg }
interactions: Regular anti-inflammatory painkillers, gentamicin and antivirals such as ganciclovir add to kidney strain, and adefovir should not be used with it. It raises didanosine and lowers atazanavir. Some hepatitis C medicines increase its level.
warnings: It can damage the kidneys and thin the bones, so report bone pain, muscle weakness or less urine. Deep fast breathing with vomiting and exhaustion may be lactic acidosis, an emergency.
pregnancy: Extensive registry data show no increase in birth defects, and it helps protect the baby from infection.
breastfeeding: Little reaches the milk, and mothers with hepatitis B alone usually breastfeed. With HIV the virus can be passed on, so ask your team.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [kidney_disease]
