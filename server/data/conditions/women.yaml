- name: Period pain (primary dysmenorrhoea)
  howCommon: very_common
  ages: [11, 45]
  femaleShare: 1
  course: [1h, 10y]
  always: [painful_periods]
  often: [low_back_pain, belly_cramps, nausea]
  sometimes: [headache, diarrhoea, bloating, tiredness, leg_pain, dizziness, vomiting]
  risks: { pregnant: 0.01, recent_birth: 0.01 }
  care: self_care
  specialty: gynaecology
  advice: Ibuprofen taken early, a hot-water bottle and gentle exercise help. See a doctor if it keeps you from daily life.
  emergencyIf: the pain is sudden and severe, or you might be pregnant.

- name: Premenstrual syndrome
  howCommon: common
  ages: [13, 50]
  femaleShare: 1
  course: [1d, 10y]
  usually: [irritability, premenstrual]
  often: [bloating, breast_pain, low_mood, tiredness]
  sometimes: [headache, anxiety, poor_sleep, hunger]
  risks: { pregnant: 0.01, recent_birth: 0.01 }
  care: self_care
  specialty: gynaecology
  advice: Exercise, regular meals and sleep help. Keep a diary for two cycles, and see a doctor if it disrupts your life.
  emergencyIf: you have thoughts of harming yourself.

- name: Endometriosis
  howCommon: uncommon
  ages: [16, 48]
  femaleShare: 1
  course: [3m, 20y]
  always: [lower_belly_pain]
  usually: [painful_periods, painful_sex]
  often: [heavy_periods, tiredness, anal_pain, low_back_pain]
  sometimes: [bloating, bleeding_between_periods, painful_urination, infertility]
  care: doctor_soon
  specialty: gynaecology
  advice: Period pain that disrupts your life is not something to put up with. Take a diary of it to a doctor.
  emergencyIf: the pain is sudden and severe, or you faint.

- name: Heavy periods or fibroids
  howCommon: common
  ages: [28, 54]
  femaleShare: 1
  course: [2m, 10y]
  always: [heavy_periods]
  often: [painful_periods, tiredness]
  sometimes: [frequent_urination, swollen_belly, bleeding_between_periods, low_back_pain, constipation, belly_lump]
  care: doctor_soon
  specialty: gynaecology
  advice: Ask for a blood count and a scan. Several treatments make periods lighter.
  emergencyIf: you soak a pad an hour for two hours, or feel faint.

- name: Polycystic ovary syndrome
  howCommon: uncommon
  ages: [14, 42]
  femaleShare: 1
  course: [3m, 20y]
  usually: [irregular_periods, excess_hair]
  often: [pimples, weight_gain, missed_period]
  sometimes: [hair_loss, infertility]
  risks: { overweight: 2 }
  care: doctor_soon
  specialty: gynaecology
  advice: Blood tests and a scan can confirm it. Treatment helps periods, skin and fertility.
  emergencyIf: there is sudden, severe pain in the lower belly.

- name: Menopause or perimenopause
  howCommon: common
  ages: [43, 58]
  femaleShare: 1
  course: [4w, 10y]
  usually: [hot_flushes, irregular_periods]
  often: [night_sweats, poor_sleep, irritability, vaginal_dryness, missed_period]
  sometimes: [low_libido, low_mood, poor_concentration, tiredness, palpitations, anxiety, weight_gain, joint_pain]
  care: doctor_soon
  specialty: gynaecology
  advice: Light layers, a cool bedroom and exercise help. A doctor can talk through hormone therapy and other choices.
  emergencyIf: there is very heavy bleeding or chest pain.

- name: Vaginal thrush (yeast infection, candidiasis)
  howCommon: common
  ages: [14, 60]
  femaleShare: 1
  course: [12h, 2w]
  always: [vaginal_itch]
  usually: [white_discharge]
  sometimes: [painful_urination, painful_sex, red_skin, itching]
  risks: { takes_antibiotics: 4, diabetes: 2, pregnant: 2 }
  care: self_care
  raisedBy: [pregnant]
  specialty: gynaecology
  advice: An antifungal pessary or cream from a pharmacy clears it within a week. See a doctor if it is the first time or keeps returning.
  emergencyIf: there is fever with severe pain in the lower belly.

- name: Bacterial vaginosis or trichomoniasis
  howCommon: common
  ages: [15, 52]
  femaleShare: 1
  course: [2d, 3m]
  always: [vaginal_discharge]
  usually: [smelly_discharge]
  sometimes: [vaginal_itch, painful_urination]
  risks: { unprotected_sex: 2 }
  care: doctor_soon
  specialty: gynaecology
  advice: A swab confirms it and antibiotics clear it. Wash with water only, and do not douche.
  emergencyIf: there is fever with severe pain in the lower belly.

- name: Pelvic inflammatory disease
  howCommon: uncommon
  ages: [15, 45]
  femaleShare: 1
  course: [1d, 4w]
  always: [lower_belly_pain]
  usually: [vaginal_discharge]
  often: [fever, painful_sex, smelly_discharge, bleeding_between_periods]
  sometimes: [painful_urination, vomiting, low_back_pain, chills, slight_fever]
  risks: { unprotected_sex: 4 }
  care: doctor_today
  raisedBy: [pregnant, high_fever, rigid_belly]
  raisedIfSevere: [belly_pain]
  specialty: gynaecology
  advice: Prompt antibiotics protect fertility. Partners need testing too.
  emergencyIf: the pain is severe, or comes with a high fever or faintness, or you might be pregnant.

