name: Valganciclovir
ingredients: [valganciclovir]
route: oral
class: Antiviral for cytomegalovirus
category: infections
otherNames: []
brands: [Valcyte]
setId: 4c517a39-2ded-4c5a-8d56-276853414b31
boxedWarning: It can severely lower blood counts. It may also reduce fertility, and cause birth defects and cancer.
uses: Prevents cytomegalovirus disease after a transplant, and treats it in the eyes of people with AIDS.
dosage: With healthy kidneys, adults take 900 mg once a day for prevention. Eye infection starts with 900 mg twice a day for 21 days. Take it with food.
doseFacts:
  - { label: Prevention, value: 900 mg a day }
interactions: Zidovudine, mycophenolate and trimethoprim add to low blood counts, and cyclosporine to kidney strain. Seizures have occurred with imipenem.
warnings: Keep every blood test, and get same-day care for fever, bruising or bleeding. Do not break the tablets or touch broken ones.
pregnancy: It caused birth defects in animals. Both women and men need contraception during and after treatment.
breastfeeding: Breastfeeding is not advised, given what it could do to a baby's blood.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [kidney_disease]
