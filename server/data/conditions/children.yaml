- name: Croup
  howCommon: common
  ages: [0.5, 5]
  course: [4h, 6d]
  always: [barking_cough]
  usually: [hoarse_voice]
  often: [stridor, fever, runny_nose, slight_fever, night_cough]
  sometimes: [chest_indrawing, fussy, sore_throat, blocked_nose]
  risks: { recent_cold: 2 }
  care: doctor_today
  raisedBy: [low_oxygen, drooling, fast_breathing]
  raisedIfSevere: [stridor]
  specialty: paediatrics
  advice: Keep the child calm and upright, and offer drinks. One dose of steroid from a doctor eases it. Do not use steam.
  emergencyIf: breathing is noisy at rest, the ribs suck in, or the child drools or turns blue.

- name: Bronchiolitis (RSV)
  howCommon: common
  ages: [0, 1.8]
  course: [1d, 10d]
  always: [cough]
  usually: [runny_nose, wheeze]
  often: [fast_breathing, poor_feeding, fever, slight_fever, blocked_nose, chest_indrawing, fussy]
  sometimes: [chest_crackles, stopped_breathing, little_urine, blue_lips, low_oxygen]
  risks: { recent_cold: 2 }
  care: doctor_today
  raisedBy: [little_urine, low_oxygen, dehydration]
  raisedIfSevere: [poor_feeding]
  specialty: paediatrics
  advice: Have the baby's breathing checked. Give small, frequent feeds and clear the nose with salt-water drops.
  emergencyIf: the ribs suck in, breathing pauses, the lips turn blue, or nappies stay dry for 12 hours.

- name: Chickenpox (varicella)
  howCommon: common
  ages: [0.7, 18]
  course: [12h, 10d]
  always: [rash]
  usually: [itchy_blisters]
  often: [fever, widespread_rash, slight_fever, tiredness, poor_appetite]
  sometimes: [headache, mouth_ulcers, feeling_unwell, fussy, golden_crusts, itching_all_over]
  risks: { sick_contact: 3, unvaccinated: 3 }
  care: self_care
  raisedBy: [pregnant, weak_immune_system]
  raisedFromAge: 14
  specialty: paediatrics
  advice: Give paracetamol, not ibuprofen, and soothe the itch with cooling lotion. Stay home until every spot has crusted.
  emergencyIf: skin around the spots turns hot and red, or there is drowsiness or trouble breathing.

- name: Hand, foot and mouth disease
  howCommon: common
  ages: [0.5, 8]
  course: [12h, 10d]
  usually: [hand_foot_rash, mouth_ulcers]
  often: [fever, slight_fever, sore_throat, poor_appetite, blisters, fussy]
  sometimes: [drooling, nappy_rash, poor_feeding, tiredness]
  risks: { sick_contact: 3 }
  care: self_care
  specialty: paediatrics
  advice: It clears in seven to ten days. Offer cool drinks and soft food, and paracetamol for a sore mouth.
  emergencyIf: the child will not drink, stops passing urine, or is floppy or has a fit.

- name: Measles
  howCommon: rare
  ages: [0.5, 25]
  course: [2d, 10d]
  always: [fever]
  usually: [widespread_rash, cough, runny_nose, red_eye, high_fever]
  often: [white_mouth_patches]
  sometimes: [light_sensitivity, watery_eyes, diarrhoea, tiredness, fussy]
  risks: { unvaccinated: 15, tropical_travel: 2 }
  care: doctor_today
  specialty: paediatrics
  advice: Phone before you visit, as measles spreads very easily. Keep away from babies and pregnant women.
  emergencyIf: there is trouble breathing, drowsiness, confusion or a fit.

- name: Scarlet fever
  howCommon: uncommon
  ages: [2, 12]
  course: [12h, 7d]
  always: [rash]
  usually: [fever, sore_throat, sandpaper_rash]
  often: [red_tongue, neck_glands, red_cheeks, headache, tonsil_pus, high_fever]
  sometimes: [vomiting, belly_pain, peeling_skin]
  care: doctor_today
  specialty: paediatrics
  advice: It needs antibiotics. Keep the child at home until a day after the first dose.
  emergencyIf: there is trouble breathing or swallowing, or unusual drowsiness.

