- name: Early pregnancy
  howCommon: common
  ages: [15, 46]
  femaleShare: 1
  course: [0h, 3m]
  always: [missed_period]
  often: [nausea, breast_pain, tiredness, frequent_urination]
  sometimes: [vomiting, bloating]
  risks: { unprotected_sex: 3, late_pregnancy: 0.01 }
  care: doctor_soon
  specialty: obstetrics
  advice: Take a pregnancy test. If it is positive, start folic acid and book a first visit.
  emergencyIf: there is bleeding, one-sided belly pain, shoulder-tip pain or faintness.

- name: Morning sickness (nausea of pregnancy)
  howCommon: very_common
  ages: [13, 52]
  femaleShare: 1
  course: [1d, 3m]
  onlyIf: [pregnant]
  always: [nausea]
  often: [vomiting, tiredness, morning_sickness]
  sometimes: [poor_appetite, breast_pain, missed_period]
  risks: { early_pregnancy: 2, late_pregnancy: 0.1 }
  care: self_care
  specialty: obstetrics
  advice: Eat small, plain meals often and sip fluids. Ginger may help. There are safe medicines if it wears you down.
  emergencyIf: you keep nothing down for a day, pass very little urine, or have pain or bleeding.

- name: Severe pregnancy sickness (hyperemesis gravidarum)
  howCommon: common
  ages: [13, 52]
  femaleShare: 1
  course: [1d, 2m]
  onlyIf: [pregnant, missed_period]
  always: [vomiting]
  usually: [persistent_vomiting]
  often: [weight_loss, dehydration, dark_urine, dizziness, little_urine, tiredness]
  sometimes: [dry_mouth, weakness]
  risks: { late_pregnancy: 0.1 }
  care: doctor_today
  raisedBy: [dehydration, little_urine]
  specialty: obstetrics
  advice: Sickness this strong needs medicine, and sometimes a drip. Keep taking small sips.
  emergencyIf: you keep nothing down, feel faint or pass very little urine.

- name: Ordinary aches and swelling of pregnancy
  howCommon: very_common
  ages: [13, 52]
  femaleShare: 1
  course: [1d, 6m]
  onlyIf: [pregnant]
  often: [low_back_pain, both_legs_swelling]
  sometimes: [hip_pain, muscle_cramps, poor_sleep, frequent_urination, tiredness]
  risks: { early_pregnancy: 0.3 }
  care: self_care
  specialty: obstetrics
  advice: Keep gently active, rest on your side with your feet up, and mention it at your next visit.
  emergencyIf: there is bleeding, leaking fluid, a bad headache, sudden swelling or fewer movements.

- name: Ectopic pregnancy
  howCommon: rare
  ages: [15, 46]
  femaleShare: 1
  course: [0h, 7d]
  usually: [missed_period, lower_belly_pain]
  often: [dizziness, lower_right_belly_pain, lower_left_belly_pain, shoulder_tip_pain, vaginal_bleeding]
  sometimes: [fainting, nausea, pale_skin, fast_heartbeat, bleeding, belly_cramps, shoulder_pain, diarrhoea]
  risks: { pregnant: 12, late_pregnancy: 0.01 }
  care: emergency
  specialty: obstetrics
  advice: Pain or bleeding when you may be pregnant needs a scan now, as a pregnancy outside the womb can bleed dangerously.

- name: Threatened miscarriage
  howCommon: common
  ages: [14, 50]
  femaleShare: 1
  course: [0h, 7d]
  onlyIf: [pregnant, missed_period]
  usually: [lower_belly_pain, vaginal_bleeding]
  often: [belly_cramps, heavy_vaginal_bleeding, low_back_pain, missed_period]
  sometimes: [bleeding, heavy_periods]
  risks: { late_pregnancy: 0.02 }
  care: emergency
  specialty: obstetrics
  advice: Bleeding in early pregnancy often settles, but it needs a scan now. Use pads, not tampons, and take someone with you.

- name: Pre-eclampsia
  howCommon: common
  ages: [13, 55]
  femaleShare: 1
  course: [1h, 10d]
  onlyIf: [pregnant, recent_birth]
  usually: [headache]
  often:
    [
      vision_change,
      face_swelling,
      high_pressure_reading,
      upper_right_belly_pain,
      both_legs_swelling,
      floaters,
      upper_belly_pain,
    ]
  sometimes:
    [
      vomiting,
      weight_gain,
      frothy_urine,
      seizure,
      breathing_difficulty,
      aura,
      little_urine,
      dizziness,
      throbbing_headache,
    ]
  risks: { early_pregnancy: 0.02, high_blood_pressure: 5, diabetes: 2, kidney_disease: 2 }
  care: emergency
  specialty: obstetrics
  advice: These can be signs of dangerously high blood pressure in or after pregnancy. Go to your maternity unit now.

