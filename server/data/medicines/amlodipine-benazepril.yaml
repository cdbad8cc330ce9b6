name: Amlodipine with benazepril
ingredients: [amlodipine, benazepril]
route: oral
class: Calcium blocker with ACE inhibitor
category: heart
otherNames: []
brands: [Lotrel]
setId: 29a0d87e-6afb-4766-9045-1963c5b0d183
boxedWarning: Benazepril can injure or kill an unborn baby. Tell your prescriber at once if you become pregnant.
uses: Lowers blood pressure when either of its two medicines alone is not enough.
dosage: The usual start is one capsule a day, holding 2.5 mg of amlodipine and 10 mg of benazepril. The top strength is 10 mg with 40 mg.
doseFacts:
  - { label: Usual start, value: 2.5 mg/10 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 10 mg/40 mg }
interactions: It must not be taken with sacubitril, or with aliskiren if you have diabetes. Potassium, spironolactone, lithium and anti-inflammatories need care. Simvastatin is limited to 20 mg a day.
warnings: Anyone who has had angioedema (sudden deep swelling) must not take it. Call an ambulance for swollen lips, tongue or throat, or for worsening chest pain. It may cause a dry cough, dizziness or puffy ankles. Kidney and potassium tests are needed.
pregnancy: It harms the baby's kidneys and growth from the second trimester, so it needs replacing as early as possible.
breastfeeding: The label advises against breastfeeding on this combination, although very little benazepril enters milk. Ask your prescriber what would suit you.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [kidney_disease]
