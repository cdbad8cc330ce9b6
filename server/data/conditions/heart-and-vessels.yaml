- name: Heart attack (myocardial infarction, acute coronary syndrome)
  howCommon: uncommon
  ages: [40, 120]
  femaleShare: 0.38
  course: [0h, 1d]
  always: [chest_pain]
  usually: [crushing_chest_pain, spreading_chest_pain, sweating, breathing_difficulty]
  often: [cold_sweat, nausea, dizziness, arm_pain, tight_chest]
  sometimes:
    [
      jaw_pain,
      vomiting,
      panic,
      fast_heartbeat,
      fainting,
      upper_belly_pain,
      indigestion,
      tiredness,
      weakness,
      pale_skin,
      exertional_chest_pain,
      back_pain,
      low_pressure_reading,
      upper_back_pain,
      hand_numbness,
      shoulder_pain,
      neck_pain,
    ]
  risks: { heart_disease: 4, diabetes: 2, smoker: 2, high_blood_pressure: 2 }
  care: emergency
  specialty: cardiology
  advice: Call an ambulance and sit still. Ask the call handler whether to chew 300 mg of aspirin. Do not drive yourself.

- name: Heart attack without chest pain (atypical myocardial infarction)
  howCommon: rare
  ages: [45, 120]
  femaleShare: 0.55
  course: [0h, 2d]
  usually: [sweating]
  often:
    [
      cold_sweat,
      breathing_difficulty,
      jaw_pain,
      arm_pain,
      upper_belly_pain,
      indigestion,
      tiredness,
      dizziness,
      weakness,
      nausea,
    ]
  sometimes:
    [
      vomiting,
      back_pain,
      neck_pain,
      shoulder_pain,
      pale_skin,
      fainting,
      heartburn,
      breathless_on_effort,
      anxiety,
      upper_back_pain,
      feeling_unwell,
      hand_numbness,
      panic,
    ]
  risks: { heart_disease: 4, diabetes: 4, smoker: 2, high_blood_pressure: 2, chest_pain: 0.05 }
  care: emergency
  specialty: cardiology
  advice: A heart attack can show as sweating, sickness or an aching jaw or arm. Call an ambulance and sit still.

- name: Angina (coronary artery disease)
  howCommon: uncommon
  ages: [45, 120]
  femaleShare: 0.4
  course: [1w, 2y]
  always: [chest_pain]
  usually: [exertional_chest_pain]
  often: [crushing_chest_pain, tight_chest, breathless_on_effort, spreading_chest_pain]
  sometimes: [tiredness, jaw_pain, arm_pain, breathing_difficulty]
  risks: { heart_disease: 4, diabetes: 2, smoker: 2, high_blood_pressure: 2 }
  care: doctor_today
  specialty: cardiology
  advice: Chest pain on effort means that the heart needs testing. Stop and rest when it comes.
  emergencyIf: pain comes at rest or lasts more than a few minutes.

- name: Tear in the main artery (aortic dissection)
  howCommon: very_rare
  ages: [45, 120]
  femaleShare: 0.33
  course: [0h, 1d]
  usually: [tearing_pain, chest_pain]
  often: [back_pain, sweating, high_pressure_reading, upper_back_pain]
  sometimes:
    [
      fainting,
      breathing_difficulty,
      one_sided_weakness,
      belly_pain_to_back,
      cold_limb,
      dizziness,
      nausea,
      cold_sweat,
      leg_numbness,
      leg_weakness,
      neck_pain,
    ]
  risks: { high_blood_pressure: 4, smoker: 2 }
  care: emergency
  specialty: cardiology
  advice: Sudden tearing pain in the chest or back needs an ambulance now. Keep still and do not take aspirin.

- name: Leaking abdominal aortic aneurysm
  howCommon: rare
  ages: [60, 120]
  femaleShare: 0.2
  course: [0h, 2d]
  usually: [back_pain, belly_pain]
  often:
    [
      pulsing_belly,
      dizziness,
      fainting,
      cold_sweat,
      flank_pain,
      low_pressure_reading,
      pale_skin,
      low_back_pain,
      belly_pain_to_back,
    ]
  sometimes: [fast_heartbeat, vomiting, groin_pain, weakness, lower_belly_pain]
  risks: { smoker: 3, high_blood_pressure: 2 }
  care: emergency
  specialty: general_surgery
  advice: Sudden belly or back pain with faintness can be bleeding from the main artery. Lie down and call an ambulance.

