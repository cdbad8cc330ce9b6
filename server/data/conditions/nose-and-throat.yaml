- name: Common cold (viral upper respiratory infection)
  howCommon: very_common
  course: [6h, 12d]
  usually: [cough, nose_trouble, runny_nose]
  often:
    [
      blocked_nose,
      sore_throat,
      sneezing,
      slight_fever,
      headache,
      tiredness,
      feeling_unwell,
      dry_cough,
      fever,
      postnasal_drip,
    ]
  sometimes:
    [
      body_aches,
      hoarse_voice,
      wet_cough,
      watery_eyes,
      neck_glands,
      blocked_ear,
      thick_nasal_discharge,
      poor_appetite,
      fussy,
      chills,
      smell_loss,
    ]
  risks: { sick_contact: 2 }
  care: self_care
  raisedBy: [high_fever]
  specialty: general_practice
  advice: A cold clears by itself in a week or two. Rest, drink plenty, and ease it with paracetamol and salt-water nose drops. Antibiotics do not help.
  emergencyIf: breathing becomes hard, or there is a stiff neck, confusion or unusual drowsiness.

- name: Flu (influenza)
  howCommon: common
  course: [6h, 8d]
  usually: [body_aches, cough, tiredness, headache, chills, fever]
  often:
    [high_fever, dry_cough, sore_throat, runny_nose, blocked_nose, feeling_unwell, weakness, poor_appetite, sweating]
  sometimes: [vomiting, diarrhoea, rigors, joint_pain, pain_behind_eye, wet_cough, fast_heartbeat]
  risks: { sick_contact: 2, unvaccinated: 2 }
  care: self_care
  raisedBy: [high_fever, pregnant, asthma, copd, diabetes, heart_disease, kidney_disease]
  raisedFromAge: 65
  specialty: general_practice
  advice: Rest at home, drink plenty and take paracetamol for fever and aches. Antiviral medicine helps people at higher risk if it starts within two days.
  emergencyIf: breathing becomes hard, the chest hurts, or there is confusion or very little urine.

- name: COVID-19
  howCommon: common
  course: [12h, 14d]
  usually: [cough, tiredness, fever]
  often: [smell_loss, dry_cough, sore_throat, headache, body_aches, blocked_nose, runny_nose, chills, slight_fever]
  sometimes:
    [
      diarrhoea,
      nausea,
      breathless_on_effort,
      breathing_difficulty,
      poor_appetite,
      feeling_unwell,
      hoarse_voice,
      low_oxygen,
    ]
  risks: { covid_contact: 12, sick_contact: 1.5 }
  care: self_care
  raisedBy: [pregnant, copd, diabetes, heart_disease, weak_immune_system]
  raisedFromAge: 65
  specialty: general_practice
  advice: Take a test if you can, rest, drink plenty and keep away from people at risk. People at higher risk may be offered antiviral medicine.
  emergencyIf: breathing becomes hard, the lips turn blue, or there is chest pain or confusion.

- name: Viral sore throat (pharyngitis)
  howCommon: very_common
  course: [6h, 8d]
  always: [sore_throat]
  often: [painful_swallowing, cough, slight_fever, runny_nose, headache]
  sometimes:
    [
      fever,
      neck_glands,
      hoarse_voice,
      tiredness,
      swollen_tonsils,
      feeling_unwell,
      body_aches,
      dry_cough,
      blocked_nose,
      swallowing_trouble,
      red_eye,
      poor_appetite,
    ]
  risks: { sick_contact: 2 }
  care: self_care
  raisedBy: [high_fever, swallowing_trouble, drooling]
  specialty: general_practice
  advice: Most sore throats settle within a week. Cool drinks, lozenges for adults, and paracetamol or ibuprofen ease the pain.
  emergencyIf: you struggle to breathe, drool or cannot swallow.

- name: Strep throat (bacterial tonsillitis or pharyngitis)
  howCommon: common
  ages: [3, 45]
  course: [12h, 8d]
  always: [sore_throat]
  usually: [fever, neck_glands]
  often: [tonsil_pus, painful_swallowing, headache, high_fever, swallowing_trouble]
  sometimes: [belly_pain, vomiting, bad_breath, chills, poor_appetite, feeling_unwell, tiredness, body_aches]
  risks: { sick_contact: 2, cough: 0.5, nose_trouble: 0.5 }
  care: doctor_today
  specialty: general_practice
  advice: A sore throat with fever and no cough may need a test and antibiotics. Until then, drink plenty and take paracetamol or ibuprofen.
  emergencyIf: you struggle to breathe, drool or cannot swallow.

