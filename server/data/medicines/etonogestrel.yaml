name: Etonogestrel implant
ingredients: [etonogestrel]
route: implant
class: Contraceptive implant
category: womens_health
otherNames: [contraceptive implant, birth control implant]
brands: [Nexplanon, Implanon]
setId: 487f8a62-e142-457c-97cc-2e398fde7594
boxedWarning: An implant that is put in or taken out wrongly can cause complications, so only a specially trained professional may do either.
uses: Gives long-lasting, reversible protection from pregnancy through a small rod in the arm.
dosage: One rod is placed just under the skin of the upper arm. The US label allows Nexplanon to stay for up to 5 years; Implanon, and Nexplanon in other countries, may need replacing sooner, so keep to the date your clinic gave you.
doseFacts:
  - { label: Dose, value: One implant }
  - { label: US label limit, value: 5 years }
interactions: Efavirenz, rifampicin, carbamazepine, phenytoin, topiramate and St John's wort can make it fail, so you would need a non-hormonal method too.
warnings: The label rules it out after a clot or breast cancer, and with liver disease or unexplained bleeding. Periods often become irregular or stop. If you cannot feel the rod, use condoms and contact the clinic. Severe low belly pain, a swollen leg or chest pain needs emergency care.
pregnancy: It is removed if a pregnancy continues. See a doctor quickly after a positive test, to rule out an ectopic pregnancy.
breastfeeding: Studies found no effect on milk or on the growth and development of breastfed babies.
pregnancyRisk: avoid
breastfeedingRisk: low
cautionWith: [blood_clots, liver_disease, cancer]
