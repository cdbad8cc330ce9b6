name: Ethinyl estradiol with levonorgestrel
ingredients: [ethinyl estradiol, levonorgestrel]
route: oral
class: Combined contraceptive pill
category: womens_health
otherNames: [ethinylestradiol with levonorgestrel, combined pill, birth control pill, COC]
brands:
  - Microgynon
  - Rigevidon
  - Aviane
  - Alesse
  - Seasonale
  - Seasonique
  - Ovranette
  - Levora
  - Lutera
  - Vienva
  - Portia
  - Iclevia
  - Levest
  - Nordette
  - Trivora
  - Lybrel
  - Altavera
  - Kurvelo
  - Sronyx
  - Lessina
  - Camrese
  - Jolessa
  - Levlen
  - Ovral L
  - Triquilar
  - Logynon
  - Ciclo 21
  - Amethia
  - Ashlyna
  - Aubra
  - Chateal
  - Daysee
  - Enpresse
  - Falmina
  - Introvale
  - Larissia
  - Levonest
  - Marlissa
  - Orsythia
  - Setlakin
  - Simpesse
  - Tyblume
  - Amethyst
  - Balcoltra
  - Afirmelle
  - Ayuna
  - Dolishale
  - Jaimiess
  - LoSeasonique
  - Quartette
  - Rivelsa
  - Joyeaux
setId: 00657f4e-9df8-4f58-91a0-eff5a467f988
boxedWarning: Smoking on this pill makes serious heart and circulation problems more likely. Smokers over 35 must not take it.
uses: A daily pill that prevents pregnancy, mainly by stopping the ovaries releasing an egg.
dosage: Take one tablet at the same time each day, in the order on the pack. Most packs run for a month, ending in a short break or inactive tablets; extended packs such as Seasonale have 84 hormone tablets and then 7 inactive ones. Your own leaflet says what to do about missed pills and when to use condoms.
doseFacts:
  - { label: Dose, value: One tablet }
  - { label: When, value: Same time daily }
interactions: Rifampicin, carbamazepine, phenytoin, topiramate, efavirenz and St John's wort can stop it working. It makes lamotrigine less effective, and some hepatitis C medicines must not be combined with it.
warnings: 'Blood clots are rare but serious: a painful swollen calf, chest pain, breathlessness or a sudden severe headache needs emergency care. Choose another method if you have migraine with aura, uncontrolled blood pressure, liver disease, or have had a clot or breast cancer.'
pregnancy: It is not for use in pregnancy, so take a test if you think you have conceived. Pills taken before you knew are not thought to harm the baby.
breastfeeding: The oestrogen can lower milk supply, so a progestogen-only method is usually preferred in the early months. However you feed, it is not started within four weeks of a birth, when clots are most likely.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, high_blood_pressure, migraine, liver_disease, cancer, diabetes]
