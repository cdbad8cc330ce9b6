name: Ulipristal
ingredients: [ulipristal]
route: oral
class: Emergency contraceptive pill
category: womens_health
otherNames: [ulipristal acetate]
brands: [Ella, ellaOne]
setId: 2bf93d23-cddd-4613-9066-5b5fa090404b
uses: Lowers the chance of pregnancy after unprotected sex or a contraceptive failure.
dosage: Take one tablet as soon as you can, and within 120 hours (5 days). If you vomit within 3 hours, ask about another. Wait 5 days before starting or resuming hormonal contraception, and use condoms until your next period.
doseFacts:
  - { label: Single dose, value: One tablet }
  - { label: Take within, value: 120 hours }
interactions: Rifampin, carbamazepine, phenytoin, topiramate, barbiturates and St John's wort can make it fail; a copper coil is the alternative. Progestogen contraceptives, including the levonorgestrel emergency pill, also weaken it.
warnings: Do a pregnancy test if your period is more than a week late. Severe pain low in the belly a few weeks on could be an ectopic pregnancy and needs urgent care. It does not cover later sex.
pregnancy: It is not for use if you are already pregnant, and will not end a pregnancy. The limited reports of accidental use show no sign of harm.
breastfeeding: Only small amounts enter milk. Advice on pausing feeds varies, so ask the pharmacist.
pregnancyRisk: avoid
breastfeedingRisk: low
