name: Ethinyl estradiol with norethindrone
ingredients: [ethinyl estradiol, norethindrone]
route: oral
class: Combined contraceptive pill
category: womens_health
otherNames: [ethinylestradiol with norethisterone, norethindrone acetate with ethinyl estradiol]
brands:
  - Loestrin
  - Junel
  - Microgestin
  - Nortrel
  - Ortho-Novum
  - Lo Loestrin Fe
  - Junel Fe
  - Blisovi Fe
  - Necon
  - Brevinor
  - Norimin
  - Ovcon
  - Balziva
  - Larin
  - Aurovela
  - Hailey
  - Alyacen
  - Taytulla
  - Minastrin
  - Tarina Fe
  - Tri-Legest Fe
  - Tilia Fe
  - Estrostep Fe
  - Dasetta
  - Nylia
  - Pirmella
  - Vyfemla
  - Briellyn
  - Philith
  - Wera
  - Aranelle
  - Leena
  - Kaitlib Fe
  - Layolis Fe
  - Generess Fe
  - Mibelas Fe
  - Gemmily
  - Merzee
  - Wymzya Fe
  - Cyclafem
setId: 140c50d6-c931-423a-9aa0-526eae7ab93c
boxedWarning: Cigarettes add to this pill's risk of heart attack and stroke, more so with age. It should not be taken by women over 35 who smoke.
uses: An oestrogen and progestogen pill taken to prevent pregnancy.
dosage: With most packs, take one active tablet a day for 21 days, then have 7 days of no tablets or reminder tablets. Keep doses no more than 24 hours apart. Some brands have more active tablets, so follow your pack and its missed-pill advice.
doseFacts:
  - { label: Dose, value: One tablet a day }
  - { label: Usual active days, value: '21' }
interactions: Contraception can fail with rifampicin, phenytoin, carbamazepine, barbiturates, bosentan or St John's wort. Seizure control on lamotrigine may slip. Check before starting HIV or hepatitis C treatment.
warnings: Spotting, nausea and tender breasts often settle within a few packs. Get emergency help for signs of a clot, such as one swollen leg, chest pain or weakness on one side. It is unsafe after clots or breast cancer, or with migraine with aura, liver disease or very high blood pressure.
pregnancy: Not to be taken during pregnancy. Studies have not found more birth defects when it was taken unknowingly at the start.
breastfeeding: It may cut the amount of milk you make, and the label prefers another method until weaning. Because of clots, nobody should begin it in the first four weeks after giving birth.
pregnancyRisk: avoid
breastfeedingRisk: caution
cautionWith: [blood_clots, stroke, heart_disease, high_blood_pressure, migraine, liver_disease, cancer, diabetes]
