name: Olmesartan
ingredients: [olmesartan]
route: oral
class: Angiotensin receptor blocker
category: heart
otherNames: [olmesartan medoxomil]
brands: [Benicar, Olmetec, Olmezest, Olmy]
setId: 79e2620d-6554-4e03-8087-59ec2e4dd75b
boxedWarning: It can injure or kill an unborn baby. Contact your prescriber as soon as you know you are pregnant, so that it can be replaced.
uses: Lowers high blood pressure in adults and in children from six years old, which helps prevent strokes and heart attacks.
dosage: Adults start on 20 mg once a day, rising to 40 mg after 2 weeks if needed. Children aged 6 and over start on 10 or 20 mg, depending on weight.
doseFacts:
  - { label: Adult starting dose, value: 20 mg }
  - { label: Adult daily limit, value: 40 mg }
interactions: Potassium supplements and spironolactone can push potassium too high, and lithium can build up. Anti-inflammatory painkillers, ACE inhibitors and aliskiren add to strain on the kidneys. Take it at least 4 hours before colesevelam.
warnings: It can cause severe, lasting diarrhoea with weight loss, even years after starting. Dehydration may make you faint or harm the kidneys, so ask for advice during a stomach bug. A swollen face or throat is an emergency.
pregnancy: From the fourth month it damages the baby's kidneys and can be fatal. Ask for a different medicine if you are planning a pregnancy, and call the same day if you conceive.
breastfeeding: There are no human data, and it could affect a young baby's kidneys. A better-studied medicine is usually preferred.
pregnancyRisk: avoid
breastfeedingRisk: caution
food: Avoid salt substitutes made with potassium.
cautionWith: [kidney_disease]
