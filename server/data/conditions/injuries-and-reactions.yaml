- name: Severe allergic reaction (anaphylaxis)
  howCommon: rare
  course: [0h, 6h]
  usually: [hives]
  often: [lip_swelling, wheeze, dizziness, face_swelling, breathing_difficulty, throat_swelling, itching_all_over]
  sometimes:
    [
      vomiting,
      fast_heartbeat,
      fainting,
      stridor,
      hoarse_voice,
      swallowing_trouble,
      low_pressure_reading,
      insect_bite,
      belly_cramps,
      swollen_eyelid,
      widespread_rash,
      tight_chest,
      sudden_breathlessness,
      hot_flushes,
      cough,
      tingling_lips,
      panic,
    ]
  risks: { allergen_exposure: 12, new_medicine: 4, allergies: 2 }
  care: emergency
  specialty: general_practice
  advice: Use an adrenaline pen in the outer thigh if there is one, and call an ambulance. Lie down with legs raised, or sit if breathing is hard.

- name: Allergic swelling (angioedema)
  howCommon: rare
  course: [0h, 3d]
  usually: [lip_swelling]
  often: [face_swelling, swollen_eyelid, hives]
  sometimes: [throat_swelling]
  risks: { takes_ace_inhibitor: 8, allergen_exposure: 5, new_medicine: 3 }
  care: doctor_today
  raisedBy: [takes_ace_inhibitor, hoarse_voice, swallowing_trouble, allergen_exposure]
  specialty: general_practice
  advice: Take an antihistamine, and get advice before the next dose of any medicine that may have caused it.
  emergencyIf: the tongue or throat swells, the voice changes, or breathing becomes hard.

- name: Rash from a medicine (drug eruption)
  howCommon: common
  course: [2h, 2w]
  onlyIf: [new_medicine, takes_antibiotics]
  always: [rash]
  usually: [widespread_rash, itching]
  often: [itchy_rash, hives, itching_all_over]
  sometimes: [slight_fever]
  risks: { new_medicine: 3, takes_antibiotics: 3 }
  care: doctor_today
  specialty: general_practice
  advice: Speak to the prescriber or a pharmacist before the next dose.
  emergencyIf: the skin blisters or peels, the mouth or eyes are sore, or the face swells.

- name: Severe skin reaction (Stevens-Johnson syndrome)
  howCommon: very_rare
  ages: [5, 120]
  course: [12h, 10d]
  usually: [peeling_skin, mouth_ulcers, fever, rash]
  often: [red_eye, skin_pain, widespread_rash, blisters]
  sometimes: [sore_throat, cracked_lips, band_rash, lip_blisters]
  risks: { new_medicine: 15, takes_antibiotics: 4 }
  care: emergency
  specialty: dermatology
  advice: A blistering or peeling rash with a sore mouth or eyes needs hospital care now. Take your medicines along.

- name: Cough from an ACE inhibitor
  howCommon: common
  ages: [25, 120]
  course: [1w, 2y]
  onlyIf: [takes_ace_inhibitor]
  always: [cough]
  usually: [dry_cough]
  sometimes: [night_cough]
  risks: { takes_ace_inhibitor: 2, new_medicine: 3 }
  care: doctor_soon
  specialty: general_practice
  advice: This kind of blood pressure medicine often causes a dry cough. Ask about another, and keep taking it until then.
  emergencyIf: the lips, tongue or throat swell.

- name: Muscle aches from a statin
  howCommon: common
  ages: [35, 120]
  course: [1w, 2y]
  onlyIf: [takes_statin]
  always: [body_aches]
  often: [weakness, muscle_cramps, leg_pain]
  care: doctor_soon
  specialty: general_practice
  advice: Ask for a blood test and a review of the dose.
  emergencyIf: urine turns dark, or the muscles become very weak.

- name: Serotonin syndrome
  howCommon: rare
  ages: [14, 120]
  course: [1h, 2d]
  onlyIf: [takes_antidepressant, new_medicine]
  usually: [restlessness, tremor, sweating]
  often: [fever, fast_heartbeat, muscle_spasms, confusion, diarrhoea, muscle_cramps]
  risks: { new_medicine: 2, takes_antidepressant: 3, takes_opioid: 2 }
  care: emergency
  specialty: general_practice
  advice: Agitation, sweating and twitching on these medicines need emergency care. Take no more, and bring the packets.

