name: Desogestrel with ethinyl estradiol
ingredients: [desogestrel, ethinyl estradiol]
route: oral
class: Combined contraceptive pill
category: womens_health
otherNames: [desogestrel with ethinylestradiol]
brands:
  - Apri
  - Marvelon
  - Mercilon
  - Gedarel
  - Kariva
  - Isibloom
  - Enskyce
  - Desogen
  - Mircette
  - Reclipsen
  - Viorele
  - Azurette
  - Pimtrea
  - Velivet
  - Cyred
  - Juleber
  - Emoquette
  - Volnea
  - Simliya
  - Kalliga
  - Caziant
  - Bekyree
  - Novelon
  - Femilon
setId: 4a8f278f-f505-4537-8deb-74e8927df8c6
boxedWarning: Smoking on the pill raises the risk of heart attack and stroke. Do not use it if you smoke and are over 35.
uses: Prevents pregnancy.
dosage: 'Take one tablet at the same time daily: with this pack, 21 days of active tablets and then 7 of reminder tablets. If you miss any, follow the leaflet and use condoms as it directs.'
doseFacts:
  - { label: Each day, value: One tablet }
  - { label: Active tablets, value: 21 days }
  - { label: Reminder tablets, value: 7 days }
interactions: Rifampicin, carbamazepine, phenytoin, topiramate and St John's wort can make it fail. It lowers lamotrigine levels, and must not be used with some hepatitis C treatments.
warnings: A painful swollen leg, chest pain, sudden breathlessness or stroke signs need an ambulance. It is unsuitable if you have had a clot, stroke, heart disease, breast cancer or migraine with aura, or have liver disease, very high blood pressure or diabetes with complications.
pregnancy: It should not be taken once you are pregnant, so contact your prescriber. Accidental early use has not been shown to cause defects.
breastfeeding: It can reduce milk supply, so an oestrogen-free method is preferred. It also adds to clot risk in the first weeks after birth.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, high_blood_pressure, migraine, liver_disease, cancer]
