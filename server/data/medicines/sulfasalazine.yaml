name: Sulfasalazine
ingredients: [sulfasalazine]
route: oral
class: Bowel and joint anti-inflammatory
category: immune_system
otherNames: [sulphasalazine, salazosulfapyridine]
brands: [Azulfidine, Salazopyrin, Azulfidine EN-tabs, Saaz, Pyralin]
setId: 257cee60-b68f-4c2b-b57d-8e4d73d17e09
uses: Settles ulcerative colitis and keeps it in remission, and treats rheumatoid arthritis.
dosage: For a colitis flare, adults build up to 3 to 4 g a day in evenly spaced doses, then drop to 2 g a day. For arthritis the dose rises gradually to 2 g a day in two doses. Swallow coated tablets whole after meals.
doseFacts:
  - { label: 'Colitis flare, daily', value: 3–4 g }
  - { label: 'Long term, daily', value: 2 g }
interactions: It reduces absorption of folic acid and digoxin. Azathioprine and mercaptopurine add to the risk of low blood counts, and methotrexate to nausea.
warnings: A sore throat, fever, bruising, rash or jaundice needs a blood test the same day. Do not take it if you are allergic to sulfa medicines or aspirin, or have porphyria or a blocked bowel or urinary tract. It turns urine orange and temporarily lowers sperm counts.
pregnancy: It is commonly continued, but the label is more cautious, noting reports of spine defects with no proven link. It lowers folate, so ask early about a higher dose of folic acid.
breastfeeding: Part of it enters milk. Get advice if the baby is premature or jaundiced, or develops bloody diarrhoea.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease, asthma]