- name: Poisoning or overdose
  howCommon: rare
  course: [0h, 2d]
  always: [poisoning]
  often: [vomiting, drowsiness]
  sometimes: [belly_pain, confusion, seizure, slow_breathing, self_harm, drooling]
  care: emergency
  specialty: general_practice
  advice: Get emergency help even if the person seems well. Do not make them vomit, and keep the packet.

- name: Opioid overdose
  howCommon: very_rare
  ages: [14, 120]
  course: [0h, 12h]
  always: [drowsiness]
  usually: [slow_breathing, tiny_pupils]
  often: [unresponsive, blue_lips, poisoning, stopped_breathing]
  risks: { takes_opioid: 20 }
  care: emergency
  specialty: general_practice
  advice: Give naloxone if there is any, lay the person on their side and call an ambulance.

- name: Carbon monoxide poisoning
  howCommon: very_rare
  course: [1h, 3w]
  usually: [dizziness, nausea, headache]
  often: [confusion, tiredness, drowsiness, weakness]
  sometimes: [vomiting, breathing_difficulty, fainting, daytime_sleepiness]
  risks: { fumes: 200, smoke_inhalation: 200 }
  care: emergency
  specialty: general_practice
  advice: Get everyone into fresh air now, then call for help. Do not go back inside.

- name: Concussion
  howCommon: uncommon
  course: [0h, 2w]
  always: [head_injury]
  usually: [headache]
  often: [dizziness, nausea, poor_concentration]
  sometimes:
    [
      memory_loss,
      light_sensitivity,
      tiredness,
      vision_change,
      knocked_out,
      confusion,
      sound_sensitivity,
      vomiting,
      irritability,
      daytime_sleepiness,
    ]
  care: doctor_today
  raisedBy: [takes_blood_thinner, vomiting, memory_loss, vision_change]
  raisedIfSevere: [headache, head_injury]
  raisedFromAge: 65
  specialty: neurology
  advice: Have it assessed, rest for a day or two, and keep an adult with you for the first 24 hours. No sport or driving.
  emergencyIf: there is vomiting, a worsening headache, drowsiness, confusion or a fit.

- name: Minor bump to the head
  howCommon: uncommon
  ages: [1, 64]
  course: [0h, 2d]
  always: [head_injury]
  often: [local_swelling, bruise]
  sometimes: [headache, cut]
  care: self_care
  raisedBy: [headache]
  specialty: general_practice
  advice: Hold something cold on it, and have an adult stay close for 24 hours.
  emergencyIf: there is vomiting, a worsening headache, drowsiness, confusion or a fit.

- name: Bleeding inside the skull (subdural or extradural haematoma)
  howCommon: rare
  course: [0h, 4w]
  usually: [headache, head_injury]
  often: [vomiting, drowsiness, confusion, knocked_out]
  sometimes:
    [
      one_sided_weakness,
      seizure,
      unsteady,
      personality_change,
      ear_discharge,
      injury,
      daytime_sleepiness,
      unequal_pupils,
      memory_loss,
    ]
  risks: { takes_blood_thinner: 8, heavy_drinking: 2 }
  care: emergency
  specialty: neurology
  advice: These signs after a blow to the head need a brain scan now. Keep the head and neck still.

- name: Serious injury or blood loss
  howCommon: rare
  course: [0h, 1d]
  usually: [major_trauma]
  often: [severe_bleeding, dirty_wound]
  sometimes: [dizziness, neck_pain, belly_pain, pale_skin, back_pain]
  care: emergency
  specialty: general_surgery
  advice: Press hard on any bleeding, keep the person still and warm, and call an ambulance.

- name: Minor cut, graze or bruise
  howCommon: very_common
  course: [0h, 10d]
  often: [cut, bruise, injury]
  sometimes: [local_swelling, skin_pain, red_skin, trunk_injury]
  care: self_care
  specialty: general_practice
  advice: Rinse a cut, press until it stops bleeding and cover it. Cool a bruise. Check that your tetanus vaccine is up to date.
  emergencyIf: bleeding does not stop after ten minutes of pressure.

- name: A bite or deep wound that needs treatment
  howCommon: uncommon
  course: [0h, 3d]
  often: [animal_bite, dirty_wound]
  sometimes: [local_swelling, red_skin, skin_pain]
  care: doctor_today
  specialty: general_practice
  advice: Wash it under running water for several minutes. It may need closing, antibiotics, or tetanus or rabies vaccine.
  emergencyIf: bleeding does not stop, or feeling or movement is lost.

