name: Acarbose
ingredients: [acarbose]
route: oral
class: Starch blocker for blood sugar
category: diabetes
otherNames: []
brands: [Precose, Glucobay]
setId: 067c0adc-7322-489d-9baa-1d061b37be36
uses: Blunts the rise in blood sugar after meals in type 2 diabetes.
dosage: Take it with the first mouthful of each main meal. It starts at 25 mg and is raised over weeks to 50 mg, or to 100 mg at most for people over 60 kg.
doseFacts:
  - { label: Usual start, value: 25 mg }
  - { label: Taken, value: With each meal }
interactions: Insulin and sulfonylureas can cause lows with it. Digestive enzymes and charcoal weaken it, and it can alter digoxin levels.
warnings: Treat a low with glucose tablets or gel, because it stops table sugar from working quickly. Wind and diarrhoea are common at first. It is not for people with cirrhosis, ketoacidosis, inflammatory bowel disease or a bowel that may block.
pregnancy: It has hardly been studied, and insulin is normally chosen instead.
breastfeeding: Very little is absorbed, but it has not been studied in nursing mothers.
pregnancyRisk: unknown
breastfeedingRisk: unknown
food: Sugary food makes the wind and diarrhoea worse.
cautionWith: [liver_disease, kidney_disease]