- name: Inflammation of or around the heart (pericarditis, myocarditis)
  howCommon: rare
  ages: [14, 60]
  femaleShare: 0.35
  course: [4h, 2w]
  always: [chest_pain]
  usually: [pleuritic_pain]
  often: [fever, breathless_lying, fast_heartbeat, tiredness]
  sometimes: [slight_fever, shoulder_tip_pain, body_aches]
  risks: { recent_cold: 4 }
  care: emergency
  specialty: cardiology
  advice: Sharp chest pain after a virus needs a heart tracing and blood tests now. Sitting forward may ease it.

- name: Heart failure
  howCommon: uncommon
  ages: [58, 120]
  course: [5d, 1y]
  usually: [breathless_on_effort, both_legs_swelling, tiredness, breathless_lying]
  often: [weight_gain, night_cough, chest_crackles]
  sometimes:
    [
      night_urination,
      wheeze,
      fast_heartbeat,
      irregular_heartbeat,
      swollen_belly,
      poor_appetite,
      low_oxygen,
      fast_breathing,
      coughing_blood,
    ]
  risks: { heart_failure: 6, heart_disease: 4, high_blood_pressure: 2 }
  care: doctor_today
  raisedBy: [breathing_difficulty, low_oxygen, fast_breathing]
  specialty: cardiology
  advice: Breathlessness with swollen ankles can mean that fluid is building up. It needs an examination, and medicines help a great deal.
  emergencyIf: you are breathless at rest or lying down, or cough pink froth.

- name: Atrial fibrillation
  howCommon: uncommon
  ages: [50, 120]
  course: [1h, 6m]
  always: [palpitations]
  usually: [irregular_heartbeat]
  often: [fast_heartbeat, tiredness, breathless_on_effort, dizziness]
  sometimes: [breathing_difficulty, chest_pain, weakness]
  risks: { high_blood_pressure: 2, heart_disease: 3, thyroid_disease: 2, heavy_drinking: 2 }
  care: doctor_today
  raisedBy: [low_pressure_reading, cold_sweat]
  raisedIfSevere: [palpitations]
  specialty: cardiology
  advice: An irregular pulse needs a heart tracing. Treatment steadies it and lowers the risk of stroke.
  emergencyIf: there is chest pain, breathlessness, fainting or any sign of a stroke.

- name: A fast heart rhythm (supraventricular tachycardia)
  howCommon: rare
  ages: [10, 70]
  course: [0h, 12h]
  always: [fast_heartbeat]
  often: [dizziness, breathing_difficulty, anxiety]
  sometimes: [tight_chest, sweating, fainting]
  care: doctor_today
  raisedBy: [dizziness, low_pressure_reading]
  raisedIfSevere: [palpitations]
  specialty: cardiology
  advice: A heart that suddenly races needs a tracing, best taken while it is happening. Sit down and avoid caffeine.
  emergencyIf: it lasts over 20 minutes, or comes with chest pain, breathlessness or faintness.

- name: A dangerous heart rhythm (heart block, arrhythmia)
  howCommon: rare
  ages: [55, 120]
  course: [0h, 2w]
  usually: [dizziness]
  often: [slow_heartbeat, irregular_heartbeat, tiredness, fainting, palpitations]
  sometimes: [breathless_on_effort, chest_pain, confusion, low_pressure_reading, fast_heartbeat, cold_sweat, weakness]
  risks: { heart_disease: 4 }
  care: emergency
  specialty: cardiology
  advice: A slow or uneven pulse with faintness needs a heart tracing now. Lie down and call an ambulance.

