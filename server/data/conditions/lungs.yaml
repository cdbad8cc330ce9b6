- name: Acute bronchitis (chest cold)
  howCommon: very_common
  ages: [3, 120]
  course: [3d, 3w]
  always: [cough]
  usually: [wet_cough]
  often: [coloured_phlegm, tiredness, sore_throat, slight_fever]
  sometimes:
    [
      wheeze,
      dry_cough,
      body_aches,
      headache,
      blocked_nose,
      feeling_unwell,
      fever,
      night_cough,
      coughing_fits,
      chest_wall_pain,
      tight_chest,
      breathless_on_effort,
      runny_nose,
    ]
  risks: { recent_cold: 3, smoker: 1.5 }
  care: self_care
  raisedBy: [copd, heart_failure, high_fever]
  raisedFromAge: 80
  specialty: general_practice
  advice: A chesty cough usually clears within three weeks without antibiotics. Rest and drink plenty; honey in a warm drink helps anyone over one.
  emergencyIf: breathing becomes hard, the chest hurts, or you cough up blood.

- name: Cough lingering after a virus
  howCommon: common
  course: [10d, 4w]
  always: [cough]
  usually: [dry_cough]
  often: [postnasal_drip, night_cough]
  risks: { recent_cold: 5 }
  care: self_care
  specialty: general_practice
  advice: A dry cough can outlast a cold by weeks. Warm drinks and avoiding smoke help it settle.
  emergencyIf: breathing becomes hard, or you cough up blood.

- name: Pneumonia
  howCommon: uncommon
  course: [1d, 2w]
  usually: [fever, wet_cough, cough]
  often:
    [
      coloured_phlegm,
      breathing_difficulty,
      high_fever,
      pleuritic_pain,
      fast_breathing,
      chills,
      tiredness,
      chest_crackles,
      breathless_on_effort,
      poor_appetite,
      fast_heartbeat,
      feeling_unwell,
    ]
  sometimes:
    [
      rigors,
      low_oxygen,
      confusion,
      body_aches,
      sweating,
      coughing_blood,
      weakness,
      chest_indrawing,
      headache,
      vomiting,
      wheeze,
      poor_feeding,
      blue_lips,
    ]
  risks: { smoker: 2, copd: 2, weak_immune_system: 3, recent_cold: 1.5, worse_again: 3 }
  care: doctor_today
  raisedBy: [low_oxygen, low_pressure_reading, weak_immune_system]
  raisedFromAge: 65
  specialty: general_practice
  advice: A cough with fever like this needs the chest listened to, and often antibiotics. Rest and drink plenty meanwhile.
  emergencyIf: breathing becomes fast or hard, the lips turn blue, or there is confusion.

- name: Walking pneumonia (mycoplasma, atypical pneumonia)
  howCommon: uncommon
  ages: [5, 40]
  course: [5d, 3w]
  always: [cough]
  usually: [fever, tiredness]
  often: [dry_cough, headache, feeling_unwell]
  sometimes: [sore_throat, breathless_on_effort, chills, wheeze, chest_crackles, ear_pain, body_aches]
  risks: { sick_contact: 2 }
  care: doctor_today
  raisedBy: [low_oxygen, fast_breathing]
  specialty: general_practice
  advice: A cough with a fever that has not settled in five days needs a doctor to listen to the chest today. It may need antibiotics.
  emergencyIf: breathing becomes fast or hard, the lips turn blue, or there is confusion.

- name: Asthma
  howCommon: common
  ages: [2, 60]
  course: [1w, 20y]
  usually: [wheeze, cough]
  often: [night_cough, dry_cough, breathless_on_effort, tight_chest, breathing_difficulty]
  sometimes: [poor_sleep]
  risks: { asthma: 6, allergies: 3, pollen: 3 }
  care: doctor_soon
  specialty: respiratory
  advice: A recurring wheeze or night cough needs breathing tests. The right inhaler usually controls it well.
  emergencyIf: a reliever inhaler does not help, or it is hard to talk or walk.

- name: Asthma attack (acute exacerbation)
  howCommon: uncommon
  ages: [2, 70]
  course: [0h, 5d]
  usually: [breathing_difficulty, cough, tight_chest, wheeze]
  often: [cannot_speak_sentences, fast_breathing, night_cough, dry_cough]
  sometimes:
    [
      chest_indrawing,
      fast_heartbeat,
      blue_lips,
      low_oxygen,
      anxiety,
      runny_nose,
      breathless_on_effort,
      sudden_breathlessness,
      poor_sleep,
    ]
  risks: { asthma: 12, allergies: 2, recent_cold: 2, pollen: 2 }
  care: doctor_today
  raisedBy: [fast_breathing, low_oxygen, breathing_difficulty]
  specialty: respiratory
  advice: Sit upright and take one puff of a reliever inhaler every minute, up to ten. Get medical help even if it eases.
  emergencyIf: ten puffs do not help, or it is hard to talk or walk.

