name: Nelfinavir
ingredients: [nelfinavir]
route: oral
class: HIV protease inhibitor
category: infections
otherNames: [NFV]
brands: [Viracept]
setId: e72c2bc6-9462-4a2e-8e1d-b97592376cbd
uses: An older medicine used in combination to control HIV.
dosage: From age 13, take 1250 mg twice a day or 750 mg three times a day. Children from age 2 are dosed by weight. The tablets can be dissolved in a little water.
doseFacts:
  - { label: Age 13 and over, value: 1250 mg }
  - { label: How often, value: Twice a day }
interactions: Amiodarone, quinidine, simvastatin, lovastatin, rifampicin, St John's wort, triazolam and ergot medicines are among those ruled out. Omeprazole can make it fail, and it weakens the pill.
warnings: Diarrhoea is very common. It can raise blood sugar and increase bleeding in haemophilia, and is unsuitable in moderate or severe liver disease.
pregnancy: Registry reports have not shown a clear rise in birth defects. Your HIV team may still prefer a newer medicine.
breastfeeding: It enters milk, as can HIV itself, so agree a feeding plan with your HIV team.
pregnancyRisk: low
breastfeedingRisk: caution
food: Always take it with a meal so that enough is absorbed.
cautionWith: [liver_disease, diabetes]
