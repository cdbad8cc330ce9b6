name: Tinidazole
ingredients: [tinidazole]
route: oral
class: Antibiotic and antiparasitic
category: infections
otherNames: []
brands: [Tindamax, Fasigyn, Tiniba, Simplotan]
setId: 32167dd7-5d37-457b-9b00-cd735de6b060
boxedWarning: The closely related metronidazole caused cancer in rodents given it long term. Tinidazole should be used only for its approved purposes, in short courses.
uses: Treats trichomoniasis, giardia, amoebic infections and bacterial vaginosis.
dosage: Adults take a single 2 g dose with food for trichomoniasis or giardia. Bacterial vaginosis needs 2 g a day for 2 days or 1 g a day for 5 days. For giardia, children over three take 50 mg per kg once, up to 2 g.
doseFacts:
  - { label: Adult single dose, value: 2 g }
interactions: It can strengthen warfarin for up to 8 days afterwards, and raise levels of lithium, phenytoin, ciclosporin, tacrolimus and fluorouracil. Do not take it within two weeks of disulfiram.
warnings: A seizure, or numb or tingling limbs, needs urgent advice. It must not be used in Cockayne syndrome. A metallic taste and thrush are common, and with trichomoniasis partners need treating too.
pregnancy: Human data are limited, and it is usually avoided in the first three months in favour of metronidazole.
breastfeeding: It enters milk, so pause breastfeeding during treatment and for three days after.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Avoid alcohol during the course and for 3 days after it, or you may get flushing, cramps and vomiting.
cautionWith: [liver_disease]