- name: Harmless extra heartbeats (benign palpitations)
  howCommon: uncommon
  ages: [14, 55]
  course: [0h, 2w]
  always: [palpitations]
  often: [irregular_heartbeat, anxiety]
  sometimes: [poor_sleep, fast_heartbeat]
  risks: { stress: 3, heavy_drinking: 2 }
  care: self_care
  raisedBy: [heart_disease, dizziness]
  specialty: general_practice
  advice: Brief flutters are often set off by caffeine, alcohol, stress or poor sleep. See a doctor if they keep returning.
  emergencyIf: they come with chest pain, breathlessness or fainting.

- name: High blood pressure (hypertension)
  howCommon: common
  ages: [30, 120]
  course: [0h, 10y]
  always: [high_pressure_reading]
  sometimes: [headache, dizziness, nosebleed]
  risks: { high_blood_pressure: 3, overweight: 2 }
  care: doctor_soon
  specialty: general_practice
  advice: Measure morning and evening for a week, seated and rested, and take the readings to a doctor.
  emergencyIf: it reaches 180/120 with chest pain, breathlessness, weakness or changed sight.

- name: Dangerously high blood pressure (hypertensive emergency)
  howCommon: very_rare
  ages: [35, 120]
  course: [1h, 3d]
  usually: [high_pressure_reading, headache, vision_change]
  often: [confusion, vomiting, chest_pain, breathing_difficulty]
  sometimes: [nosebleed, seizure, dizziness]
  risks: { high_blood_pressure: 8, kidney_disease: 3 }
  care: emergency
  specialty: cardiology
  advice: Very high pressure with these symptoms can harm the brain, heart and kidneys. Get emergency care and take no extra tablets.

- name: Simple faint (vasovagal syncope)
  howCommon: uncommon
  ages: [10, 60]
  course: [0h, 1d]
  always: [fainting]
  usually: [dizziness]
  often: [nausea, sweating, pale_skin]
  sometimes: [vision_change, weakness]
  risks: { missed_meal: 3, heat_exposure: 3, pregnant: 2, stress: 2 }
  care: doctor_today
  specialty: general_practice
  advice: Lie down with the legs raised. A faint is often harmless, but the heart should be checked.
  emergencyIf: it happened on effort or lying down, or with chest pain or palpitations.

- name: Blood pressure dropping on standing (orthostatic hypotension)
  howCommon: uncommon
  course: [1d, 1y]
  always: [dizzy_on_standing]
  often: [low_pressure_reading]
  sometimes: [fainting, vision_change, weakness, tiredness, unsteady]
  risks: { takes_pressure_medicine: 5, new_medicine: 3, pregnant: 2 }
  care: doctor_soon
  specialty: general_practice
  advice: Stand up in stages and drink more. Ask a doctor to check your pressure lying and standing, and to review your medicines.
  emergencyIf: you faint, have chest pain or pass black poo.

- name: Blood clot in the leg (deep vein thrombosis)
  howCommon: uncommon
  ages: [18, 120]
  course: [6h, 2w]
  usually: [one_leg_swelling, calf_pain, leg_swelling]
  often: [red_leg]
  sometimes: [varicose_veins, slight_fever, limping, hot_red_skin]
  risks:
    {
      recent_surgery: 8,
      immobility: 8,
      blood_clots: 6,
      cancer: 3,
      takes_oestrogen: 3,
      pregnant: 3,
      recent_birth: 6,
      injury: 0.5,
    }
  care: emergency
  specialty: general_practice
  advice: A clot in the leg can travel to the lungs, so it needs a scan and treatment now. Do not rub the leg.

- name: Blocked artery in a limb (acute limb ischaemia)
  howCommon: very_rare
  ages: [50, 120]
  course: [0h, 2d]
  always: [cold_limb]
  usually: [leg_pain]
  often: [leg_numbness, foot_numbness, leg_weakness, pale_skin, mottled_skin]
  sometimes: [arm_pain, heel_pain, black_skin, calf_pain, cold_fingers, hand_numbness]
  risks: { heart_disease: 4, smoker: 3, diabetes: 2 }
  care: emergency
  specialty: general_surgery
  advice: A cold, pale, painful limb has hours to be saved. Call an ambulance, and do not warm or raise it.

