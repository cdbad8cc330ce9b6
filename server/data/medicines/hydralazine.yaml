name: Hydralazine
ingredients: [hydralazine]
route: oral
class: Artery-widening medicine
category: heart
otherNames: []
brands: [Apresoline]
setId: 024ac6b8-5ce0-4435-9b11-b1806c511d7b
uses: Lowers high blood pressure, usually alongside other medicines.
dosage: The label starts at 10 mg four times a day for 2 to 4 days, then 25 mg for the rest of the week, then 50 mg a dose. After that you stay on the lowest amount that works.
doseFacts:
  - { label: Start, value: 10 mg }
  - { label: Times a day, value: Four }
interactions: Other blood pressure medicines and MAOI antidepressants can take your pressure too low with it.
warnings: It can speed the heart and bring on angina, and is unsuitable with coronary or rheumatic mitral valve disease. Joint pain, fever or a rash may be a lupus-like reaction and should be checked.
pregnancy: Maternity units use it for high blood pressure in later pregnancy, though US labels allow it only when the benefit justifies the risk. Very high doses caused defects in mice, so ask about it in the first three months.
breastfeeding: Only small amounts are thought to reach milk, and it is used after birth. US labels have no measurements and advise caution.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [heart_disease, stroke, kidney_disease]
