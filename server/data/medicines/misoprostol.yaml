name: Misoprostol
ingredients: [misoprostol]
route: oral
class: Prostaglandin medicine
category: stomach
otherNames: []
brands: [Cytotec, Angusta, Topogyne, Misoprost]
setId: c4fe14fb-0a43-4c31-9cd6-29eb0d156705
boxedWarning: In pregnancy it can cause miscarriage, early birth, birth defects or a torn womb. It must not be taken for stomach protection by anyone who is pregnant, and must never be shared.
uses: Prevents stomach ulcers from anti-inflammatory painkillers. Maternity teams also use it to start labour, treat bleeding after birth, and in miscarriage or abortion care.
dosage: To prevent ulcers, adults take 200 mcg four times a day with food, or 100 mcg if that is not tolerated. Doses in maternity care are entirely different and must come from your clinician.
doseFacts:
  - { label: Ulcer prevention, value: 200 mcg a dose }
interactions: Antacids containing magnesium make the diarrhoea worse. It strengthens the effect of oxytocin on the womb.
warnings: Diarrhoea and cramps are common in the first days. Heavy vaginal bleeding, severe belly pain or lasting fever needs emergency care.
pregnancy: It makes the womb contract and can end or damage a pregnancy. Use it then only as directed by a maternity clinician.
breastfeeding: A little enters milk, and no harm to babies has been reported, though the label advises care.
pregnancyRisk: avoid
breastfeedingRisk: low
