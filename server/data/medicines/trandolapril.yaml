name: Trandolapril
ingredients: [trandolapril]
route: oral
class: ACE inhibitor
category: heart
otherNames: []
brands: [Mavik, Gopten]
setId: 0107d19a-b43a-4a36-8b8c-4dfc247630e9
boxedWarning: Taken during pregnancy it can harm or kill the baby, so tell your prescriber straight away if you conceive.
uses: Lowers blood pressure, and protects a heart weakened by a heart attack.
dosage: For blood pressure it starts at 1 or 2 mg once a day, changing no faster than weekly. Most people need 2 to 4 mg.
doseFacts:
  - { label: Usual range, value: 2–4 mg }
  - { label: Taken, value: Once a day }
interactions: Sacubitril must not be taken with it, and aliskiren or a sartan is best avoided. Potassium and spironolactone raise potassium, anti-inflammatories strain the kidneys, and lithium accumulates.
warnings: Call an ambulance if your face, tongue or throat swells; a history of such swelling rules it out. Dehydration can make you faint and harm the kidneys.
pregnancy: Another medicine is needed, because this one stops the baby's kidneys working.
breastfeeding: Its level in milk is unknown, so enalapril is usually chosen, above all for a newborn.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Avoid potassium-based salt unless your prescriber agrees.
cautionWith: [kidney_disease, liver_disease]