- name: Glandular fever (infectious mononucleosis)
  howCommon: uncommon
  ages: [12, 30]
  course: [5d, 6w]
  usually: [sore_throat, tiredness, fever, neck_glands]
  often: [tonsil_pus, feeling_unwell, headache, body_aches, poor_appetite, painful_swallowing]
  sometimes:
    [
      upper_belly_pain,
      belly_lump,
      widespread_rash,
      jaundice,
      night_sweats,
      slight_fever,
      swollen_eyelid,
      nausea,
      swallowing_trouble,
    ]
  care: doctor_soon
  specialty: general_practice
  advice: A blood test can confirm it. Rest, drink plenty, and avoid alcohol and contact sports for a month, as the spleen may be swollen.
  emergencyIf: there is sudden belly pain, or trouble breathing or swallowing.

- name: Abscess beside a tonsil (quinsy, peritonsillar abscess)
  howCommon: rare
  ages: [10, 55]
  course: [2d, 10d]
  always: [sore_throat]
  usually: [one_sided_throat, fever]
  often:
    [
      drooling,
      ear_pain,
      neck_glands,
      bad_breath,
      swollen_tonsils,
      muffled_voice,
      lockjaw,
      swallowing_trouble,
      painful_swallowing,
    ]
  sometimes: [neck_lump, tonsil_pus, high_fever, cannot_swallow]
  care: emergency
  specialty: ear_nose_throat
  advice: An abscess in the throat can block the airway and needs draining in hospital. Sit upright and go now.

- name: Epiglottitis
  howCommon: very_rare
  course: [2h, 3d]
  usually: [sore_throat, fever, drooling]
  often:
    [muffled_voice, high_fever, painful_swallowing, restlessness, stridor, breathing_difficulty, swallowing_trouble]
  sometimes: [hoarse_voice, blue_lips, irritability, cannot_swallow]
  risks: { unvaccinated: 4 }
  care: emergency
  specialty: ear_nose_throat
  advice: The airway can close quickly. Call an ambulance, stay sitting up, and do not put anything in the mouth to look.

- name: Laryngitis
  howCommon: common
  ages: [5, 120]
  course: [12h, 3w]
  always: [hoarse_voice]
  often: [sore_throat, dry_cough, postnasal_drip]
  sometimes: [slight_fever, runny_nose, painful_swallowing, tiredness]
  risks: { recent_cold: 3 }
  care: self_care
  specialty: general_practice
  advice: Rest the voice without whispering, drink plenty and avoid smoke. It usually clears in two weeks.
  emergencyIf: breathing becomes noisy or hard, or you cannot swallow.

- name: Viral sinusitis
  howCommon: common
  ages: [6, 120]
  course: [1d, 8d]
  always: [face_pain]
  usually: [blocked_nose, headache]
  often: [runny_nose, thick_nasal_discharge, postnasal_drip, smell_loss]
  sometimes: [slight_fever, cough, toothache, blocked_ear, tiredness, sore_throat]
  risks: { recent_cold: 3 }
  care: self_care
  raisedBy: [high_fever, worse_again]
  specialty: general_practice
  advice: Sinus pain after a cold usually clears without antibiotics. Salt-water rinses and paracetamol or ibuprofen help. See a doctor if it passes ten days.
  emergencyIf: an eye swells, sight changes, or there is a severe headache or stiff neck.

- name: Acute bacterial sinusitis
  howCommon: common
  ages: [3, 120]
  course: [9d, 5w]
  always: [nose_trouble]
  usually: [face_pain, thick_nasal_discharge, blocked_nose]
  often: [headache, fever, toothache, cough, postnasal_drip, smell_loss]
  sometimes: [bad_breath, tiredness, blocked_ear, night_cough, slight_fever, sore_throat]
  risks: { recent_cold: 3, worse_again: 4 }
  care: doctor_soon
  specialty: general_practice
  advice: Sinusitis that lasts over ten days, or returns worse, may need a steroid spray or antibiotics. Salt-water rinses help meanwhile.
  emergencyIf: an eye swells, sight changes, or there is a severe headache or stiff neck.

