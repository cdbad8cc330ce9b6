name: Methylene blue
ingredients: [methylene blue]
route: injection
class: Antidote for methaemoglobinaemia
category: blood
otherNames: [methylthioninium chloride]
brands: [ProvayBlue, Proveblue]
setId: eec9bc86-b15b-4c0c-a669-65b03b73da0b
boxedWarning: With SSRIs, SNRIs, MAOIs or opioids it can cause serotonin syndrome, which may be fatal.
uses: Restores the blood's ability to carry oxygen when a medicine or chemical has caused methaemoglobinaemia.
dosage: Hospital staff give 1 mg per kg into a vein over 5 to 30 minutes. It can be repeated once after an hour.
doseFacts:
  - { label: Dose, value: 1 mg per kg }
  - { label: Given over, value: 5–30 min }
interactions: It acts as an MAOI. Tell the team about any antidepressant, opioid, buspirone, linezolid or dextromethorphan you have taken recently.
warnings: It must not be given to people with G6PD deficiency, whose red cells it can destroy. Report agitation, fever or twitching immediately. Blue-green urine is expected.
pregnancy: It may harm the baby and is used only in an emergency.
breastfeeding: Breastfeeding should be paused for up to eight days after a dose.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [kidney_disease]
