name: Aluminum and magnesium hydroxide with simethicone
ingredients: [aluminum hydroxide, magnesium hydroxide, simethicone]
route: oral
class: Antacid with wind relief
category: stomach
otherNames: [aluminium and magnesium hydroxide with simeticone, co-magaldrox with simeticone]
brands:
  - Mylanta
  - Maalox Advanced
  - Maalox Plus
  - Gelusil
  - Mintox Plus
  - Almacone
  - Geri-Lanta
  - Mi-Acid
  - Rulox
  - Mag-Al Plus
  - Geri-Mox
setId: c72f0736-ee20-45b4-baf0-b80f1e3fa9cb
isOverTheCounter: true
uses: Settles heartburn, acid indigestion and trapped wind.
dosage: From age 12, chew 2 to 4 tablets, again after an hour if symptoms return, up to 12 in 24 hours. Liquids have their own directions.
doseFacts:
  - { label: Age 12 and over, value: 2–4 tablets }
  - { label: Daily limit, value: 12 tablets }
interactions: Antacids stop many medicines being absorbed, among them some antibiotics, levothyroxine, iron and HIV medicines. Ask a pharmacist how far apart to take them.
warnings: Check with a doctor first if you have kidney disease or must limit magnesium. Symptoms that go on past 2 weeks need looking into.
pregnancy: Antacids of this kind are commonly used for pregnancy heartburn, though the label says to ask a professional first. Take them well apart from iron tablets.
breastfeeding: Very little is absorbed, so occasional use is not expected to affect the baby. The pack still asks you to check before using it.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