- name: Bleeding from the placenta (placental abruption, placenta praevia)
  howCommon: uncommon
  ages: [13, 55]
  femaleShare: 1
  course: [0h, 1d]
  onlyIf: [pregnant]
  usually: [belly_pain, vaginal_bleeding]
  often: [hard_womb, contractions, back_pain, fewer_movements, heavy_vaginal_bleeding]
  sometimes: [dizziness, injury, bleeding, rigid_belly, lower_belly_pain]
  risks: { early_pregnancy: 0.02, late_pregnancy: 3, high_blood_pressure: 2 }
  care: emergency
  specialty: obstetrics
  advice: Bleeding later in pregnancy puts you and the baby at risk. Lie on your left side and call an ambulance.

- name: Labour or broken waters, which may be preterm
  howCommon: common
  ages: [13, 55]
  femaleShare: 1
  course: [0h, 2d]
  onlyIf: [pregnant]
  usually: [contractions]
  often: [leaking_fluid, low_back_pain, lower_belly_pain, belly_cramps]
  sometimes: [vaginal_bleeding, vaginal_discharge, painful_periods]
  risks: { early_pregnancy: 0.02 }
  care: doctor_today
  raisedBy: [contractions, leaking_fluid]
  specialty: obstetrics
  advice: Call your maternity unit now. Before 37 weeks, or once the waters break, you need to be seen at once.
  emergencyIf: the waters break, you bleed, the baby moves less, or you feel an urge to push.

- name: Reduced fetal movements
  howCommon: uncommon
  ages: [13, 55]
  femaleShare: 1
  course: [0h, 3d]
  always: [fewer_movements]
  care: emergency
  specialty: obstetrics
  advice: The baby's heartbeat needs checking now. Go to your maternity unit, and do not wait until tomorrow.

- name: Cholestasis of pregnancy
  howCommon: common
  ages: [13, 55]
  femaleShare: 1
  course: [2d, 2m]
  onlyIf: [pregnant]
  always: [itching]
  usually: [itchy_palms]
  often: [night_itch, itching_all_over]
  sometimes: [dark_urine, jaundice, pale_stool, poor_sleep]
  risks: { early_pregnancy: 0.1 }
  care: doctor_today
  specialty: obstetrics
  advice: Itching without a rash in pregnancy needs a liver blood test. Call your midwife.
  emergencyIf: the baby moves less.

- name: Heavy bleeding after birth (postpartum haemorrhage)
  howCommon: common
  ages: [13, 55]
  femaleShare: 1
  course: [0h, 3d]
  onlyIf: [pregnant_in_last_year]
  usually: [heavy_vaginal_bleeding]
  often: [dizziness, severe_bleeding, fast_heartbeat, pale_skin, weakness]
  sometimes: [fainting, lower_belly_pain, bleeding, heavy_periods]
  care: emergency
  specialty: obstetrics
  advice: Lie down, keep warm and call an ambulance. Keep the pads, to show how much was lost.

- name: Womb infection after birth (postpartum endometritis, puerperal sepsis)
  howCommon: common
  ages: [13, 55]
  femaleShare: 1
  course: [4h, 10d]
  onlyIf: [recent_birth]
  usually: [belly_pain]
  often: [chills, feeling_unwell, fast_heartbeat, fever, lower_belly_pain, smelly_discharge]
  sometimes: [vaginal_bleeding, infected_wound, high_fever, rigors, slight_fever, body_aches]
  care: emergency
  specialty: obstetrics
  advice: An infection after birth can turn to sepsis quickly. Go to hospital now.

- name: Mastitis
  howCommon: rare
  ages: [16, 50]
  femaleShare: 1
  course: [6h, 7d]
  always: [breast_pain]
  usually: [red_breast, fever]
  often: [body_aches, chills, breast_lump, tiredness, hot_red_skin]
  sometimes: [feeling_unwell]
  risks: { breastfeeding: 20, pregnant_in_last_year: 4 }
  care: doctor_today
  specialty: obstetrics
  advice: Keep feeding as usual, use a cool cloth, and take ibuprofen or paracetamol. Antibiotics may be needed.
  emergencyIf: redness spreads quickly, or you feel faint or confused.

