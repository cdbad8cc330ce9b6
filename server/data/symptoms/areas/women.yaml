area: women
sex: female
ages: [10, 120]
symptoms:
  vaginal_bleeding:
    name: Unexpected vaginal bleeding
    also: vaginal bleeding, vaginal spotting, spotting, bleeding in pregnancy, bleeding down below, light bleeding
    alwaysAsk: [pregnant]
  heavy_vaginal_bleeding:
    name: Vaginal bleeding that soaks a pad an hour
    also: heavy vaginal bleeding, soaking pads, passing large clots, heavy bleeding after birth, postpartum haemorrhage, passing tissue
    kindOf: [vaginal_bleeding]
  bleeding_between_periods:
    name: Bleeding between periods or after sex
    also: intermenstrual bleeding, postcoital bleeding, bleeding after sex, spotting between periods, bleeding between periods, irregular bleeding, abnormal bleeding
    kindOf: [vaginal_bleeding]
    needsDoctor: true
  bleeding_after_menopause:
    name: Bleeding after the menopause
    also: postmenopausal bleeding
    kindOf: [vaginal_bleeding]
    needsDoctor: true
  heavy_periods:
    name: Heavy periods
    also: menorrhagia, heavy menstrual bleeding, long periods, periods with clots
  painful_periods:
    name: Painful periods
    also: period cramps, dysmenorrhoea
    kindOf: [lower_belly_pain]
  missed_period:
    name: A missed or late period
    also: missed period, late period, amenorrhoea, no periods, periods stopped, last period weeks ago
  irregular_periods:
    name: Irregular periods
    also: oligomenorrhoea, infrequent periods, irregular cycle, light periods
  premenstrual:
    name: Symptoms in the days before a period
    also: premenstrual, pms, worse before period, pmt
  vaginal_discharge:
    name: Unusual vaginal discharge
    also: discharge, vaginal discharge, yellow vaginal discharge, green vaginal discharge, discharge down below
  white_discharge:
    name: Thick, white vaginal discharge
    also: cottage cheese discharge, thick white discharge, curd like discharge, white vaginal discharge, yeast infection
    kindOf: [vaginal_discharge]
  smelly_discharge:
    name: Foul-smelling vaginal discharge
    also: fishy discharge, smelly discharge, vaginal odour, fishy smell, foul lochia, thin grey discharge, foul smelling lochia
    kindOf: [vaginal_discharge]
  vaginal_itch:
    name: Vaginal itching or soreness
    also: vaginal itching, vulval itching, sore vagina, genital itching, vaginal burning, vaginal irritation, red vulva, vulval soreness, itchy down below, vaginal swelling
  vaginal_dryness:
    name: Vaginal dryness
    also: dry down below
  breast_pain:
    name: Breast pain
    also: mastalgia, swollen breasts, sore nipples, cracked nipples, engorged breasts
  red_breast:
    name: A hot, red area on the breast
    also: red breast, inflamed breast, hot swollen breast, red painful breast, warm breast
    kindOf: [breast_pain]
  breast_lump:
    name: A lump in the breast
    also: breast thickening, painless breast lump, hard breast lump
    needsDoctor: true
  nipple_change:
    name: A change in the nipple or breast skin
    also: nipple discharge, inverted nipple, dimpled breast skin, bleeding nipple, nipple retraction, skin dimpling
    needsDoctor: true
