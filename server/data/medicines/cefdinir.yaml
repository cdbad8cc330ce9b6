name: Cefdinir
ingredients: [cefdinir]
route: oral
class: Cephalosporin antibiotic
category: infections
otherNames: []
brands: [Omnicef]
setId: 5a72e445-b920-b97d-e063-6294a90af2ee
uses: Treats bacterial infections of the ears, sinuses, throat, chest and skin.
dosage: From 6 months to 12 years, the dose is 14 mg per kg a day in one or two doses, for 5 to 10 days. From 43 kg upward it is the full 600 mg a day.
doseFacts:
  - { label: Child's daily total, value: 14 mg/kg }
  - { label: Daily limit, value: 600 mg }
interactions: Take antacids and iron at least 2 hours before or after it. Probenecid roughly doubles its level.
warnings: A cephalosporin allergy rules it out, and your prescriber must know of any to penicillin. Swelling, wheeze or severe diarrhoea needs urgent care. With iron it can turn stools a harmless red.
pregnancy: It caused no defects in animals, and cephalosporins are commonly used in pregnancy. With no human trials, its label is more guarded and asks for a clear need.
breastfeeding: It could not be detected in milk after a single full dose.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
