name: Beclomethasone nasal spray
ingredients: [beclomethasone]
route: nasal
class: Steroid nasal spray
category: allergy_and_colds
otherNames: [beclometasone nasal spray]
brands: [Qnasl, Beconase, Nasobec, Vancenase]
setId: 4b8d8e84-b5d2-4e56-97ec-4f72971465c5
uses: Controls sneezing and a blocked or runny nose from seasonal or year-round allergies.
dosage: With Qnasl from age 12, use 2 sprays of the 80 mcg strength in each nostril once a day. Children aged 4 to 11 use 1 spray of the 40 mcg strength a side. Other brands are dosed differently.
interactions: No interaction studies were done. Mention any other steroids you use, since their effects add up.
warnings: It can cause nosebleeds or sores in the nose. Report blurred sight, and have a child's growth followed during long use.
pregnancy: Large birth registries have not tied nasal steroids to birth defects.
breastfeeding: It has not been measured in milk, but very little is absorbed from the nose.
pregnancyRisk: low
breastfeedingRisk: low
