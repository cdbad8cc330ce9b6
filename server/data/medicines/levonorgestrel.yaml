name: Levonorgestrel emergency pill
ingredients: [levonorgestrel]
route: oral
class: Emergency contraceptive
category: womens_health
otherNames: [morning-after pill, emergency contraception, LNG]
brands:
  - Plan B
  - Plan B One-Step
  - Levonelle
  - Postinor
  - Take Action
  - My Way
  - Next Choice
  - Upostelle
  - Aftera
  - EContra
  - i-pill
  - Unwanted 72
  - Postday
  - NorLevo
  - Escapelle
  - Opcicon
  - Option 2
  - My Choice
  - New Day
  - AfterPill
  - Her Style
setId: 62aace29-36a3-4a2a-aae0-61f7480095c1
isOverTheCounter: true
uses: Lowers the chance of pregnancy after unprotected sex or a contraceptive mishap.
dosage: Take it as soon as you can, within 72 hours of sex. Most packs hold the whole dose in one tablet; only the older two-tablet pack has a second, taken 12 hours later. If you vomit within two hours, ask a pharmacist about repeating it.
doseFacts:
  - { label: Take within, value: 72 h }
interactions: Rifampicin, carbamazepine, phenytoin, efavirenz or St John's wort taken in the past month can make it fail, so ask about a copper coil. Do not combine it with ulipristal.
warnings: Take a pregnancy test if your period is over a week late. Severe low belly pain in the following weeks could be an ectopic pregnancy and needs emergency care. It does not protect against later sex or infections.
pregnancy: It cannot end a pregnancy and should not be taken once you know of one. If it fails, there is no evidence that it harms the baby.
breastfeeding: Small amounts reach milk, with no harm to babies found.
pregnancyRisk: avoid
breastfeedingRisk: low
