- name: Tension headache
  howCommon: very_common
  ages: [8, 120]
  course: [1h, 4w]
  always: [headache]
  usually: [band_headache]
  often: [neck_pain]
  sometimes: [tiredness, poor_sleep, poor_concentration, temple_pain, shoulder_pain, stiff_neck]
  risks: { stress: 3, screen_use: 3, missed_meal: 2 }
  care: self_care
  specialty: general_practice
  advice: Drink water, take a break, and use paracetamol or ibuprofen on no more than two days a week.
  emergencyIf: it is sudden and severe, or comes with fever and a stiff neck, weakness or confusion.

- name: Migraine
  howCommon: common
  ages: [8, 60]
  femaleShare: 0.73
  course: [1h, 20y]
  always: [headache]
  usually: [throbbing_headache, one_sided_headache, nausea, light_sensitivity]
  often: [sound_sensitivity, aura, vomiting]
  sometimes: [dizziness, vision_change, pain_behind_eye, tiredness, floaters, numbness, face_numbness]
  risks: { migraine: 2, stress: 1.5 }
  care: doctor_soon
  specialty: neurology
  advice: Rest in a dark, quiet room and take a painkiller early. A doctor can confirm it and offer medicine that stops or prevents attacks.
  emergencyIf: it is sudden and the worst ever, or comes with weakness, slurred speech, or fever and a stiff neck.

- name: An attack of known migraine
  howCommon: very_common
  ages: [12, 60]
  femaleShare: 0.75
  course: [1h, 3d]
  onlyIf: [migraine]
  always: [headache]
  usually: [throbbing_headache, one_sided_headache, nausea, light_sensitivity]
  often: [sound_sensitivity, aura, vomiting]
  sometimes: [dizziness, pain_behind_eye, tiredness]
  risks: { migraine: 3 }
  care: self_care
  raisedBy: [pregnant, recent_birth, fever]
  specialty: general_practice
  advice: If it feels like your usual migraine, take your usual painkiller early, drink water and rest in a dark room. See a doctor if it is different or comes more often.
  emergencyIf: it is sudden or your worst ever, or comes with weakness, confusion, fever or a stiff neck.

- name: Cluster headache
  howCommon: rare
  ages: [20, 60]
  femaleShare: 0.25
  course: [0h, 3m]
  always: [headache]
  usually: [pain_behind_eye, one_sided_headache, watery_eyes]
  often: [red_eye, runny_nose, blocked_nose, restlessness, droopy_eyelid, eye_pain]
  sometimes: [sweating, swollen_eyelid, morning_headache]
  risks: { smoker: 2 }
  care: doctor_today
  specialty: neurology
  advice: Ordinary painkillers are too slow for these attacks. A doctor can prescribe treatment that works in minutes.
  emergencyIf: sight changes, or the headache is sudden and unlike any before.

- name: Chronic daily or medication-overuse headache
  howCommon: uncommon
  ages: [16, 70]
  femaleShare: 0.7
  course: [6w, 10y]
  always: [headache]
  often: [band_headache, morning_headache, poor_sleep]
  sometimes: [neck_pain, poor_concentration, irritability]
  risks: { takes_nsaid: 5, takes_opioid: 4, stress: 2 }
  care: doctor_soon
  specialty: neurology
  advice: Frequent painkillers can keep a headache going. Keep a diary of both and take it to a doctor.
  emergencyIf: it becomes sudden and severe, or comes with weakness, confusion or a fit.

- name: Stroke
  howCommon: uncommon
  ages: [48, 120]
  course: [0h, 2d]
  usually: [one_sided_weakness]
  often: [unsteady, confusion, numbness, speech_trouble, face_droop]
  sometimes:
    [
      vision_loss,
      double_vision,
      vertigo,
      headache,
      swallowing_trouble,
      vomiting,
      leg_weakness,
      hand_numbness,
      weak_grip,
      weakness,
      drowsiness,
      face_numbness,
      leg_numbness,
      vision_change,
      drooling,
      memory_loss,
      cannot_bear_weight,
      unequal_pupils,
    ]
  risks: { high_blood_pressure: 2, heart_disease: 3, stroke: 4, diabetes: 1.5, smoker: 1.5 }
  care: emergency
  specialty: neurology
  advice: 'Call an ambulance and note when it began: treatment works only in the first hours. Give nothing to eat or drink, not even aspirin.'

