name: Irbesartan
ingredients: [irbesartan]
route: oral
class: Angiotensin receptor blocker
category: heart
otherNames: []
brands: [Avapro, Aprovel, Ifirmasta, Karvea]
setId: 21dd9a41-93c7-470c-94ed-f4c24e3d5633
boxedWarning: It can cause serious harm or death to an unborn baby. Ring your prescriber as soon as you know you are pregnant.
uses: Lowers blood pressure and slows kidney damage in type 2 diabetes.
dosage: The usual start is 150 mg once a day, or 75 mg if you are on strong water tablets or dialysis. The top dose, also used to protect the kidneys, is 300 mg a day.
doseFacts:
  - { label: Usual start, value: 150 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 300 mg }
interactions: Potassium tablets and spironolactone can raise potassium too far. It increases lithium levels. Anti-inflammatories, ACE inhibitors and aliskiren add to the risk of kidney injury, and aliskiren is ruled out if you have diabetes.
warnings: You may feel dizzy at first or when dehydrated, so get advice if you have vomiting or diarrhoea. Kidney function and potassium need periodic tests. Swelling of the face or throat is an emergency.
pregnancy: It can stop the baby's kidneys working and must be replaced with a safer medicine.
breastfeeding: There are no human data, and the label advises against it while nursing.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Avoid salt substitutes containing potassium.
cautionWith: [kidney_disease]