- name: Venomous bite or sting
  howCommon: very_rare
  course: [0h, 1d]
  always: [snake_bite]
  often: [local_swelling, vomiting, skin_pain]
  sometimes: [dizziness, numbness, leg_swelling]
  care: emergency
  specialty: general_practice
  advice: Keep the person and the limb still, take off rings, and call an ambulance. Do not cut, suck or tie the wound.

- name: Insect bite or sting (local reaction)
  howCommon: very_common
  course: [0h, 7d]
  always: [insect_bite]
  usually: [local_swelling, red_skin]
  often: [itching, skin_pain]
  sometimes: [itchy_rash, hot_red_skin, face_swelling, arm_pain, leg_swelling, swollen_eyelid, fussy]
  care: self_care
  raisedBy: [itching_all_over, widespread_rash, hives]
  specialty: general_practice
  advice: Scrape out any sting, wash the skin and cool it. An antihistamine eases itching and swelling.
  emergencyIf: the tongue or throat swells, or there is wheezing or faintness.

- name: Tick bite without illness
  howCommon: uncommon
  course: [0h, 4d]
  always: [tick_bite]
  sometimes: [red_skin, itching, local_swelling]
  care: self_care
  specialty: general_practice
  advice: Pull the tick straight out with fine tweezers and clean the skin. See a doctor if a rash or fever follows within a month.
  emergencyIf: there is a fever with a severe headache or a spotted rash.

- name: Minor burn or scald
  howCommon: common
  course: [0h, 10d]
  always: [burn]
  often: [red_skin, skin_pain, blisters]
  sometimes: [local_swelling]
  care: self_care
  raisedBy: [blisters]
  specialty: general_practice
  advice: Cool it under running water for 20 minutes and cover it loosely with cling film. Use no ice or creams.
  emergencyIf: it is larger than the person's hand, white or charred, or on the face or genitals.

- name: Serious burn
  howCommon: rare
  course: [0h, 2d]
  always: [deep_burn]
  often: [blisters, skin_pain, peeling_skin]
  care: emergency
  specialty: general_surgery
  advice: Cool it under running water for 20 minutes, keep the person warm, and call an ambulance.

- name: Sunburn
  howCommon: common
  course: [1h, 7d]
  always: [sunburn]
  usually: [red_skin, skin_pain]
  sometimes: [peeling_skin, blisters, hot_red_skin, itching]
  care: self_care
  raisedBy: [fever, blisters]
  specialty: dermatology
  advice: Cool the skin, use after-sun lotion, drink plenty and stay out of the sun.
  emergencyIf: there is confusion, fainting or a high temperature.

- name: Heat exhaustion
  howCommon: common
  course: [0h, 1d]
  onlyIf: [heat_exposure]
  usually: [dizziness, sweating]
  often: [headache, nausea, tiredness, muscle_cramps, thirst, weakness]
  sometimes: [fast_heartbeat, cold_sweat, pale_skin, slight_fever]
  risks: { heat_exposure: 4 }
  care: self_care
  raisedBy: [vomiting]
  raisedFromAge: 65
  specialty: general_practice
  advice: Move somewhere cool, lie down, wet the skin and drink. You should feel better within 30 minutes.
  emergencyIf: it is no better after 30 minutes, or there is confusion or hot, dry skin.

- name: Heatstroke
  howCommon: very_rare
  course: [0h, 12h]
  usually: [high_fever, confusion]
  often: [headache, fast_heartbeat, dizziness, vomiting, dry_skin, hot_red_skin]
  sometimes: [seizure, fainting, drowsiness, fast_breathing, not_sweating, unsteady]
  risks: { heat_exposure: 100 }
  care: emergency
  specialty: general_practice
  advice: Call an ambulance and cool the person at once with cold water, wet sheets and fanning.

- name: Hypothermia
  howCommon: very_rare
  course: [0h, 2d]
  usually: [low_temperature, chills]
  often: [confusion, drowsiness, pale_skin, speech_trouble]
  sometimes: [slow_heartbeat, slow_breathing, unsteady]
  risks: { cold_exposure: 100 }
  care: emergency
  specialty: general_practice
  advice: Move the person somewhere warm, replace wet clothes with blankets and call an ambulance. Do not rub the skin.

