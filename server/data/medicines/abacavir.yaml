name: Abacavir
ingredients: [abacavir]
route: oral
class: HIV antiviral
category: infections
otherNames: [ABC]
brands: [Ziagen, Abamune]
setId: 5676d391-f9a4-44be-9604-954b3d8d0e2b
boxedWarning: It can cause a fatal allergic reaction, most often in people with the HLA-B*5701 gene, so everyone is tested first. After such a reaction it must never be taken again.
uses: Keeps HIV under control, as one part of a combination.
dosage: Adults take 300 mg twice a day or 600 mg once a day. From 3 months of age the liquid is dosed by weight, at 8 mg per kg twice a day, up to 600 mg daily.
doseFacts:
  - { label: Adult daily total, value: 600 mg }
interactions: A few people on methadone need their dose raised. Riociguat may need lowering.
warnings: Fever, rash, sickness, severe tiredness or breathlessness may be the allergic reaction, which usually comes in the first 6 weeks. Get medical advice immediately, before another dose. It is not used in moderate or severe liver disease.
pregnancy: A pregnancy registry has found no rise in birth defects.
breastfeeding: It enters milk, and milk can also carry HIV. Plan feeding with your HIV team.
pregnancyRisk: low
breastfeedingRisk: caution
cautionWith: [liver_disease]
