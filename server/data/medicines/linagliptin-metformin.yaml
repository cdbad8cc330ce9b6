name: Linagliptin with metformin
ingredients: [linagliptin, metformin]
route: oral
class: Combined diabetes tablet
category: diabetes
otherNames: []
brands: [Jentadueto, Trajenta Duo, Trajentamet]
setId: f6dd9b86-0d18-95d4-2bc7-05591bfdd597
boxedWarning: Lactic acidosis is a rare but sometimes fatal effect of metformin. Go to hospital for weakness, sleepiness, belly pain and rapid breathing.
uses: Controls blood sugar in adults with type 2 diabetes.
dosage: Ordinary tablets are taken twice a day with meals, from 2.5/500 mg up to 2.5/1,000 mg each time.
doseFacts:
  - { label: Usual start, value: 2.5/500 mg }
  - { label: How often, value: Twice a day }
interactions: Rifampin weakens it. Insulin or a sulfonylurea can cause lows, and iodine dye or topiramate makes acidosis likelier.
warnings: Severe belly pain may be pancreatitis. Report blisters, bad joint pain or swollen ankles. It must not be used in severe kidney disease or ketoacidosis.
pregnancy: Metformin is well studied, but linagliptin is not.
breastfeeding: Metformin reaches milk in small amounts; linagliptin has not been measured.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Keep alcohol light, because of the risk of acidosis.
cautionWith: [kidney_disease, liver_disease, heart_failure]
