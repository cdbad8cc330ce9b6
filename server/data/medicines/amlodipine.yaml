name: Amlodipine
ingredients: [amlodipine]
route: oral
class: Calcium channel blocker
category: heart
otherNames: [amlodipine besylate, amlodipine besilate]
brands: [Norvasc, Istin, Katerzia, Norliqva, Amlostin, Amlong, Stamlo, Amlodac, Amlopres, Amlokind, Norvas]
setId: 003dd1ec-16f8-4f96-b6a8-c4689d35892a
uses: Relaxes the arteries to lower high blood pressure and prevent angina.
dosage: Adults usually start on 5 mg once a day, and 10 mg is the most. Older or frail people, and those with liver trouble, may start on 2.5 mg. Children aged 6 to 17 take 2.5 to 5 mg a day for blood pressure.
doseFacts:
  - { label: Usual adult start, value: 5 mg }
  - { label: How often, value: Once a day }
  - { label: Adult daily limit, value: 10 mg }
interactions: It raises simvastatin levels, so simvastatin is kept to 20 mg a day. Clarithromycin, itraconazole and sildenafil can push blood pressure lower still. Ciclosporin and tacrolimus levels may rise.
warnings: It can cause swollen ankles, flushing and dizziness. In severe heart disease, chest pain occasionally worsens at the start or after an increase; treat that as an emergency.
pregnancy: Reports from pregnancies are too few to judge. Uncontrolled blood pressure is itself a danger, so ask your doctor which medicine to continue with.
breastfeeding: A small share of the dose gets into milk, and no harm to babies has been seen.
pregnancyRisk: unknown
breastfeedingRisk: low
