name: Indapamide
ingredients: [indapamide]
route: oral
class: Thiazide-like diuretic (water tablet)
category: heart
otherNames: []
brands: [Natrilix, Lozol, Natrilix SR, Cardide SR, Dapa-Tabs, Lorvas]
setId: 59cd3331-7afe-432a-8b50-39533fd5f392
uses: Lowers blood pressure and helps shed the fluid of heart failure.
dosage: For blood pressure, the US start is 1.25 mg each morning, raised to 2.5 mg after four weeks if needed. Fluid build-up starts at 2.5 mg. The top dose of 5 mg adds side effects but little benefit.
doseFacts:
  - { label: Blood pressure, value: 1.25–2.5 mg }
  - { label: When, value: Each morning }
interactions: Lithium should generally not be taken with it. Low potassium makes digoxin and heart rhythm medicines more dangerous, and anti-inflammatories blunt its effect.
warnings: Sodium and potassium can fall severely, most often in older women. Get prompt care for confusion, vomiting, weakness or sudden changes in sight. It may set off gout and is unsuitable with a sulfa allergy.
pregnancy: Water tablets are not used for ordinary pregnancy swelling, and other blood pressure medicines are preferred.
breastfeeding: Its passage into milk is unknown, and the label advises against nursing.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease, diabetes]
