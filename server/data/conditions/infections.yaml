- name: A passing viral infection
  howCommon: common
  course: [2h, 4d]
  usually: [fever]
  often: [tiredness, feeling_unwell, headache, body_aches, poor_appetite, slight_fever]
  sometimes:
    [chills, fussy, swollen_glands, neck_glands, nausea, high_fever, weakness, widespread_rash, sweating, pale_skin]
  risks: { sick_contact: 2 }
  care: self_care
  raisedBy: [high_fever, tropical_travel, recent_surgery]
  raisedFromAge: 75
  specialty: general_practice
  advice: Most short fevers are viral and pass in three days. Rest, drink plenty and take paracetamol if uncomfortable.
  emergencyIf: there is a stiff neck, a rash that does not fade, confusion or trouble breathing.

- name: Sepsis
  howCommon: rare
  course: [2h, 5d]
  usually: [fever]
  often:
    [
      confusion,
      rigors,
      high_fever,
      drowsiness,
      low_pressure_reading,
      mottled_skin,
      little_urine,
      weakness,
      feeling_unwell,
      fast_breathing,
      fast_heartbeat,
      chills,
    ]
  sometimes:
    [
      low_temperature,
      cold_sweat,
      vomiting,
      breathing_difficulty,
      non_blanching_rash,
      dizziness,
      infected_wound,
      painful_urination,
      cough,
      cold_fingers,
      tiredness,
      daytime_sleepiness,
      body_aches,
      pale_skin,
      cloudy_urine,
      hot_red_skin,
      flank_pain,
      diarrhoea,
    ]
  risks: { weak_immune_system: 6, recent_surgery: 4, diabetes: 2, cancer: 3, recent_birth: 3 }
  care: emergency
  specialty: general_practice
  advice: An infection that overwhelms the body needs antibiotics within the hour. Call an ambulance and say that it may be sepsis.

- name: Serious infection with a weak immune system (neutropenic sepsis)
  howCommon: common
  course: [0h, 5d]
  onlyIf: [weak_immune_system]
  usually: [fever]
  often: [chills, feeling_unwell, tiredness]
  sometimes:
    [
      rigors,
      high_fever,
      sore_throat,
      mouth_ulcers,
      cough,
      diarrhoea,
      fast_heartbeat,
      slight_fever,
      sweating,
      body_aches,
      weakness,
      painful_urination,
    ]
  care: emergency
  specialty: general_practice
  advice: With a weak immune system, a fever needs antibiotics within the hour. Go to hospital now, and tell them about any chemotherapy.

- name: Malaria
  howCommon: very_rare
  course: [12h, 2w]
  usually: [chills, headache, fever]
  often: [rigors, recurring_fever, high_fever, body_aches, vomiting, tiredness, sweating]
  sometimes:
    [
      diarrhoea,
      jaundice,
      confusion,
      belly_pain,
      dark_urine,
      feeling_unwell,
      weakness,
      insect_bite,
      pale_skin,
      belly_lump,
    ]
  risks: { tropical_travel: 100 }
  care: emergency
  specialty: general_practice
  advice: Fever after time in a malaria area needs a blood test now, even if you took tablets. Say where you have been.

- name: Dengue or chikungunya
  howCommon: very_rare
  course: [1d, 8d]
  always: [fever]
  usually: [headache, body_aches, joint_pain]
  often: [pain_behind_eye, high_fever, widespread_rash, nausea, tiredness]
  sometimes: [sore_gums, easy_bruising, vomiting, nosebleed, bone_pain, insect_bite, belly_pain]
  risks: { tropical_travel: 60 }
  care: doctor_today
  raisedBy: [sore_gums, easy_bruising, nosebleed, persistent_vomiting, belly_pain]
  specialty: general_practice
  advice: Fever after tropical travel needs blood tests, for malaria too. Drink plenty and take paracetamol, never ibuprofen or aspirin.
  emergencyIf: there is belly pain, repeated vomiting, bleeding or drowsiness.

