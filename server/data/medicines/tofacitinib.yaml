name: Tofacitinib
ingredients: [tofacitinib]
route: oral
class: JAK inhibitor
category: immune_system
otherNames: [tofacitinib citrate]
brands: [Xeljanz, Xeljanz XR]
setId: 50962b08-99dd-ae73-e063-6394a90ad1eb
boxedWarning: It raises the risk of serious infections including tuberculosis, of lymphoma and other cancers, and of blood clots. In people over 50 with heart risk factors, it also increased heart attacks, strokes and deaths.
uses: Treats rheumatoid and psoriatic arthritis, ankylosing spondylitis and ulcerative colitis when TNF blockers have not worked.
dosage: For arthritis, adults take 5 mg twice a day, or once a day with moderate kidney or liver disease. Colitis and the slow-release tablets have their own doses.
doseFacts:
  - { label: 'Arthritis, twice a day', value: 5 mg }
interactions: Ketoconazole and fluconazole mean a lower dose, and rifampin can stop it working. It should not be combined with biologics, azathioprine, ciclosporin or live vaccines.
warnings: Call your team promptly for fever, cough or shingles. Chest pain, breathlessness, a swollen leg or severe belly pain is an emergency. You need TB and hepatitis tests first, then regular blood counts.
pregnancy: High doses caused defects in animals, and human data are insufficient. Discuss contraception and any pregnancy with your specialist.
breastfeeding: It is present in milk, and breastfeeding is not recommended because of the infection risk.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [weak_immune_system, blood_clots, heart_disease, stroke, cancer, liver_disease, kidney_disease]
