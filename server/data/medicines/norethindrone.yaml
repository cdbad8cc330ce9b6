name: Norethindrone
ingredients: [norethindrone]
route: oral
class: Progestogen-only contraceptive pill
category: womens_health
otherNames: [norethisterone, mini pill]
brands:
  - Micronor
  - Camila
  - Errin
  - Heather
  - Nora-BE
  - Noriday
  - Nor-QD
  - Aygestin
  - Primolut N
  - Jencycla
  - Incassia
  - Sharobel
  - Lyza
  - Deblitane
  - Norlyda
  - Jolivette
  - Lyleq
  - Tulana
  - Norlyroc
  - Emzahh
  - Gallifrey
  - Utovlan
  - Regestrone
setId: 0d2f8fea-3675-40d2-afd9-9fcb148dbd4b
uses: Prevents pregnancy without oestrogen. Stronger tablets such as Aygestin and Primolut N treat period problems instead, on their own schedule, and are not contraceptives.
dosage: For contraception, take one tablet at the same time every day, with no break between packs. If you are more than three hours late, take it when you remember and use condoms for the next two days. The stronger tablets for period problems, such as Aygestin and Primolut N, are taken differently and are not contraceptives.
interactions: Rifampin, rifabutin, carbamazepine, oxcarbazepine, phenytoin, barbiturates, efavirenz and St John's wort can make it fail. It and the emergency pill ulipristal weaken each other.
warnings: Irregular bleeding is common, but severe pain low in the belly could be an ectopic pregnancy and needs urgent care. It is unsuitable with breast cancer, liver tumours, active liver disease or unexplained vaginal bleeding. It gives no protection from sexually transmitted infections.
pregnancy: It is not for use once you are pregnant, so take a test and speak to your prescriber if you might be. Contraceptive doses taken before you knew have not been found to harm the baby.
breastfeeding: It is a usual choice while breastfeeding and has not affected babies' growth. A few women notice less milk.
pregnancyRisk: avoid
breastfeedingRisk: low
cautionWith: [liver_disease, cancer]
