name: Duloxetine
ingredients: [duloxetine]
route: oral
class: SNRI antidepressant
category: mental_health
otherNames: []
brands: [Cymbalta, Yentreve, Drizalma Sprinkle, Irenka, Duzela, Andepra]
setId: b32a39d8-5f1a-4e44-bc46-b65925bde753
boxedWarning: In children and young adults, antidepressants can increase suicidal thinking. Get help quickly for any worsening of mood.
uses: Treats depression, anxiety, diabetic nerve pain, fibromyalgia and long-term muscle or joint pain.
dosage: Most adults settle on 60 mg once a day, often after starting at 30 mg. The limit is 60 mg for pain and 120 mg for depression or anxiety. Swallow the capsule whole.
doseFacts:
  - { label: Usual adult dose, value: 60 mg }
  - { label: How often, value: Once a day }
interactions: It must not be taken with an MAOI. Avoid fluvoxamine and ciprofloxacin, which raise its level. Tramadol and triptans risk serotonin syndrome, and anti-inflammatories or blood thinners add to bleeding.
warnings: Yellow skin, a blistering rash, or fever with agitation needs urgent care. It can cause faintness on standing. Stopping suddenly causes withdrawal symptoms, so it is tapered.
pregnancy: No clear link to birth defects has been found, but use in the last month may increase bleeding after birth. Talk to your prescriber before any change.
breastfeeding: It enters milk; watch for a sleepy baby who feeds or gains poorly.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Heavy drinking with it can seriously damage the liver.
cautionWith: [liver_disease, kidney_disease, high_blood_pressure]