- name: Stroke at the back of the brain (cerebellar or brainstem stroke)
  howCommon: rare
  ages: [50, 120]
  course: [0h, 2d]
  usually: [vertigo, unsteady]
  often: [double_vision, vomiting, speech_trouble, headache, cannot_bear_weight, swallowing_trouble]
  sometimes: [numbness, neck_pain, face_numbness, vision_change, hiccups, weak_grip, droopy_eyelid]
  risks: { high_blood_pressure: 3, heart_disease: 3, stroke: 4, diabetes: 2 }
  care: emergency
  specialty: neurology
  advice: Sudden dizziness with poor balance or double vision can be a stroke. Call an ambulance and note when it began.

- name: Mini-stroke (transient ischaemic attack, TIA)
  howCommon: rare
  ages: [50, 120]
  course: [0h, 1d]
  often: [speech_trouble, face_droop, vision_loss, numbness, one_sided_weakness]
  sometimes:
    [
      unsteady,
      double_vision,
      dizziness,
      face_numbness,
      hand_numbness,
      leg_numbness,
      weak_grip,
      leg_weakness,
      memory_loss,
    ]
  risks: { high_blood_pressure: 2, heart_disease: 3, stroke: 4 }
  care: emergency
  specialty: neurology
  advice: Even if it has passed, a full stroke may follow within days. Get emergency care and do not drive.

- name: Bleeding around the brain (subarachnoid haemorrhage)
  howCommon: rare
  ages: [28, 85]
  course: [0h, 2d]
  always: [headache]
  usually: [thunderclap_headache]
  often: [vomiting, stiff_neck, light_sensitivity, neck_pain]
  sometimes: [fainting, confusion, seizure, drowsiness, double_vision, unequal_pupils, droopy_eyelid]
  risks: { high_blood_pressure: 2, smoker: 2, takes_blood_thinner: 3 }
  care: emergency
  specialty: neurology
  advice: A sudden, severe headache needs a brain scan now. Call an ambulance, and take no aspirin or ibuprofen.

- name: Meningitis
  howCommon: rare
  course: [2h, 4d]
  usually: [headache, stiff_neck, fever]
  often: [light_sensitivity, vomiting, high_fever, drowsiness, confusion, non_blanching_rash]
  sometimes:
    [
      seizure,
      bulging_soft_spot,
      odd_cry,
      fussy,
      poor_feeding,
      neck_pain,
      body_aches,
      chills,
      floppy_baby,
      tiredness,
      cold_fingers,
      mottled_skin,
      daytime_sleepiness,
      leg_pain,
      crying_bouts,
      pale_skin,
      rigors,
    ]
  risks: { unvaccinated: 2, weak_immune_system: 2 }
  care: emergency
  specialty: neurology
  advice: Meningitis can become deadly within hours. Call an ambulance, and do not wait for a rash.

- name: Encephalitis
  howCommon: very_rare
  course: [12h, 10d]
  usually: [fever, confusion, headache]
  often: [seizure, drowsiness, personality_change]
  sometimes: [hallucinations, vomiting, speech_trouble, stiff_neck, daytime_sleepiness, memory_loss, unsteady]
  care: emergency
  specialty: neurology
  advice: Fever with confusion or changed behaviour can be an infection of the brain. Call an ambulance.

- name: Epileptic seizure
  howCommon: uncommon
  course: [0h, 1d]
  always: [seizure]
  often: [confusion, drowsiness, fainting, unresponsive]
  sometimes: [lost_control, urine_leaks, headache, tiredness, muscle_spasms]
  risks: { epilepsy: 12 }
  care: emergency
  specialty: neurology
  advice: Cushion the head, put nothing in the mouth, and time the fit. Turn them on their side once it stops.