- name: Twisted ovary or burst cyst (ovarian torsion)
  howCommon: rare
  ages: [12, 50]
  femaleShare: 1
  course: [0h, 1d]
  always: [lower_belly_pain]
  usually: [nausea]
  often: [lower_right_belly_pain, lower_left_belly_pain, vomiting]
  sometimes: [flank_pain, dizziness, vaginal_bleeding, belly_lump]
  care: emergency
  specialty: gynaecology
  advice: Sudden, severe pain on one side of the pelvis needs a scan now. Eat and drink nothing.

- name: Ovarian cyst or ovarian cancer
  howCommon: rare
  ages: [42, 120]
  femaleShare: 1
  course: [3w, 1y]
  usually: [bloating, early_fullness, lower_belly_pain]
  often: [swollen_belly, frequent_urination, weight_loss, poor_appetite]
  sometimes: [tiredness, bowel_habit_change, belly_lump]
  care: doctor_soon
  specialty: gynaecology
  advice: Bloating on most days for three weeks needs a blood test and a scan.
  emergencyIf: there is sudden, severe pain or constant vomiting.

- name: Changes in the womb lining (polyp or endometrial cancer)
  howCommon: uncommon
  ages: [52, 120]
  femaleShare: 1
  course: [1d, 1y]
  always: [vaginal_bleeding]
  usually: [bleeding_after_menopause]
  sometimes: [vaginal_discharge, lower_belly_pain, weight_loss, vaginal_dryness]
  care: doctor_soon
  specialty: gynaecology
  advice: Any bleeding after the menopause needs a scan within two weeks. Most causes are harmless.
  emergencyIf: you soak a pad an hour, or feel faint.

- name: Changes in the cervix (ectropion, polyp or cervical cancer)
  howCommon: uncommon
  ages: [20, 60]
  femaleShare: 1
  course: [3d, 1y]
  always: [vaginal_bleeding]
  usually: [bleeding_between_periods]
  sometimes: [vaginal_discharge, painful_sex, lower_belly_pain]
  care: doctor_soon
  specialty: gynaecology
  advice: Bleeding between periods or after sex needs an examination and swabs.
  emergencyIf: you soak a pad an hour, or feel faint.

- name: Breast cancer
  howCommon: uncommon
  ages: [38, 120]
  femaleShare: 0.99
  course: [3d, 1y]
  always: [breast_lump]
  often: [nipple_change]
  sometimes: [swollen_glands, weight_loss, breast_pain]
  care: doctor_soon
  specialty: general_surgery
  advice: Most lumps are harmless, but every new one needs a breast clinic's check within two weeks.
  emergencyIf: the breast turns hot and red with a high fever.

- name: Breast cyst or fibroadenoma
  howCommon: uncommon
  ages: [15, 52]
  femaleShare: 1
  course: [1d, 2y]
  always: [breast_lump]
  often: [breast_pain]
  sometimes: [premenstrual]
  care: doctor_soon
  specialty: general_surgery
  advice: Most lumps are harmless, but every new one should be examined.
  emergencyIf: the breast turns hot and red with a high fever.

- name: Hormonal breast tenderness or engorgement
  howCommon: uncommon
  ages: [12, 52]
  femaleShare: 1
  course: [6h, 3w]
  always: [breast_pain]
  sometimes: [premenstrual]
  risks: { breastfeeding: 5, pregnant: 3, recent_birth: 3 }
  care: self_care
  specialty: gynaecology
  advice: A supportive bra and paracetamol help. If you are breastfeeding, feed often and have the latch checked.
  emergencyIf: the breast turns hot and red with a high fever.

- name: Toxic shock syndrome
  howCommon: very_rare
  ages: [10, 50]
  femaleShare: 0.8
  course: [4h, 3d]
  usually: [widespread_rash, dizziness, high_fever, fever]
  often: [vomiting, diarrhoea, low_pressure_reading, body_aches, confusion]
  sometimes: [peeling_skin, red_eye, infected_wound, fainting, sunburn, red_skin]
  care: emergency
  specialty: general_practice
  advice: Sudden fever with a sunburn-like rash and faintness needs an ambulance. Take out any tampon or cup.

- name: Prolapse, or a blocked gland at the vagina (Bartholin's cyst)
  howCommon: uncommon
  ages: [16, 120]
  femaleShare: 1
  course: [1d, 5y]
  always: [vaginal_lump]
  sometimes: [urine_leaks, painful_sex, lower_belly_pain, low_back_pain, vaginal_itch]
  care: doctor_soon
  raisedBy: [fever, pregnant]
  specialty: gynaecology
  advice: Both are common and can be treated. Book an examination.
  emergencyIf: you cannot pass urine, or the pain is severe with a fever.

- name: Vaginal dryness after the menopause (atrophy)
  howCommon: uncommon
  ages: [48, 120]
  femaleShare: 1
  course: [3w, 20y]
  usually: [vaginal_dryness]
  often: [vaginal_itch, painful_sex]
  sometimes: [painful_urination, frequent_urination]
  care: doctor_soon
  specialty: gynaecology
  advice: Moisturisers help, and a doctor can prescribe a local oestrogen.
  emergencyIf: there is heavy bleeding.
