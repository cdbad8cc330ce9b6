name: Saline nasal spray
ingredients: [sodium chloride]
route: nasal
class: Salt water for the nose
category: allergy_and_colds
otherNames: [sodium chloride nasal spray, saline nose drops, saline]
brands: [Ocean, Ayr, Simply Saline, Little Remedies Saline, Deep Sea, Altamist, Fess, Nasoclear, Baby Ayr]
setId: null
isOverTheCounter: true
uses: Moistens a dry nose and loosens mucus from colds and allergies, in babies as well as adults.
dosage: Spray or drip it into each nostril as often as needed. For a snuffly baby, use it shortly before feeds.
interactions: It has no interactions. Use it before a medicated nasal spray, so that you do not rinse the medicine away.
warnings: Keep one bottle for each person. For home-made rinses, use only sterile or boiled and cooled water. A baby who is struggling to breathe or feed needs urgent care.
pregnancy: It is the safest choice for a blocked nose in pregnancy.
breastfeeding: It has no effect on milk or on the baby.
pregnancyRisk: low
breastfeedingRisk: low
