name: Carboprost
ingredients: [carboprost]
route: injection
class: Prostaglandin that contracts the womb
category: womens_health
otherNames: []
brands: [Hemabate, Prostodin]
setId: 3d282998-ff0c-480a-bd80-155606ef0a65
boxedWarning: It is given only by trained staff, at the recommended dose, in a hospital that can provide intensive care and surgery at once.
uses: Stops heavy bleeding after birth when other treatment has failed. It is also used to end a pregnancy in the middle months.
dosage: For bleeding, 250 micrograms is injected deep into a muscle. It can be repeated every 15 to 90 minutes, up to 8 doses.
doseFacts:
  - { label: One dose, value: 250 micrograms }
interactions: It strengthens other medicines that contract the womb, such as oxytocin.
warnings: Tell the team if you have asthma, as it can tighten the airways. Active heart, lung, kidney or liver disease, or a pelvic infection, rules it out. Diarrhoea, vomiting and fever are common.
pregnancy: It ends a pregnancy, so it is never given during one that is meant to continue.
breastfeeding: It has not been studied in milk, but leaves the body quickly.
pregnancyRisk: avoid
breastfeedingRisk: unknown
cautionWith: [asthma, copd, heart_disease, kidney_disease, liver_disease, high_blood_pressure]
