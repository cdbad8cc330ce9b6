area: women
symptoms:
  vaginal_bleeding:
    name: Unexpected vaginal bleeding
    also: vaginal bleeding, vaginal spotting, spotting, bleeding in pregnancy, bleeding down below, light bleeding, brown discharge, pink discharge, blood in underwear, brown spotting, having a miscarriage, miscarrying
    alwaysAsk: [pregnant]
    leastCare: doctor_soon
  heavy_vaginal_bleeding:
    name: Vaginal bleeding that soaks a pad an hour
    also: heavy vaginal bleeding, soaking pads, passing large clots, heavy bleeding after birth, postpartum haemorrhage, passing tissue, soaking a pad every hour, flooding, golf ball clots, big clots, bleeding through pads, plum sized clots
    kindOf: [vaginal_bleeding]
  bleeding_between_periods:
    name: Bleeding between periods or after sex
    also: intermenstrual bleeding, postcoital bleeding, bleeding after sex, spotting between periods, bleeding between periods, irregular bleeding, abnormal bleeding
    kindOf: [vaginal_bleeding]
    leastCare: doctor_soon
  bleeding_after_menopause:
    name: Bleeding after the menopause
    also: postmenopausal bleeding
    kindOf: [vaginal_bleeding]
    leastCare: doctor_soon
    ages: [40, 120]
  heavy_periods:
    name: Heavy periods
    also: menorrhagia, heavy menstrual bleeding, long periods, periods with clots
    ages: [10, 60]
  painful_periods:
    name: Painful periods
    also: period cramps, dysmenorrhoea
    kindOf: [lower_belly_pain]
    ages: [10, 60]
  missed_period:
    name: A missed or late period
    also: missed period, late period, amenorrhoea, no periods, periods stopped, last period weeks ago
    ages: [10, 60]
  irregular_periods:
    name: Irregular periods
    also: oligomenorrhoea, infrequent periods, irregular cycle, light periods
    ages: [10, 60]
  premenstrual:
    name: Symptoms in the days before a period
    also: premenstrual, pms, worse before period, pmt
    ages: [10, 60]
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
    also: vaginal itching, vulval itching, sore vagina, vaginal burning, vaginal irritation, red vulva, vulval soreness, vaginal swelling, thrush, vaginal thrush, itchy vagina
    kindOf: [genital_itch]
  vaginal_dryness:
    name: Vaginal dryness
    also: dry down below
    ages: [16, 120]
  vaginal_lump:
    name: A lump or bulge at the vagina
    also: vaginal lump, prolapse, something coming down, dragging in vagina, lump on labia, swollen labia, bartholin cyst
    leastCare: doctor_soon