- name: Chronic sinusitis or nasal polyps
  howCommon: uncommon
  ages: [16, 120]
  course: [8w, 10y]
  always: [blocked_nose]
  usually: [smell_loss, postnasal_drip]
  often: [face_pain, thick_nasal_discharge, headache]
  sometimes: [snoring, cough, bad_breath]
  risks: { asthma: 2, allergies: 2 }
  care: doctor_soon
  specialty: ear_nose_throat
  advice: A nose blocked for months should be examined. Daily salt-water rinses and a steroid spray often help.
  emergencyIf: an eye swells, sight changes, or there is a severe headache.

- name: Hay fever (allergic rhinitis)
  howCommon: very_common
  ages: [3, 65]
  course: [1d, 20y]
  always: [nose_trouble]
  usually: [sneezing, runny_nose, itchy_eyes, itchy_nose, blocked_nose]
  often: [watery_eyes, postnasal_drip]
  sometimes: [red_eye, dry_cough, tiredness, swollen_eyelid, smell_loss, poor_sleep]
  risks: { pollen: 8, allergies: 4 }
  care: self_care
  specialty: general_practice
  advice: A non-drowsy antihistamine or a steroid nose spray from a pharmacy usually controls it. Avoid the trigger where you can.
  emergencyIf: the lips or tongue swell, or breathing becomes hard.

- name: Simple nosebleed (epistaxis)
  howCommon: common
  course: [0h, 3d]
  always: [nosebleed]
  sometimes: [blocked_nose, injury]
  risks: { takes_blood_thinner: 3, recent_cold: 2 }
  care: self_care
  raisedBy: [takes_blood_thinner, dizziness, high_blood_pressure]
  specialty: ear_nose_throat
  advice: Lean forward and pinch the soft part of the nose for 15 minutes. Avoid blowing it and hot drinks for a day.
  emergencyIf: the bleeding lasts over 20 minutes, is very heavy, or you feel faint.

- name: A growth in the throat or voice box (laryngeal cancer)
  howCommon: very_rare
  ages: [45, 120]
  femaleShare: 0.25
  course: [3w, 1y]
  usually: [hoarse_voice]
  often: [neck_lump, swallowing_trouble, sore_throat, weight_loss]
  sometimes: [ear_pain, coughing_blood, mouth_ulcers]
  risks: { smoker: 5, heavy_drinking: 2 }
  care: doctor_soon
  specialty: ear_nose_throat
  advice: Hoarseness or a neck lump that lasts three weeks needs a specialist's look. Most causes are harmless, but do not put it off.
  emergencyIf: breathing becomes noisy or hard.

- name: Deep infection of the neck or mouth (Ludwig's angina, retropharyngeal abscess)
  howCommon: very_rare
  course: [12h, 7d]
  usually: [fever, swallowing_trouble]
  often: [neck_lump, cheek_swelling, toothache, drooling, neck_pain, lockjaw, sore_throat, muffled_voice]
  sometimes: [stiff_neck, throat_swelling, stridor, cannot_swallow, breathing_difficulty]
  risks: { diabetes: 2, weak_immune_system: 3 }
  care: emergency
  specialty: ear_nose_throat
  advice: Swelling here can block the airway. Sit upright and go to an emergency department now.

- name: An object in the nose or ear
  howCommon: uncommon
  course: [0h, 2w]
  always: [object_in_nose_or_ear]
  sometimes: [ear_pain, blocked_nose, thick_nasal_discharge, nosebleed, ear_discharge]
  care: doctor_today
  specialty: ear_nose_throat
  advice: Do not poke at it, which pushes it deeper. Have it taken out today.
  emergencyIf: it may be a battery or a magnet, or there is choking or trouble breathing.

- name: Glands swollen by a minor infection (reactive lymph nodes)
  howCommon: uncommon
  ages: [1, 45]
  course: [1d, 2w]
  always: [swollen_glands]
  usually: [neck_glands]
  sometimes: [sore_throat, slight_fever, nose_trouble, tiredness]
  risks: { recent_cold: 4 }
  care: self_care
  raisedBy: [high_fever, hot_red_skin]
  specialty: general_practice
  advice: Tender glands go down within two weeks of an infection. See a doctor if one is hard, grows or stays longer.
  emergencyIf: it is hard to swallow or breathe.
