name: Empagliflozin with metformin
ingredients: [empagliflozin, metformin]
route: oral
class: Combined diabetes tablet
category: diabetes
otherNames: []
brands: [Synjardy, Synjardy XR, Jardiamet, Jardiance Duo, Jardiance Met]
setId: 0fdd0255-0055-65f3-b2c0-db8fbb87beae
boxedWarning: Metformin rarely causes lactic acidosis, which can kill. Get emergency care for deep tiredness, muscle aches, belly pain and laboured breathing.
uses: Lowers blood sugar in type 2 diabetes, from the age of ten.
dosage: Ordinary tablets are taken twice a day with meals, and extended-release ones whole with breakfast. The most in a day is 25 mg of empagliflozin and 2,000 mg of metformin.
interactions: Insulin and sulfonylureas can cause lows, and diuretics dehydration. Topiramate and iodine scan dye raise the risk of acidosis.
warnings: Vomiting or breathlessness can be ketoacidosis even with normal sugar. Ask about pausing it for illness or surgery. Pain or swelling around the genitals with fever is an emergency. Report sores on the feet. Severe kidney disease or any acidosis rules it out.
pregnancy: It may harm the baby's kidneys after the first three months.
breastfeeding: It is not recommended, as a baby's kidneys are still developing.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Heavy drinking makes both kinds of acidosis likelier.
cautionWith: [kidney_disease, liver_disease, heart_failure]
