name: Nitroglycerin
ingredients: [nitroglycerin]
route: oral
class: Nitrate for angina
category: heart
otherNames: [glyceryl trinitrate, GTN, NTG, nitroglycerine]
brands: [Nitrostat, Nitrolingual, NitroMist, GoNitro, NitroQuick, Anginine, Glytrin]
setId: 041f127e-5166-4484-bc1a-0a373d1187ae
uses: Quickly relieves an attack of angina, or heads one off just before exertion.
dosage: Sit down and let one tablet dissolve under your tongue without swallowing it. You can repeat this every 5 minutes, up to 3 tablets in 15 minutes; call an ambulance if the pain remains, and sooner if it worsens or feels different from usual. To prevent an attack, take one 5 to 10 minutes before the activity.
doseFacts:
  - { label: Repeat every, value: 5 minutes }
  - { label: Limit per attack, value: 3 tablets }
interactions: Never use it with sildenafil, tadalafil, vardenafil, avanafil or riociguat, even a few days apart without advice, because blood pressure can fall dangerously. Blood pressure medicines add to faintness, and ergotamine can provoke angina.
warnings: A throbbing headache is common, and standing up soon after a dose can make you faint. It is unsuitable with severe anaemia or raised pressure in the head, such as after a brain bleed. See your doctor soon if you are needing it more often.
pregnancy: There are too few reports to judge the risk, though animal studies found no harm. Chest pain in pregnancy needs emergency care.
breastfeeding: It has not been studied in women who are breastfeeding.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol widens blood vessels too, and together they can make you faint.
