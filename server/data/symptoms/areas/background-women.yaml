area: background
sex: female
ages: [12, 55]
symptoms:
  pregnant:
    name: Pregnant
    also: pregnancy, expecting, weeks pregnant, months pregnant, gestation
  early_pregnancy:
    name: Under 20 weeks pregnant
    also: early pregnancy, first trimester, positive pregnancy test
    kindOf: [pregnant]
  late_pregnancy:
    name: 20 or more weeks pregnant
    also: late pregnancy, third trimester, heavily pregnant, full term
    kindOf: [pregnant]
  pregnant_in_last_year:
    name: Gave birth or lost a pregnancy in the last year
    also: had a baby this year, gave birth months ago
  recent_birth:
    name: Gave birth or lost a pregnancy in the last six weeks
    also: postpartum, postnatal, recently gave birth, just had a baby, recent delivery, recent childbirth, recent caesarean, recent miscarriage, after giving birth, c section
    kindOf: [pregnant_in_last_year]
  breastfeeding:
    name: Breastfeeding
    also: nursing, lactating, breast feeding
  takes_oestrogen:
    name: Takes the combined pill or HRT
    also: contraceptive pill, birth control pills, oral contraceptives, hrt, oestrogen, on the pill
    medicines: [OESTROGENS]
