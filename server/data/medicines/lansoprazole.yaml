name: Lansoprazole
ingredients: [lansoprazole]
route: oral
class: Proton pump inhibitor
category: stomach
otherNames: []
brands: [Prevacid, Zoton, Prevacid 24HR, Prevacid SoluTab, Zoton FasTab, Lanzol, Ogastro]
setId: 427cf924-be17-47dc-8f77-115fa2f3fe17
isOverTheCounter: true
uses: Relieves acid reflux, heals ulcers, and protects the stomach from anti-inflammatory painkillers.
dosage: Adults take 15 mg once a day for reflux, or 30 mg for a stomach ulcer or damaged gullet, for up to 8 weeks. Take it before a meal and do not chew the granules.
doseFacts:
  - { label: Reflux, value: 15 mg }
  - { label: Stomach ulcer, value: 30 mg }
  - { label: How often, value: Once a day }
interactions: It must not be used with rilpivirine, and cuts the absorption of atazanavir, itraconazole and some cancer tablets. Methotrexate, tacrolimus, digoxin and warfarin may need monitoring.
warnings: See a doctor about persistent diarrhoea, a rash with joint pain, or passing less urine. Taken for years, it can weaken bones and lower magnesium and vitamin B12. It can mask stomach cancer, so report weight loss or trouble swallowing.
pregnancy: Observational studies overall show no link with problems in pregnancy. The label still notes a possible risk from animal studies.
breastfeeding: It has not been measured in human milk; omeprazole is better known.
pregnancyRisk: low
breastfeedingRisk: unknown
