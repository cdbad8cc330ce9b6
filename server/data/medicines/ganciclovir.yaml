name: Ganciclovir
ingredients: [ganciclovir]
route: injection
class: Antiviral for CMV
category: infections
otherNames: []
brands: [Cytovene, Cymevene]
setId: 3059c2da-d4a7-4aea-828c-20e671cb875c
boxedWarning: It can severely lower blood counts. It may also cause infertility, birth defects and cancer.
uses: Treats cytomegalovirus in the eye when immunity is weak, and prevents the infection after a transplant.
dosage: 'It is dripped into a vein over an hour: 5 mg per kg every 12 hours at first, then once a day. Kidney function sets the dose.'
doseFacts:
  - { label: Each dose, value: 5 mg/kg }
interactions: Imipenem with it has caused seizures. Zidovudine and mycophenolate lower blood counts further, and cyclosporine or amphotericin adds to kidney strain.
warnings: Fever, a sore throat, bruising or bleeding needs a blood count that day. Drink well, and keep every blood test.
pregnancy: It caused birth defects in animals. Both women and men need contraception during treatment and for a time after.
breastfeeding: Breastfeeding is not advised, because of the risk to the baby's blood.
pregnancyRisk: avoid
breastfeedingRisk: avoid
cautionWith: [kidney_disease]