- name: Slapped cheek (fifth disease, parvovirus)
  howCommon: uncommon
  ages: [2, 12]
  course: [1d, 3w]
  always: [red_cheeks]
  often: [widespread_rash, slight_fever, runny_nose, fever]
  sometimes: [headache, joint_pain, sore_throat, itching]
  care: self_care
  raisedBy: [pregnant, sickle_cell_disease, weak_immune_system]
  specialty: paediatrics
  advice: It clears by itself, and is no longer catching once the rash shows. Tell any pregnant contact to call her midwife.
  emergencyIf: the child turns very pale, breathless or drowsy.

- name: Roseola or another viral rash
  howCommon: uncommon
  ages: [0.4, 3]
  course: [2d, 7d]
  always: [rash]
  usually: [fever, widespread_rash]
  often: [high_fever, fussy]
  sometimes: [runny_nose, diarrhoea, poor_appetite, swollen_glands, cough]
  care: self_care
  specialty: paediatrics
  advice: A pink rash that appears as a fever ends needs only fluids and rest. Check that it fades under a pressed glass.
  emergencyIf: the rash does not fade under a glass, or the child is floppy or has a fit.

- name: Kawasaki disease
  howCommon: very_rare
  ages: [0.4, 6]
  course: [4d, 2w]
  always: [fever]
  usually: [red_eye, rash, cracked_lips, red_tongue, high_fever]
  often: [neck_glands, face_swelling, peeling_skin, fussy, widespread_rash, hand_foot_rash]
  sometimes: [leg_swelling]
  care: emergency
  specialty: paediatrics
  advice: Five days of fever with red eyes, lips or hands needs hospital treatment now, to protect the heart.

- name: Febrile seizure
  howCommon: uncommon
  ages: [0.5, 5]
  course: [0h, 2d]
  always: [seizure, fever]
  often: [high_fever, drowsiness]
  sometimes: [runny_nose, cough, ear_pain, fainting]
  care: emergency
  specialty: paediatrics
  advice: Lay the child on their side, put nothing in the mouth, and time the fit. The cause of the fever must be found.

- name: Urinary tract infection in a young child
  howCommon: uncommon
  ages: [0, 3]
  course: [12h, 7d]
  always: [fever]
  often: [fussy, vomiting, poor_feeding, cloudy_urine, high_fever]
  sometimes: [belly_pain, painful_urination, tiredness]
  care: doctor_today
  specialty: paediatrics
  advice: A young child with a fever and no clear cause needs a urine test.
  emergencyIf: the child is floppy, mottled or hard to wake, or nappies stay dry.

- name: Infant colic
  howCommon: common
  ages: [0.03, 0.4]
  course: [1d, 4m]
  always: [fussy]
  usually: [crying_bouts]
  often: [drawing_up_legs, bloating]
  sometimes: [poor_sleep, red_cheeks]
  care: self_care
  specialty: paediatrics
  advice: Colic peaks at six weeks and passes by six months. Hold, rock and wind your baby. If it is too much, put the baby down safely and take a break.
  emergencyIf: the cry is weak or high-pitched, or there is fever, green vomit or blood in the nappy.

- name: Infant reflux
  howCommon: common
  ages: [0.02, 1]
  course: [2d, 1y]
  always: [spitting_up]
  often: [fussy]
  sometimes: [vomiting, indigestion, cough, acid_taste, hiccups]
  care: self_care
  specialty: paediatrics
  advice: Bringing up milk is normal in a baby who is growing well. Give smaller feeds and hold the baby upright afterwards.
  emergencyIf: vomit is green, bloody or forceful, or nappies stay dry.

- name: Teething
  howCommon: common
  ages: [0.3, 2.5]
  course: [12h, 2w]
  usually: [teething, drooling, fussy]
  often: [sore_gums, poor_sleep, red_cheeks, slight_fever]
  sometimes: [poor_appetite]
  care: self_care
  specialty: paediatrics
  advice: Offer a cool teething ring and rub the gums with a clean finger. Teething does not cause a fever of 38 °C.
  emergencyIf: the baby is floppy, hard to wake or struggling to breathe.

