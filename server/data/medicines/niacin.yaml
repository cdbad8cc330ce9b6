name: Niacin
ingredients: [niacin]
route: oral
class: High-dose vitamin for cholesterol
category: heart
otherNames: [nicotinic acid, vitamin B3]
brands: [Niaspan, Niacor, Slo-Niacin]
setId: 92b3ec1d-0dc7-4bde-9817-57b1bdf7f0b9
uses: At prescription doses, lowers triglycerides and LDL cholesterol and raises HDL.
dosage: The slow-release tablet starts at 500 mg at bedtime after a low-fat snack. It rises by no more than 500 mg every 4 weeks, to between 1000 and 2000 mg. Never swap between forms at the same dose.
doseFacts:
  - { label: Start, value: 500 mg }
  - { label: When, value: At bedtime }
  - { label: Daily limit, value: 2000 mg }
interactions: With statins there is more risk of muscle damage. It can raise your need for diabetes medicine. Take colestyramine at least four to six hours earlier.
warnings: Hot, itchy flushing is common and fades with time. Report yellow skin, dark urine or muscle pain. It can trigger gout, and is unsuitable with liver disease or an active ulcer.
pregnancy: High doses for cholesterol are normally paused, so tell your prescriber. The small amount in pregnancy vitamins is fine.
breastfeeding: The label advises against breastfeeding at these doses because of possible harm to the baby's liver.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Alcohol near a dose worsens flushing, and heavy drinking adds to liver risk.
cautionWith: [liver_disease, stomach_ulcer, diabetes]