- name: Baby blues
  howCommon: very_common
  ages: [13, 55]
  femaleShare: 1
  course: [6h, 13d]
  onlyIf: [recent_birth]
  usually: [low_mood, irritability]
  often: [anxiety, poor_sleep]
  care: self_care
  specialty: obstetrics
  advice: Tearfulness in the first two weeks is very common and passes. Rest, accept help, and tell your midwife if it lasts.
  emergencyIf: you have thoughts of harming yourself or the baby, or feel confused.

- name: Postnatal (postpartum) depression
  howCommon: very_common
  ages: [13, 55]
  femaleShare: 1
  course: [2w, 1y]
  onlyIf: [pregnant_in_last_year]
  always: [low_mood]
  usually: [lost_interest]
  often: [hopelessness, anxiety, poor_sleep, tiredness, irritability, poor_appetite]
  sometimes: [self_harm, harm_others, poor_concentration]
  risks: { depression_or_anxiety: 3 }
  care: doctor_soon
  specialty: psychiatry
  advice: This is an illness, not a failing, and it gets better with help. Tell your midwife or doctor how you feel.
  emergencyIf: you have thoughts of harming yourself or the baby.

- name: Postpartum psychosis
  howCommon: uncommon
  ages: [13, 55]
  femaleShare: 1
  course: [4h, 3w]
  onlyIf: [pregnant_in_last_year]
  often: [elation, confusion, poor_sleep, restlessness, personality_change, harm_others, hallucinations]
  care: emergency
  specialty: psychiatry
  advice: This needs specialist care now, and people recover fully. Stay with the mother and baby until help comes.

- name: Pre-eclampsia affecting the liver (HELLP syndrome)
  howCommon: uncommon
  ages: [13, 55]
  femaleShare: 1
  course: [1h, 4d]
  onlyIf: [pregnant, recent_birth]
  usually: [upper_belly_pain, nausea]
  often: [upper_right_belly_pain, vomiting, feeling_unwell, headache]
  sometimes:
    [shoulder_tip_pain, heartburn, both_legs_swelling, high_pressure_reading, jaundice, easy_bruising, tiredness]
  risks: { early_pregnancy: 0.02, high_blood_pressure: 3 }
  care: emergency
  specialty: obstetrics
  advice: Go to your maternity unit now for a blood pressure check and blood tests.

- name: A weakened heart around birth (peripartum cardiomyopathy)
  howCommon: rare
  ages: [13, 55]
  femaleShare: 1
  course: [1d, 2m]
  onlyIf: [late_pregnancy, pregnant_in_last_year]
  usually: [breathless_on_effort]
  often: [breathless_lying, both_legs_swelling, tiredness, palpitations, night_cough]
  sometimes: [chest_pain, dizziness, weight_gain]
  care: emergency
  specialty: cardiology
  advice: Go to an emergency department now, and tell them that you are, or lately were, pregnant.

- name: The birth has begun, or the cord has slipped down (cord prolapse)
  howCommon: rare
  ages: [13, 55]
  femaleShare: 1
  course: [0h, 6h]
  always: [baby_coming]
  often: [contractions, leaking_fluid]
  care: emergency
  specialty: obstetrics
  advice: Call an ambulance. If the cord is showing, do not push it back. Kneel with your chest on the floor and your hips high.

- name: Practice contractions (Braxton Hicks)
  howCommon: common
  ages: [13, 55]
  femaleShare: 1
  course: [0h, 3m]
  always: [practice_contractions]
  care: self_care
  raisedBy: [back_pain, vaginal_discharge, early_pregnancy]
  specialty: obstetrics
  advice: Tightenings that are painless, irregular and ease with rest are normal. Call your midwife if you are unsure.
  emergencyIf: they become regular or painful, there is any bleeding or fluid, or the baby moves less.

- name: Diabetes of pregnancy (gestational diabetes)
  howCommon: common
  ages: [13, 55]
  femaleShare: 1
  course: [1w, 4m]
  onlyIf: [pregnant]
  always: [thirst]
  often: [frequent_urination, tiredness, dry_mouth, high_sugar]
  risks: { early_pregnancy: 0.2, overweight: 2 }
  care: doctor_soon
  raisedBy: [high_sugar]
  specialty: obstetrics
  advice: Ask your midwife for a blood sugar test this week.
  emergencyIf: there is vomiting, fast breathing or drowsiness, or the baby moves less.

- name: Hair shedding after birth (telogen effluvium)
  howCommon: common
  ages: [13, 55]
  femaleShare: 1
  course: [3d, 9m]
  onlyIf: [pregnant_in_last_year]
  always: [hair_loss]
  care: self_care
  specialty: general_practice
  advice: Shedding a few months after a birth is normal, and the hair grows back within a year. See a doctor about bald patches.
  emergencyIf: there is a fever, a racing heart or breathlessness.
