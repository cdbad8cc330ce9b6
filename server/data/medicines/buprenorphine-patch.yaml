name: Buprenorphine patch
ingredients: [buprenorphine]
route: transdermal
class: Opioid pain patch
category: pain
otherNames: [buprenorphine transdermal]
brands: [Butrans, Butec, Sevodyne, Reletrans, Norspan]
setId: c7d079fb-507f-436f-b794-2171b7d97067
boxedWarning: It can be addictive and can fatally slow breathing, particularly with sedatives or alcohol. Even a used patch can kill a child. Long use in pregnancy causes newborn withdrawal.
uses: Treats severe, lasting pain that needs an opioid around the clock.
dosage: People new to opioids start with a 5 mcg/hour patch, worn for 7 days. The most is 20 mcg/hour. Take off the old patch first, and rest each patch of skin for 3 weeks.
doseFacts:
  - { label: Usual start, value: 5 mcg/hour }
  - { label: Change every, value: 7 days }
  - { label: Limit, value: 20 mcg/hour }
interactions: Benzodiazepines and other sedatives add to the breathing risk. Avoid MAOIs, and check before using medicines that lengthen the QT interval.
warnings: Hot baths, heat pads and fever release extra medicine and can cause an overdose. Slow breathing or being hard to wake is an emergency. It should be tapered, not stopped suddenly. It is unsafe with severe asthma or a blocked bowel.
pregnancy: Extended use can leave the baby dependent at birth.
breastfeeding: Not advised by the label, since the baby could become sedated.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Do not drink while wearing a patch.
isWeekly: true
cautionWith: [asthma, copd, liver_disease]