- name: Nappy rash (diaper dermatitis)
  howCommon: common
  ages: [0, 2.5]
  course: [12h, 10d]
  always: [nappy_rash]
  sometimes: [fussy, red_skin]
  care: self_care
  specialty: paediatrics
  advice: Change nappies often, clean with water, allow time without one, and use a thin layer of barrier cream.
  emergencyIf: the rash blisters and spreads with a fever.

- name: Telescoped bowel (intussusception)
  howCommon: rare
  ages: [0.25, 3]
  femaleShare: 0.37
  course: [2h, 3d]
  usually: [crying_bouts, vomiting]
  often: [drawing_up_legs, jelly_stool, belly_cramps, pale_skin, tiredness, belly_pain]
  sometimes:
    [
      green_vomit,
      drowsiness,
      belly_lump,
      poor_feeding,
      bloody_diarrhoea,
      swollen_belly,
      floppy_baby,
      daytime_sleepiness,
    ]
  care: emergency
  specialty: paediatrics
  advice: Bouts of screaming with vomiting or red poo can be a blocked bowel. Go to hospital now.

- name: Pyloric stenosis
  howCommon: rare
  ages: [0.04, 0.25]
  femaleShare: 0.2
  course: [1d, 3w]
  always: [vomiting]
  usually: [projectile_vomiting]
  often: [hunger, poor_growth, weight_loss, little_urine, dehydration, persistent_vomiting]
  sometimes: [constipation, fussy, belly_lump]
  care: emergency
  specialty: paediatrics
  advice: Forceful vomiting after every feed dries a baby out quickly, and needs a small operation. Go to hospital now.

- name: Twisted or blocked bowel in a baby (volvulus)
  howCommon: very_rare
  ages: [0, 1]
  course: [0h, 2d]
  always: [vomiting]
  usually: [green_vomit]
  often: [swollen_belly, fussy, poor_feeding, belly_pain]
  sometimes: [no_wind, blood_in_stool, drawing_up_legs, floppy_baby]
  care: emergency
  specialty: paediatrics
  advice: Green vomit in a baby can mean a twisted bowel, which needs surgery within hours. Stop feeding and go to hospital now.

- name: Newborn jaundice
  howCommon: very_common
  ages: [0, 0.06]
  course: [6h, 3w]
  always: [jaundice]
  sometimes: [yellow_palms, poor_feeding, daytime_sleepiness, dark_urine, pale_stool]
  care: doctor_today
  specialty: paediatrics
  advice: Jaundice is common in newborns, but its level must be measured. Feed at least eight times a day.
  emergencyIf: the palms or soles are yellow, or the baby feeds poorly or is hard to wake.

- name: Serious infection in a young baby (neonatal sepsis)
  howCommon: common
  ages: [0, 0.2]
  course: [0h, 3d]
  usually: [poor_feeding, fever]
  often: [floppy_baby, fast_breathing, fussy, tiredness]
  sometimes:
    [
      low_temperature,
      chest_indrawing,
      mottled_skin,
      odd_cry,
      jaundice,
      vomiting,
      little_urine,
      seizure,
      pale_skin,
      daytime_sleepiness,
      infected_wound,
      feeling_unwell,
    ]
  care: emergency
  specialty: paediatrics
  advice: Young babies become very ill very fast. Keep the baby warm and go to hospital now.

- name: Irritable hip (transient synovitis)
  howCommon: rare
  ages: [2, 10]
  femaleShare: 0.33
  course: [6h, 10d]
  usually: [limping, hip_pain]
  often: [knee_pain, leg_pain, cannot_bear_weight]
  sometimes: [slight_fever, groin_pain]
  risks: { recent_cold: 4 }
  care: doctor_today
  raisedBy: [fever]
  specialty: paediatrics
  advice: A child with a new limp should be examined, to rule out an infected joint.
  emergencyIf: there is a fever, or the child will not stand at all.

