name: Valsartan
ingredients: [valsartan]
route: oral
class: Angiotensin receptor blocker
category: heart
otherNames: []
brands: [Diovan, Valzaar, Tareg]
setId: 73e01dc6-7dd4-421a-a4f6-137e75f69f9a
boxedWarning: An unborn baby can be harmed or killed by it. Speak to your prescriber as soon as pregnancy is suspected, so that another medicine can take its place.
uses: Treats high blood pressure and heart failure, and improves survival after a heart attack.
dosage: For blood pressure, adults start on 80 or 160 mg once a day, up to 320 mg. For heart failure, 40 mg twice a day is built up towards 160 mg twice a day.
doseFacts:
  - { label: 'Blood pressure, start', value: 80 or 160 mg }
  - { label: Daily limit, value: 320 mg }
interactions: Spironolactone, amiloride and potassium supplements can cause high potassium. Anti-inflammatories, ACE inhibitors and aliskiren increase the chance of kidney damage. Lithium levels may rise.
warnings: It can make you faint if you are dehydrated, so seek advice during vomiting or diarrhoea. Have kidney and potassium tests as arranged. Swollen lips, tongue or throat needs an ambulance.
pregnancy: In the middle and last months it can cause kidney failure, poor lung growth and death in the baby. Arrange a switch before conceiving if you can.
breastfeeding: Nothing is known about human milk, and the label advises against breastfeeding; ask for an alternative.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Salt substitutes made with potassium are best avoided.
cautionWith: [kidney_disease]