- name: Typhoid fever
  howCommon: very_rare
  course: [4d, 4w]
  always: [fever]
  usually: [headache, belly_pain]
  often: [constipation, diarrhoea, high_fever, poor_appetite, tiredness, feeling_unwell]
  sometimes: [dry_cough, rash, weakness]
  risks: { tropical_travel: 40, suspect_food: 3 }
  care: doctor_today
  raisedIfSevere: [belly_pain]
  specialty: general_practice
  advice: A lasting fever after travel needs blood tests and antibiotics. Do not prepare food for others.
  emergencyIf: there is severe belly pain, black poo or confusion.

- name: Lyme disease
  howCommon: rare
  course: [2d, 6w]
  usually: [bullseye_rash, tick_bite]
  often: [tiredness, headache, fever, body_aches, joint_pain]
  sometimes: [ring_rash, swollen_glands, slight_fever, chills, joint_swelling, red_skin]
  care: doctor_today
  specialty: general_practice
  advice: A spreading rash or flu-like illness after a tick bite needs antibiotics. Photograph the rash.
  emergencyIf: the face droops, or there is fainting, chest pain or a stiff neck.

- name: Tick-borne spotted fever (Rocky Mountain spotted fever)
  howCommon: very_rare
  course: [1d, 10d]
  always: [fever]
  usually: [headache, rash, tick_bite]
  often: [wrist_ankle_rash, body_aches, high_fever, vomiting, hand_foot_rash, non_blanching_rash, widespread_rash]
  sometimes: [belly_pain, confusion, joint_pain, chills, light_sensitivity]
  care: emergency
  specialty: general_practice
  advice: Fever, headache and a rash after possible tick bites need antibiotics at once, before any test result.

- name: Tetanus
  howCommon: very_rare
  course: [12h, 10d]
  always: [lockjaw]
  usually: [muscle_spasms]
  often: [dirty_wound, stiff_neck, swallowing_trouble, muscle_cramps]
  sometimes: [fever, sweating, fast_heartbeat, restlessness, back_pain, rigid_belly, jaw_pain, body_aches, irritability]
  risks: { unvaccinated: 6 }
  care: emergency
  specialty: general_practice
  advice: A stiff jaw and spasms after a wound need hospital care now. Keep the person somewhere quiet and dim.

- name: Shingles (herpes zoster)
  howCommon: common
  ages: [40, 120]
  course: [1d, 2w]
  always: [rash]
  usually: [band_rash, skin_pain]
  often: [itching]
  sometimes:
    [
      numbness,
      headache,
      slight_fever,
      fever,
      tiredness,
      feeling_unwell,
      back_pain,
      flank_pain,
      red_skin,
      itchy_rash,
      chest_wall_pain,
    ]
  risks: { weak_immune_system: 3 }
  care: doctor_today
  raisedBy: [red_eye, eye_pain, vision_change]
  specialty: general_practice
  advice: Antiviral tablets work best within three days of the rash. Cover it, and keep away from pregnant women and newborns.
  emergencyIf: the rash is near an eye, or there is confusion or weakness.

- name: Mumps or an infected salivary gland
  howCommon: rare
  ages: [2, 30]
  course: [1d, 10d]
  always: [cheek_swelling]
  usually: [fever]
  often: [headache, chewing_pain, body_aches, ear_pain, tiredness, face_swelling]
  sometimes: [testicle_pain, dry_mouth, poor_appetite, neck_glands]
  risks: { unvaccinated: 6 }
  care: doctor_today
  specialty: general_practice
  advice: Phone before you visit, as mumps spreads easily. Take fluids, soft food and paracetamol.
  emergencyIf: there is a stiff neck, drowsiness, or severe pain in the belly or a testicle.

- name: Infected heart valve (endocarditis)
  howCommon: very_rare
  ages: [25, 120]
  course: [1w, 3m]
  always: [fever]
  often: [night_sweats, tiredness, chills, weight_loss, breathless_on_effort, recurring_fever]
  sometimes: [joint_pain, non_blanching_rash, palpitations]
  risks: { heart_disease: 6 }
  care: emergency
  specialty: cardiology
  advice: A long fever with a heart condition needs blood cultures and a heart scan in hospital.