- name: A swallowed object
  howCommon: uncommon
  course: [0h, 4d]
  always: [swallowed_object]
  sometimes: [drooling, vomiting, belly_pain, cough, swallowing_trouble]
  care: doctor_today
  raisedBy: [drooling, vomiting, belly_pain, cough, swallowing_trouble, wheeze, stridor, poor_appetite]
  specialty: general_practice
  advice: Ask a doctor today whether it needs an X-ray. Do not cause vomiting.
  emergencyIf: it may be a battery, a magnet or something sharp, or there is drooling, pain, vomiting or coughing.

- name: Smoke or gas inhalation
  howCommon: rare
  course: [0h, 2d]
  always: [smoke_inhalation]
  often: [cough, headache, breathing_difficulty]
  sometimes: [hoarse_voice, dizziness, nausea, wheeze, confusion, daytime_sleepiness, drowsiness]
  care: emergency
  specialty: respiratory
  advice: Get into fresh air and call an ambulance. The airway can swell hours later.

- name: Injury to the spine
  howCommon: rare
  course: [0h, 3d]
  always: [injury]
  usually: [spine_injury]
  often: [neck_pain, back_pain, numbness, major_trauma, leg_weakness]
  sometimes: [hand_numbness, leg_numbness, weak_grip, head_injury, lost_control, stiff_neck]
  care: emergency
  specialty: orthopaedics
  advice: Keep the head and back still, and call an ambulance.

- name: Internal bleeding after a blow (ruptured spleen, liver or kidney)
  howCommon: rare
  course: [0h, 4d]
  always: [injury]
  usually: [trunk_injury, belly_pain]
  often: [upper_belly_pain, dizziness, pale_skin]
  sometimes:
    [shoulder_tip_pain, shoulder_pain, vomiting, blood_in_urine, flank_pain, fast_heartbeat, bruise, major_trauma]
  risks: { takes_blood_thinner: 5 }
  care: emergency
  specialty: general_surgery
  advice: Lie still, have nothing to eat or drink, and call an ambulance.

- name: Pressure building in an injured limb (compartment syndrome)
  howCommon: very_rare
  course: [2h, 3d]
  usually: [injury, numbness]
  often: [leg_pain, arm_pain, leg_swelling, local_swelling]
  sometimes: [calf_pain, foot_numbness, hand_numbness, leg_numbness, cold_limb, cannot_bear_weight]
  risks: { immobility: 4 }
  care: emergency
  specialty: orthopaedics
  advice: Loosen any bandage and go to an emergency department now. The muscle can be lost within hours.

- name: Altitude sickness
  howCommon: common
  course: [2h, 5d]
  onlyIf: [high_altitude]
  usually: [headache]
  often: [nausea, dizziness, tiredness, poor_sleep, breathless_on_effort]
  sometimes: [vomiting, unsteady, cough, confusion, breathing_difficulty]
  risks: { high_altitude: 6 }
  care: doctor_today
  raisedBy: [unsteady, cough, vomiting]
  raisedIfSevere: [headache]
  specialty: general_practice
  advice: Go no higher, and go down if it has not eased in a day. Get medical advice today.
  emergencyIf: there is breathlessness at rest, unsteady walking or confusion. Go down at once.

- name: Poisoning by alcohol or street drugs
  howCommon: uncommon
  ages: [12, 80]
  course: [0h, 12h]
  onlyIf: [street_drugs, heavy_drinking]
  often: [drowsiness, confusion, vomiting]
  sometimes:
    [
      fast_heartbeat,
      restlessness,
      sweating,
      fever,
      tremor,
      hallucinations,
      slow_breathing,
      seizure,
      muscle_spasms,
      unresponsive,
      low_temperature,
    ]
  risks: { street_drugs: 8 }
  care: emergency
  specialty: general_practice
  advice: Call an ambulance and stay with them. Lay a drowsy person on their side, and tell the crew what was taken.

- name: Care after a sexual assault
  howCommon: uncommon
  course: [0h, 1w]
  always: [sexual_assault]
  sometimes: [injury, bruise, anxiety]
  care: emergency
  specialty: general_practice
  advice: It was not your fault. Get to a safe place, then go to an emergency department or a sexual assault centre. Medicines against pregnancy and HIV work best within hours.

- name: Dying tissue (gangrene, frostbite)
  howCommon: rare
  course: [1h, 3w]
  always: [black_skin]
  sometimes: [foot_numbness, infected_wound, slow_healing, fever, blisters, heel_pain, leg_pain, hand_numbness]
  risks: { diabetes: 5, cold_exposure: 8 }
  care: emergency
  specialty: general_surgery
  advice: Go to an emergency department now. Do not rub the skin or heat it directly.
