area: chest
ages: [8, 120]
symptoms:
  breast_pain:
    name: Breast pain
    also: mastalgia, swollen breasts, sore nipples, cracked nipples, engorged breasts, blocked milk duct, full hard breasts
  red_breast:
    name: A hot, red area on the breast
    also: red breast, inflamed breast, hot swollen breast, red painful breast, warm breast
    kindOf: [breast_pain]
  breast_lump:
    name: A lump in the breast
    also: breast thickening, painless breast lump, hard breast lump
    leastCare: doctor_soon
  nipple_change:
    name: A change in the nipple or breast skin
    also: nipple discharge, inverted nipple, dimpled breast skin, bleeding nipple, nipple retraction, skin dimpling
    leastCare: doctor_soon