- name: Chronic obstructive pulmonary disease (COPD)
  howCommon: uncommon
  ages: [45, 120]
  course: [2m, 20y]
  usually: [breathless_on_effort, wet_cough]
  often: [wheeze, tiredness, breathing_difficulty]
  sometimes: [weight_loss, frequent_infections, tight_chest]
  risks: { smoker: 8, copd: 8 }
  care: doctor_soon
  specialty: respiratory
  advice: A long-standing cough with breathlessness needs a breathing test. Inhalers help, and stopping smoking helps most.
  emergencyIf: you are breathless at rest, drowsy or blue around the lips.

- name: COPD flare-up (exacerbation)
  howCommon: rare
  ages: [48, 120]
  course: [1d, 2w]
  always: [cough]
  usually: [breathing_difficulty, coloured_phlegm, wheeze]
  often: [breathless_on_effort, tiredness, tight_chest]
  sometimes: [fever, low_oxygen, fast_breathing, blue_lips, confusion, runny_nose, cannot_speak_sentences]
  risks: { copd: 30, smoker: 6, recent_cold: 2 }
  care: doctor_today
  raisedBy: [low_oxygen, fast_breathing, breathing_difficulty]
  specialty: respiratory
  advice: Use the reliever inhaler and follow your rescue plan. A flare-up often needs steroids or antibiotics.
  emergencyIf: you are breathless at rest, drowsy or blue around the lips.

- name: Blood clot in the lung (pulmonary embolism)
  howCommon: rare
  ages: [18, 120]
  course: [0h, 7d]
  usually: [breathing_difficulty]
  often:
    [
      sudden_breathlessness,
      fast_breathing,
      one_leg_swelling,
      calf_pain,
      low_oxygen,
      pleuritic_pain,
      fast_heartbeat,
      breathless_on_effort,
    ]
  sometimes:
    [coughing_blood, fainting, dizziness, anxiety, sweating, slight_fever, low_pressure_reading, upper_back_pain]
  risks:
    { recent_surgery: 8, immobility: 8, blood_clots: 6, cancer: 3, takes_oestrogen: 3, pregnant: 3, recent_birth: 6 }
  care: emergency
  specialty: respiratory
  advice: A clot in the lung needs treatment at once. Call an ambulance, sit upright and do not walk about.

- name: Collapsed lung (pneumothorax)
  howCommon: rare
  ages: [15, 45]
  femaleShare: 0.2
  course: [0h, 2d]
  usually: [pleuritic_pain, sudden_breathlessness, chest_pain]
  often: [fast_heartbeat, fast_breathing]
  sometimes: [dry_cough, low_oxygen, shoulder_tip_pain, injury, chest_crackles]
  risks: { smoker: 3, copd: 6, asthma: 2 }
  care: emergency
  specialty: respiratory
  advice: Sudden one-sided chest pain with breathlessness needs an X-ray now. Sit upright and call an ambulance.

- name: Tuberculosis
  howCommon: rare
  course: [3w, 1y]
  always: [cough]
  usually: [night_sweats, weight_loss, fever]
  often: [coughing_blood, tiredness, poor_appetite, wet_cough, slight_fever]
  sometimes: [swollen_glands, pleuritic_pain, breathless_on_effort]
  risks: { tb_contact: 15, weak_immune_system: 4, tropical_travel: 3 }
  care: doctor_today
  specialty: respiratory
  advice: A long cough with sweats or weight loss needs an X-ray and a sputum test. It is curable. Cover coughs and air your rooms.
  emergencyIf: you cough up more than streaks of blood, or breathing becomes hard.

- name: Lung cancer
  howCommon: rare
  ages: [50, 120]
  course: [3w, 1y]
  usually: [cough, weight_loss]
  often: [coughing_blood, breathless_on_effort, tiredness, poor_appetite]
  sometimes: [chest_pain, hoarse_voice, bone_pain, wheeze, frequent_infections, breathing_difficulty]
  risks: { smoker: 8 }
  care: doctor_soon
  specialty: respiratory
  advice: A cough that lasts over three weeks, above all with blood or weight loss, needs a chest X-ray soon.
  emergencyIf: you cough up more than streaks of blood, or breathing becomes hard.

- name: Whooping cough (pertussis)
  howCommon: rare
  course: [1w, 3m]
  always: [coughing_fits]
  usually: [whoop]
  often: [night_cough, runny_nose, dry_cough]
  sometimes: [slight_fever, vomiting, blue_lips, tiredness, red_cheeks, stopped_breathing]
  risks: { unvaccinated: 5, sick_contact: 2, recent_cold: 2 }
  care: doctor_today
  specialty: general_practice
  advice: Early antibiotics stop it spreading. Phone before you visit, and keep away from babies and pregnant women.
  emergencyIf: the lips turn blue, breathing pauses, or a baby under six months has it.

- name: Choking or an inhaled object
  howCommon: very_rare
  course: [0h, 2d]
  always: [choking]
  usually: [cough]
  often: [stridor, sudden_breathlessness, wheeze]
  sometimes: [blue_lips, drooling]
  care: emergency
  specialty: general_practice
  advice: If they cannot cough or speak, give five back blows, then five abdominal thrusts (chest thrusts for a baby). Call an ambulance.
