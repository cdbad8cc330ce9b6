- name: Type 2 diabetes
  howCommon: common
  ages: [35, 120]
  course: [2w, 3y]
  usually: [thirst, frequent_urination, tiredness]
  often: [night_urination, vision_change, high_sugar, weight_loss]
  sometimes: [slow_healing, foot_numbness, hunger, frequent_infections, dry_mouth, vaginal_itch]
  risks: { overweight: 3, diabetes: 3, takes_steroids: 2 }
  care: doctor_soon
  raisedBy: [high_sugar]
  specialty: endocrinology
  advice: Thirst and frequent urination need a blood sugar test. Drink water, not sweet drinks.
  emergencyIf: there is vomiting, deep or fast breathing, drowsiness or confusion.

- name: New type 1 diabetes
  howCommon: rare
  ages: [1, 32]
  course: [4d, 2m]
  always: [thirst]
  usually: [frequent_urination, weight_loss, tiredness]
  often: [hunger, night_urination, high_sugar]
  sometimes: [vision_change, urine_leaks, dry_mouth]
  care: doctor_today
  raisedBy: [vomiting, belly_pain, fast_breathing]
  specialty: endocrinology
  advice: This needs a finger-prick sugar test the same day, as it can worsen quickly.
  emergencyIf: there is vomiting, belly pain, deep breathing or drowsiness.

- name: Diabetic ketoacidosis
  howCommon: rare
  course: [4h, 7d]
  usually: [thirst, vomiting]
  often:
    [
      belly_pain,
      fast_breathing,
      fruity_breath,
      high_sugar,
      drowsiness,
      tiredness,
      weight_loss,
      dehydration,
      weakness,
      frequent_urination,
    ]
  sometimes: [confusion, dry_mouth, fast_heartbeat, vision_change, breathing_difficulty, daytime_sleepiness]
  risks: { diabetes: 10, takes_insulin: 3 }
  care: emergency
  specialty: endocrinology
  advice: High sugar with vomiting or deep breathing needs insulin and a drip in hospital now. Sip water on the way.

- name: Low blood sugar (hypoglycaemia)
  howCommon: rare
  course: [0h, 6h]
  usually: [tremor, sweating]
  often: [low_sugar, hunger, dizziness, palpitations, confusion, weakness]
  sometimes:
    [
      anxiety,
      irritability,
      drowsiness,
      vision_change,
      pale_skin,
      headache,
      seizure,
      cold_sweat,
      tingling_lips,
      fast_heartbeat,
      speech_trouble,
    ]
  risks: { diabetes: 8, takes_insulin: 8, missed_meal: 4 }
  care: doctor_today
  raisedIfSevere: [tremor, sweating, dizziness, weakness]
  specialty: endocrinology
  advice: If swallowing is safe, take 15 g of sugar, such as a small glass of juice, and test again in 15 minutes. Ask a doctor to review your doses.
  emergencyIf: there is confusion, drowsiness or a fit, or sugar stays low after two tries.

- name: Underactive thyroid (hypothyroidism)
  howCommon: uncommon
  ages: [22, 120]
  femaleShare: 0.83
  course: [6w, 5y]
  usually: [weight_gain, feeling_cold, tiredness]
  often: [constipation, dry_skin, hair_loss, low_mood]
  sometimes:
    [
      heavy_periods,
      irregular_periods,
      poor_concentration,
      hoarse_voice,
      neck_lump,
      body_aches,
      face_swelling,
      slow_heartbeat,
      weakness,
      memory_loss,
      daytime_sleepiness,
      muscle_cramps,
    ]
  risks: { thyroid_disease: 5, pregnant_in_last_year: 2 }
  care: doctor_soon
  specialty: endocrinology
  advice: A blood test shows it, and a daily tablet puts it right.
  emergencyIf: there is marked drowsiness, confusion or a very low temperature.