- name: Growing pains
  howCommon: common
  ages: [3, 12]
  course: [1d, 6m]
  always: [leg_pain]
  often: [poor_sleep]
  sometimes: [calf_pain, muscle_cramps]
  care: self_care
  raisedBy: [fever, limping, joint_swelling, tiredness, pale_skin]
  specialty: paediatrics
  advice: Aches in both legs that come at night and are gone by morning are harmless. Massage and warmth help. See a doctor if only one leg hurts, or it hurts by day.
  emergencyIf: the child will not stand, or a joint is hot and swollen.

- name: Passing tummy ache (wind, worry or swollen glands in the belly)
  howCommon: common
  ages: [3, 14]
  course: [1h, 3d]
  always: [belly_pain]
  sometimes: [navel_pain, belly_cramps, nausea, headache, bloating, sore_throat]
  risks: { recent_cold: 2 }
  care: self_care
  raisedBy:
    [lower_right_belly_pain, fever, vomiting, poor_appetite, upper_right_belly_pain, blood_in_stool, swollen_belly]
  specialty: paediatrics
  advice: Offer drinks, a rest and a visit to the toilet. See a doctor today if it is constant or getting worse.
  emergencyIf: the pain is severe, moves to the lower right or involves a testicle, or vomit is green.

- name: Inflamed small blood vessels (Henoch-Schönlein purpura, IgA vasculitis)
  howCommon: very_rare
  ages: [2, 14]
  course: [1d, 3w]
  always: [rash]
  usually: [non_blanching_rash, joint_pain]
  often: [belly_pain]
  sometimes: [blood_in_urine, joint_swelling, leg_swelling, easy_bruising]
  risks: { recent_cold: 3 }
  care: emergency
  specialty: paediatrics
  advice: A rash that does not fade must be seen in hospital now, to rule out a serious infection.

- name: Harmless spots of a newborn (baby acne, milia)
  howCommon: common
  ages: [0, 0.25]
  course: [6h, 2m]
  often: [pimples, rash]
  sometimes: [red_cheeks, dry_skin, peeling_skin]
  care: self_care
  specialty: paediatrics
  advice: In a baby who feeds well and has no fever, these clear by themselves. Wash with plain water.
  emergencyIf: the spots blister or do not fade under a glass, or the baby is hot, floppy or feeding poorly.

- name: Blocked tear duct
  howCommon: common
  ages: [0.08, 1]
  course: [1d, 1y]
  usually: [watery_eyes]
  often: [sticky_eyes]
  care: self_care
  raisedBy: [red_eye, swollen_eyelid]
  specialty: paediatrics
  advice: Wipe the eye with cooled boiled water. It usually clears by the first birthday.
  emergencyIf: the lids are red and swollen, or there is a fever.

- name: Bedwetting (nocturnal enuresis)
  howCommon: common
  ages: [3, 9]
  course: [1w, 10y]
  always: [urine_leaks]
  sometimes: [constipation]
  care: self_care
  raisedBy: [thirst, painful_urination, weight_loss]
  specialty: paediatrics
  advice: It is common and nobody's fault. Give drinks by day and a toilet visit at bedtime. See a doctor if it starts after six dry months.
  emergencyIf: there is great thirst with vomiting, or the legs are weak.

- name: Pulled elbow
  howCommon: uncommon
  ages: [0.8, 5]
  course: [0h, 2d]
  usually: [cannot_bear_weight]
  often: [arm_pain, elbow_pain]
  sometimes: [injury, fussy, wrist_pain]
  care: doctor_today
  specialty: paediatrics
  advice: A doctor can put it back in moments. Do not try it yourself.
  emergencyIf: the arm is bent, swollen, cold or numb.

- name: A delay in development
  howCommon: uncommon
  ages: [0.3, 6]
  course: [2w, 6y]
  always: [late_development]
  sometimes: [hearing_loss, poor_growth]
  care: doctor_soon
  specialty: paediatrics
  advice: Children vary widely, but early help works best. Ask for a check of development and hearing.
  emergencyIf: the child has a seizure, or suddenly cannot do what they could before.
