name: Sitagliptin with metformin
ingredients: [metformin, sitagliptin]
route: oral
class: Combined diabetes tablet
category: diabetes
otherNames: []
brands: [Janumet, Janumet XR, Istamet, Zituvimet]
setId: d19c7ed0-ad5c-426e-b2df-722508f97d67
boxedWarning: Metformin can rarely cause a fatal build-up of lactic acid. Fast breathing, aching muscles, belly pain and unusual sleepiness are an emergency.
uses: Lowers blood sugar in adults with type 2 diabetes.
dosage: Ordinary tablets are taken whole, twice a day with meals. A day's total must not pass 100 mg of sitagliptin and 2000 mg of metformin.
interactions: Ask about pausing it before a scan with iodine dye. Topiramate and cimetidine raise the acid risk, and insulin or sulfonylureas can cause lows with it.
warnings: Severe, lasting belly pain may be pancreatitis. Get advice the same day if you cannot keep fluids down. Severe kidney disease or acid in the blood, including diabetic ketoacidosis, rules it out.
pregnancy: Metformin has a reassuring record, but sitagliptin has hardly been studied.
breastfeeding: A little metformin enters milk; nothing is known of sitagliptin.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Heavy drinking makes lactic acidosis likelier.
cautionWith: [kidney_disease, liver_disease, heart_failure]