- name: Overactive thyroid (hyperthyroidism, Graves' disease)
  howCommon: uncommon
  ages: [16, 75]
  femaleShare: 0.82
  course: [3w, 2y]
  usually: [weight_loss, palpitations, heat_intolerance]
  often: [tremor, sweating, anxiety, fast_heartbeat, hunger, poor_sleep, neck_lump, irritability]
  sometimes: [diarrhoea, bulging_eyes, irregular_periods, tiredness, restlessness, weakness, hair_loss]
  risks: { thyroid_disease: 5 }
  care: doctor_soon
  specialty: endocrinology
  advice: Ask for a thyroid blood test. Treatment settles the heart and weight.
  emergencyIf: there is a fever with a racing heart or confusion.

- name: Adrenal crisis
  howCommon: very_rare
  course: [4h, 7d]
  usually: [weakness, vomiting]
  often: [belly_pain, dizzy_on_standing, confusion, tiredness, weight_loss, low_pressure_reading]
  sometimes: [fever, low_sugar, fainting, diarrhoea]
  risks: { takes_steroids: 15 }
  care: emergency
  specialty: endocrinology
  advice: Use an emergency steroid injection if you have one, and call an ambulance.

- name: Iron-deficiency anaemia
  howCommon: common
  femaleShare: 0.75
  course: [3w, 2y]
  usually: [pale_skin, tiredness]
  often: [breathless_on_effort, dizziness, weakness, heavy_periods]
  sometimes:
    [
      palpitations,
      headache,
      hair_loss,
      nail_change,
      feeling_cold,
      red_tongue,
      poor_concentration,
      dizzy_on_standing,
      cold_fingers,
      breathing_difficulty,
    ]
  risks: { pregnant: 3, pregnant_in_last_year: 2, takes_blood_thinner: 2 }
  care: doctor_soon
  specialty: general_practice
  advice: A blood count shows it. The reason for low iron matters as much as replacing it.
  emergencyIf: there is chest pain, fainting, breathlessness at rest or black poo.

- name: Vitamin B12 deficiency
  howCommon: rare
  ages: [30, 120]
  course: [6w, 3y]
  usually: [tiredness, numbness]
  often: [foot_numbness, red_tongue, pale_skin, memory_loss, unsteady]
  sometimes: [mouth_ulcers, low_mood, weakness, hand_numbness, breathless_on_effort]
  care: doctor_soon
  specialty: general_practice
  advice: A blood test shows it, and early treatment protects the nerves.
  emergencyIf: weakness comes on quickly, or there is chest pain.

- name: Leukaemia or another blood disorder
  howCommon: very_rare
  course: [1w, 3m]
  usually: [tiredness, easy_bruising, pale_skin]
  often: [fever, frequent_infections, bone_pain, swollen_glands, sore_gums, weight_loss, nosebleed]
  sometimes: [night_sweats, non_blanching_rash, belly_lump, leg_pain, bruise, poor_appetite]
  care: doctor_today
  raisedBy: [fever]
  specialty: general_practice
  advice: Unexplained bruising with tiredness needs a blood count within a day or two.
  emergencyIf: there is a fever, or bleeding that will not stop.

- name: A bleeding tendency (low platelets, or too much blood thinner)
  howCommon: rare
  course: [1d, 3m]
  usually: [easy_bruising]
  often: [nosebleed, sore_gums]
  sometimes: [heavy_periods, blood_in_urine, non_blanching_rash, bruise, bleeding]
  risks: { takes_blood_thinner: 12, liver_disease: 3 }
  care: doctor_today
  specialty: general_practice
  advice: Ask for a blood count and a clotting test. Avoid aspirin and ibuprofen, and do not stop a blood thinner without advice.
  emergencyIf: bleeding will not stop, poo is black, or there is a bad headache.

- name: Lymphoma
  howCommon: rare
  ages: [14, 120]
  course: [3w, 1y]
  usually: [swollen_glands, night_sweats, weight_loss]
  often: [tiredness, neck_lump, neck_glands, fever, itching]
  sometimes: [recurring_fever, poor_appetite, cough, itching_all_over]
  care: doctor_soon
  specialty: general_practice
  advice: Glands that stay swollen for weeks, above all with sweats or weight loss, need tests soon.
  emergencyIf: the face swells or breathing becomes hard.

- name: Goitre or thyroid nodule
  howCommon: uncommon
  ages: [20, 120]
  femaleShare: 0.8
  course: [2w, 5y]
  always: [neck_lump]
  sometimes: [swallowing_trouble, hoarse_voice]
  care: doctor_soon
  specialty: endocrinology
  advice: A neck lump that lasts needs a blood test and a scan. Most are harmless.
  emergencyIf: breathing becomes noisy or hard.

- name: Sickle cell crisis
  howCommon: very_common
  course: [1h, 5d]
  onlyIf: [sickle_cell_disease]
  often: [bone_pain, back_pain, leg_pain, joint_pain, arm_pain]
  sometimes: [chest_pain, belly_pain, fever, jaundice, body_aches, breathing_difficulty]
  care: emergency
  specialty: general_practice
  advice: Follow your pain plan, drink, keep warm and go to hospital, above all with fever or chest symptoms.

- name: Tiredness from stress or short sleep
  howCommon: common
  ages: [12, 70]
  course: [1d, 4w]
  always: [tiredness]
  often: [poor_sleep, poor_concentration, daytime_sleepiness]
  sometimes: [headache, irritability]
  risks: { stress: 4 }
  care: self_care
  specialty: general_practice
  advice: Keep regular hours, get daylight and exercise, and cut down on caffeine and alcohol. See a doctor if it lasts a month.
  emergencyIf: there is chest pain, breathlessness or confusion.

- name: Mild dehydration, or light-headedness from too little food
  howCommon: common
  ages: [8, 65]
  course: [0h, 2d]
  usually: [dizziness]
  often: [thirst, headache, dry_mouth, dizzy_on_standing, tiredness, dark_urine]
  sometimes: [weakness, hunger, muscle_cramps, pale_skin]
  risks: { missed_meal: 6, heat_exposure: 3 }
  care: self_care
  raisedBy: [diabetes, heart_disease, belly_pain, vomiting]
  raisedFromAge: 70
  specialty: general_practice
  advice: Sit down, drink water and eat something. It should ease within an hour or two.
  emergencyIf: you faint, or have chest pain, weakness or slurred speech.

- name: Chronic fatigue syndrome or long COVID
  howCommon: rare
  ages: [14, 65]
  femaleShare: 0.72
  course: [3m, 10y]
  always: [tiredness]
  usually: [poor_concentration]
  often: [daytime_sleepiness, body_aches, poor_sleep, headache]
  sometimes: [dizzy_on_standing, sore_throat, breathless_on_effort]
  risks: { covid_contact: 3, recent_cold: 2 }
  care: doctor_soon
  specialty: general_practice
  advice: Months of exhaustion need blood tests for other causes. Pace yourself rather than pushing through.
  emergencyIf: there is chest pain or fainting.

- name: Obstructive sleep apnoea
  howCommon: uncommon
  ages: [30, 80]
  femaleShare: 0.3
  course: [2m, 20y]
  usually: [snoring, daytime_sleepiness]
  often: [sleep_pauses, morning_headache, poor_concentration, poor_sleep]
  sometimes: [night_urination, irritability, dry_mouth]
  risks: { overweight: 4, high_blood_pressure: 2 }
  care: doctor_soon
  specialty: respiratory
  advice: Ask about a sleep study. Do not drive while sleepy.
  emergencyIf: there is chest pain, or breathlessness while awake.

- name: Dangerously high blood sugar (hyperosmolar state)
  howCommon: rare
  ages: [50, 120]
  course: [1d, 2w]
  usually: [high_sugar, thirst]
  often: [frequent_urination, weakness, confusion, drowsiness, dehydration, daytime_sleepiness]
  sometimes: [vision_change, dry_mouth, nausea]
  risks: { diabetes: 6 }
  care: emergency
  specialty: endocrinology
  advice: This needs fluids and insulin in hospital. Get emergency care now.

- name: Thyroid crisis (thyroid storm)
  howCommon: rare
  ages: [14, 120]
  course: [2h, 5d]
  onlyIf: [thyroid_disease]
  usually: [fever, fast_heartbeat]
  often: [restlessness, sweating, tremor, confusion, diarrhoea]
  sometimes: [vomiting, high_fever, irregular_heartbeat]
  care: emergency
  specialty: endocrinology
  advice: Get emergency care now, and tell them of the thyroid disease.

- name: Difficulty conceiving (subfertility)
  howCommon: uncommon
  ages: [18, 55]
  course: [2m, 20y]
  always: [infertility]
  sometimes: [irregular_periods, erection_trouble]
  care: doctor_soon
  specialty: general_practice
  advice: See a doctor together after a year of trying, or after six months if the woman is over 35.
  emergencyIf: a late period comes with pain low in the belly, or with faintness.