- name: Raised pressure in the head (brain tumour)
  howCommon: very_rare
  course: [2w, 1y]
  always: [headache]
  usually: [morning_headache]
  often: [vomiting, vision_change, personality_change, seizure, unsteady]
  sometimes: [one_sided_weakness, memory_loss, double_vision, speech_trouble]
  risks: { cancer: 5 }
  care: doctor_today
  specialty: neurology
  advice: A headache that keeps worsening, or is worst on waking, needs an examination and perhaps a scan.
  emergencyIf: there is a fit, weakness, drowsiness or loss of sight.

- name: Giant cell (temporal) arteritis
  howCommon: rare
  ages: [55, 120]
  femaleShare: 0.7
  course: [1d, 2m]
  usually: [temple_pain, chewing_pain, headache]
  often: [vision_change, tiredness, shoulder_hip_stiffness, one_sided_headache]
  sometimes: [vision_loss, fever, weight_loss, double_vision, slight_fever, body_aches]
  care: doctor_today
  raisedBy: [vision_change, chewing_pain]
  specialty: rheumatology
  advice: A new headache with a tender temple needs blood tests and steroids at once, to protect your sight.
  emergencyIf: sight blurs, doubles or fades, even briefly.

- name: Bell's palsy
  howCommon: rare
  ages: [14, 75]
  course: [2h, 7d]
  always: [face_droop]
  usually: [cannot_close_eye]
  often: [drooling, smell_loss, ear_pain, gritty_eyes, watery_eyes, sound_sensitivity]
  sometimes: [swelling_behind_ear, numbness, face_numbness]
  risks: { pregnant: 3, diabetes: 2, recent_cold: 2 }
  care: doctor_today
  specialty: neurology
  advice: Once a stroke is ruled out, steroids started within three days help recovery. Protect the eye with drops.
  emergencyIf: an arm or leg is weak, or speech is slurred.

- name: Trigeminal neuralgia
  howCommon: rare
  ages: [45, 120]
  femaleShare: 0.63
  course: [2d, 5y]
  always: [face_pain]
  usually: [face_shocks]
  often: [chewing_pain]
  sometimes: [toothache]
  care: doctor_soon
  specialty: neurology
  advice: Ordinary painkillers do little for this nerve pain, but prescription medicine works well.
  emergencyIf: the face droops, or there is weakness or slurred speech.

- name: Multiple sclerosis
  howCommon: very_rare
  ages: [18, 50]
  femaleShare: 0.73
  course: [3d, 3y]
  usually: [numbness, tiredness]
  often: [vision_change, leg_weakness, unsteady, leg_numbness]
  sometimes:
    [eye_movement_pain, double_vision, urgent_urination, hand_numbness, vertigo, heat_intolerance, face_numbness]
  care: doctor_soon
  specialty: neurology
  advice: Numbness, weakness or blurred sight that lasts days needs a nerve examination.
  emergencyIf: weakness is sudden, or sight is lost.

- name: Parkinson's disease
  howCommon: rare
  ages: [55, 120]
  femaleShare: 0.4
  course: [2m, 10y]
  usually: [rest_tremor, slow_movement]
  often: [unsteady, joint_stiffness]
  sometimes: [constipation, smell_loss, low_mood, poor_sleep, muscle_spasms, limping]
  care: doctor_soon
  specialty: neurology
  advice: A tremor at rest with slowness should be seen by a specialist. Medicine and exercise help a great deal.
  emergencyIf: there is sudden weakness, confusion or a bad fall.

- name: Essential tremor
  howCommon: uncommon
  ages: [35, 120]
  course: [2m, 20y]
  always: [tremor]
  care: doctor_soon
  specialty: neurology
  advice: A doctor can check your thyroid and medicines. Less caffeine and more sleep often reduce it.
  emergencyIf: it starts suddenly with weakness or slurred speech.

