name: Lisinopril
ingredients: [lisinopril]
route: oral
class: ACE inhibitor
category: heart
otherNames: []
brands: [Zestril, Prinivil, Qbrelis, Carace, Listril]
setId: 6051cc96-86e0-bd0b-e053-2a91aa0a5dcf
boxedWarning: It can injure or kill an unborn baby. If you become pregnant, contact your prescriber straight away to change treatment.
uses: Lowers high blood pressure, helps in heart failure and improves survival after a heart attack.
dosage: For blood pressure, adults start on 10 mg once a day, or 5 mg if they take a water tablet, and usually settle on 20 to 40 mg. Heart failure treatment starts at 5 mg a day. Children from age 6 are dosed by weight.
doseFacts:
  - { label: Blood pressure start, value: 10 mg }
  - { label: Usual dose, value: 20–40 mg }
  - { label: How often, value: Once a day }
interactions: Potassium supplements, spironolactone and amiloride can push potassium too high, and anti-inflammatories strain the kidneys. It raises lithium levels. It should not be paired with sacubitril, aliskiren or medicines such as losartan.
warnings: Swelling of the lips, tongue or throat is an emergency, and anyone who has had it should not take this medicine. A dry cough and dizziness are common. Blood tests keep watch on your kidneys and potassium.
pregnancy: It damages the baby's kidneys, lungs and skull, especially after the first three months. Ask for a different medicine as soon as you are pregnant or planning to be.
breastfeeding: Nobody knows how much enters human milk, and the label advises against combining the two. Ask about a better-studied alternative.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Salt substitutes made with potassium can raise your potassium too far.
cautionWith: [kidney_disease]
