INSULINS:
  - insulin glargine
  - insulin lispro
  - 'insulin aspart, human'
  - insulin aspart
  - insulin degludec
  - insulin detemir
  - insulin glulisine
  - insulin human
  - insulin isophane
  - 'insulin, regular, human'
  - 'insulin aspart protamine, human'
  - 'insulin lispro protamine, human'

SULFONYLUREAS: [glipizide, glimepiride, gliclazide, glyburide, chlorpropamide, tolbutamide]

INSULIN_RELEASERS: [SULFONYLUREAS, nateglinide, repaglinide]

GLP1_AGONISTS: [semaglutide, dulaglutide, liraglutide, tirzepatide, exenatide, lixisenatide]

DPP4_INHIBITORS: [sitagliptin, alogliptin, linagliptin, saxagliptin]

SGLT2_INHIBITORS: [empagliflozin, dapagliflozin, canagliflozin, ertugliflozin]

GLITAZONES: [pioglitazone, rosiglitazone]

THYROID_HORMONES: [levothyroxine, liothyronine, thyroid (usp)]

ANTITHYROID_MEDICINES: [methimazole, carbimazole, propylthiouracil]

CORTICOSTEROIDS:
  - prednisone
  - prednisolone
  - dexamethasone
  - betamethasone
  - deflazacort
  - hydrocortisone
  - methylprednisolone
  - triamcinolone

OESTROGENS: [ethinyl estradiol, estradiol, 'estrogens, conjugated (usp)']

CONTRACEPTIVE_HORMONES:
  - ethinyl estradiol
  - desogestrel
  - drospirenone
  - etonogestrel
  - levonorgestrel
  - norelgestromin
  - norethindrone
  - norgestimate
  - norgestrel
  - segesterone

ORAL_BISPHOSPHONATES: [alendronate, ibandronate, risedronate]