- name: Dementia (such as Alzheimer's disease)
  howCommon: uncommon
  ages: [65, 120]
  course: [3m, 10y]
  always: [memory_loss]
  often: [personality_change, poor_concentration, confusion]
  sometimes: [lost_interest, irritability, poor_sleep, hallucinations, speech_trouble]
  care: doctor_soon
  specialty: neurology
  advice: Ask for a memory assessment, and bring someone who knows the person well. Some causes can be reversed.
  emergencyIf: confusion suddenly gets worse.

- name: Guillain-Barré syndrome
  howCommon: very_rare
  course: [1d, 3w]
  usually: [foot_numbness, leg_weakness]
  often: [unsteady, weakness, hand_numbness, limping, leg_numbness, rising_weakness]
  sometimes:
    [back_pain, breathing_difficulty, swallowing_trouble, cannot_bear_weight, weak_grip, leg_pain, both_legs_numb]
  risks: { recent_cold: 5 }
  care: emergency
  specialty: neurology
  advice: Weakness that climbs from the feet can reach the breathing muscles. Go to hospital now.

- name: Myasthenia gravis
  howCommon: very_rare
  ages: [18, 85]
  course: [2w, 2y]
  usually: [droopy_eyelid, double_vision]
  often: [weakness, swallowing_trouble, tiredness]
  sometimes: [speech_trouble, chewing_pain]
  care: doctor_today
  specialty: neurology
  advice: Eyelids or muscles that tire through the day need a specialist's tests.
  emergencyIf: breathing or swallowing becomes hard.

- name: Nerve damage in the feet (peripheral neuropathy)
  howCommon: uncommon
  ages: [42, 120]
  course: [4w, 10y]
  always: [foot_numbness]
  often: [hand_numbness, skin_pain, unsteady]
  sometimes: [slow_healing, heel_pain, leg_pain]
  risks: { diabetes: 8, heavy_drinking: 3 }
  care: doctor_soon
  specialty: neurology
  advice: Ask for sugar and vitamin B12 tests. Look at your feet every day for sores.
  emergencyIf: weakness spreads quickly, or a foot turns black or hot and swollen.

- name: Carpal tunnel syndrome
  howCommon: common
  ages: [25, 80]
  femaleShare: 0.7
  course: [2w, 5y]
  always: [hand_numbness]
  often: [wrist_pain, weak_grip, hand_joint_pain]
  sometimes: [poor_sleep, arm_pain]
  risks: { pregnant: 3, overuse: 2, diabetes: 1.5 }
  care: doctor_soon
  specialty: orthopaedics
  advice: Wear a wrist splint at night and have the hand examined, above all if the grip is weakening.
  emergencyIf: the whole arm or the face suddenly turns weak or numb.

- name: Pins and needles from pressure on a nerve
  howCommon: uncommon
  ages: [3, 55]
  course: [0h, 2d]
  always: [numbness]
  often: [hand_numbness]
  sometimes: [foot_numbness, leg_numbness]
  care: self_care
  specialty: general_practice
  advice: Change position and move the limb. See a doctor if it lasts more than a day or keeps returning.
  emergencyIf: there is weakness, a drooping face or slurred speech, or it affects one whole side.

- name: Restless legs syndrome
  howCommon: uncommon
  ages: [14, 120]
  course: [3d, 3m]
  always: [restless_legs]
  often: [poor_sleep]
  sometimes: [tiredness, muscle_cramps]
  risks: { pregnant: 3, kidney_disease: 3 }
  care: self_care
  specialty: general_practice
  advice: Walk and stretch in the evening, and cut down on caffeine and alcohol. If it goes on, ask for an iron test.
  emergencyIf: a leg becomes weak, or swollen and painful.

- name: Absence or focal seizures (epilepsy)
  howCommon: rare
  course: [1d, 2y]
  always: [staring_spells]
  sometimes: [poor_concentration, memory_loss]
  risks: { epilepsy: 5 }
  care: doctor_soon
  specialty: neurology
  advice: Film a spell if you can, and see a doctor this week. Until then, no driving or swimming alone.
  emergencyIf: a spell lasts five minutes, the body jerks or they do not come round.