- name: Narrowed leg arteries (peripheral artery disease)
  howCommon: uncommon
  ages: [52, 120]
  femaleShare: 0.4
  course: [4w, 10y]
  always: [leg_pain]
  usually: [walking_leg_pain]
  often: [calf_pain]
  sometimes: [foot_numbness, slow_healing, cold_fingers, erection_trouble, muscle_cramps, hair_loss]
  risks: { smoker: 4, diabetes: 3, heart_disease: 2 }
  care: doctor_soon
  specialty: cardiology
  advice: Have the circulation in your legs measured. Daily walking, not smoking, and medicines protect both legs and heart.
  emergencyIf: a foot turns cold, pale or numb, or hurts at rest.

- name: Varicose veins (venous insufficiency)
  howCommon: common
  ages: [30, 120]
  femaleShare: 0.65
  course: [4w, 20y]
  usually: [varicose_veins, leg_pain]
  often: [both_legs_swelling]
  sometimes: [itching, muscle_cramps, slow_healing, dry_skin]
  risks: { pregnant: 2, overweight: 2 }
  care: doctor_soon
  specialty: general_practice
  advice: Walk often, raise your legs when resting, and ask a doctor about compression stockings or treatment.
  emergencyIf: one leg suddenly swells and hurts, or a vein bleeds heavily.

- name: Raynaud's phenomenon
  howCommon: uncommon
  ages: [14, 60]
  femaleShare: 0.8
  course: [0h, 20y]
  always: [cold_fingers]
  often: [hand_numbness]
  sometimes: [hand_joint_pain, foot_numbness]
  care: self_care
  specialty: rheumatology
  advice: Keep your hands and whole body warm, and do not smoke. See a doctor if it affects one side only or the skin breaks.
  emergencyIf: a finger or toe stays white, blue or black after warming.

- name: Chest wall pain (costochondritis, muscle strain)
  howCommon: common
  ages: [12, 60]
  course: [6h, 6w]
  always: [chest_pain]
  usually: [chest_wall_pain]
  often: [pleuritic_pain]
  sometimes: [injury]
  risks: { overuse: 4, recent_cold: 2 }
  care: self_care
  specialty: general_practice
  advice: Once the heart and lungs have been cleared, rest and ibuprofen or paracetamol settle it over a few weeks.
  emergencyIf: the pain is heavy, spreads, or comes with sweating or breathlessness.

- name: Fluid on the lungs (acute heart failure, pulmonary oedema)
  howCommon: rare
  ages: [55, 120]
  course: [0h, 4d]
  always: [breathing_difficulty]
  usually: [breathless_lying]
  often: [both_legs_swelling, cough, cold_sweat, chest_crackles, fast_breathing]
  sometimes: [coughing_blood, wheeze, fast_heartbeat, weight_gain, blue_lips, low_oxygen, anxiety]
  risks: { heart_failure: 8, heart_disease: 4, kidney_disease: 3 }
  care: emergency
  specialty: cardiology
  advice: Call an ambulance. Sit upright with the legs down, and do not lie flat.

- name: Inflamed surface vein (superficial thrombophlebitis)
  howCommon: rare
  ages: [25, 120]
  course: [1d, 3w]
  always: [varicose_veins]
  usually: [leg_pain, red_skin]
  sometimes: [red_leg, skin_lump, calf_pain]
  care: doctor_today
  raisedBy: [one_leg_swelling]
  specialty: general_practice
  advice: A tender, hard vein should be examined today, to make sure that there is no deeper clot.
  emergencyIf: the whole leg swells, or there is chest pain or breathlessness.

- name: Puffy ankles from heat or long sitting (dependent oedema)
  howCommon: uncommon
  ages: [18, 75]
  course: [2h, 5d]
  always: [both_legs_swelling]
  risks: { heat_exposure: 4, immobility: 3, overweight: 2 }
  care: self_care
  raisedBy: [heart_disease, kidney_disease, liver_disease]
  specialty: general_practice
  advice: Walk about, and raise the feet when you sit. See a doctor if it has not gone in a few days.
  emergencyIf: only one leg is swollen or painful, or there is chest pain or breathlessness.
