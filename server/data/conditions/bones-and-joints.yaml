- name: Back strain (mechanical back pain)
  howCommon: very_common
  ages: [14, 120]
  course: [1h, 6w]
  always: [back_pain]
  usually: [low_back_pain]
  sometimes: [muscle_cramps, joint_stiffness, injury, sciatic_pain, body_aches, limping, upper_back_pain, spine_injury]
  risks: { overuse: 4 }
  care: self_care
  raisedBy: [fever, cancer, takes_steroids, belly_pain, dizziness, sweating, vomiting, weight_loss]
  raisedFromAge: 75
  specialty: orthopaedics
  advice: Keep gently moving, use heat, and take ibuprofen if it suits you. Most back pain eases within a few weeks.
  emergencyIf: there is numbness between the legs, weak legs, or loss of bladder or bowel control.

- name: Sciatica (slipped disc, lumbar radiculopathy)
  howCommon: common
  ages: [22, 75]
  course: [2d, 6m]
  usually: [sciatic_pain, low_back_pain]
  often: [leg_numbness, leg_pain, foot_numbness]
  sometimes: [leg_weakness, limping]
  risks: { overuse: 2 }
  care: doctor_soon
  raisedBy: [leg_weakness]
  specialty: orthopaedics
  advice: Stay as active as you can. A doctor or physiotherapist can check the nerve and help with the pain.
  emergencyIf: there is numbness between the legs, weakness in both legs, or loss of bladder or bowel control.

- name: Pressure on the spinal nerves (cauda equina syndrome, cord compression)
  howCommon: rare
  ages: [20, 120]
  course: [2h, 2w]
  usually: [saddle_numbness, back_pain]
  often:
    [lost_control, cannot_urinate, sciatic_pain, leg_numbness, urine_leaks, leg_weakness, low_back_pain, both_legs_numb]
  sometimes: [unsteady, erection_trouble, foot_numbness, weak_stream]
  risks: { cancer: 5 }
  care: emergency
  specialty: orthopaedics
  advice: Back pain with numbness between the legs or bladder trouble needs a scan now, to prevent lasting paralysis.

- name: Spinal stenosis
  howCommon: uncommon
  ages: [58, 120]
  course: [2m, 10y]
  usually: [low_back_pain, walking_leg_pain]
  often: [leg_numbness, sciatic_pain]
  sometimes: [leg_weakness, unsteady, both_legs_numb]
  care: doctor_soon
  specialty: orthopaedics
  advice: Leg pain on walking that eases on sitting should be examined. Physiotherapy often helps.
  emergencyIf: there is numbness between the legs, or loss of bladder or bowel control.

- name: Fracture, infection or tumour of the spine
  howCommon: very_rare
  ages: [50, 120]
  course: [3d, 6m]
  always: [back_pain]
  usually: [night_back_pain]
  often: [weight_loss, bone_pain, fever, low_back_pain]
  sometimes: [night_sweats, injury]
  risks: { cancer: 15, takes_steroids: 4, weak_immune_system: 3 }
  care: doctor_today
  raisedBy: [leg_weakness, fever]
  specialty: orthopaedics
  advice: Back pain that is constant at night, or comes with fever or weight loss, needs tests without delay.
  emergencyIf: the legs weaken, or bladder or bowel control changes.

- name: Ankylosing spondylitis
  howCommon: rare
  ages: [16, 42]
  femaleShare: 0.35
  course: [3m, 20y]
  always: [back_pain]
  usually: [morning_stiffness, low_back_pain]
  often: [night_back_pain, tiredness, hip_pain]
  sometimes: [painful_red_eye, heel_pain, sciatic_pain]
  care: doctor_soon
  specialty: rheumatology
  advice: Back stiffness that is worst in the morning and eases with movement needs blood tests and a scan.
  emergencyIf: an eye turns red and painful, or the legs weaken.

- name: Neck strain (wry neck, whiplash)
  howCommon: common
  ages: [3, 120]
  course: [1h, 4w]
  usually: [stiff_neck, neck_pain]
  often: [headache]
  sometimes: [shoulder_pain, injury, muscle_cramps, back_pain, upper_back_pain, spine_injury]
  risks: { overuse: 2, screen_use: 2 }
  care: self_care
  raisedBy: [spine_injury]
  specialty: orthopaedics
  advice: Keep the neck gently moving, use heat, and take paracetamol or ibuprofen. It usually eases within a week or two.
  emergencyIf: there is fever, weak or numb limbs, or it followed a serious accident.

- name: Trapped nerve in the neck (cervical radiculopathy)
  howCommon: uncommon
  ages: [30, 80]
  course: [3d, 6m]
  always: [neck_pain]
  usually: [arm_nerve_pain, hand_numbness]
  often: [arm_pain, shoulder_pain]
  sometimes: [weak_grip, stiff_neck]
  care: doctor_soon
  specialty: orthopaedics
  advice: Have the arm's strength and reflexes checked. Most settle with time and physiotherapy.
  emergencyIf: walking becomes unsteady, or an arm suddenly turns weak.

- name: Osteoarthritis
  howCommon: very_common
  ages: [48, 120]
  femaleShare: 0.6
  course: [2m, 20y]
  usually: [joint_stiffness, joint_pain]
  often: [knee_pain, joint_pain_with_use, hip_pain, joint_grating, hand_joint_pain]
  sometimes: [joint_swelling, limping, morning_stiffness, groin_pain]
  risks: { overweight: 2 }
  care: doctor_soon
  specialty: orthopaedics
  advice: Strengthening exercise, a healthy weight and anti-inflammatory gel help most. A doctor can confirm it and plan treatment.
  emergencyIf: a joint turns hot and swollen with a fever.

- name: Rheumatoid or psoriatic arthritis
  howCommon: uncommon
  ages: [22, 80]
  femaleShare: 0.72
  course: [3w, 5y]
  usually: [morning_stiffness, hand_joint_pain, joint_swelling, joint_pain]
  often: [tiredness, wrist_pain]
  sometimes: [slight_fever, weight_loss, hot_joint, weak_grip, knee_pain, scaly_plaques, face_swelling, heel_pain]
  care: doctor_soon
  specialty: rheumatology
  advice: Swollen joints that are stiff each morning need blood tests soon. Early treatment prevents damage.
  emergencyIf: one joint turns hot and very painful with a fever.

- name: Gout
  howCommon: common
  ages: [32, 120]
  femaleShare: 0.22
  course: [3h, 10d]
  usually: [big_toe_pain, hot_joint, joint_pain]
  often: [red_skin, local_swelling]
  sometimes:
    [ankle_pain, knee_pain, limping, slight_fever, hot_red_skin, cannot_bear_weight, leg_swelling, heel_pain, skin_pain]
  risks: { heavy_drinking: 3, takes_pressure_medicine: 2, kidney_disease: 2, overweight: 2 }
  care: doctor_today
  specialty: general_practice
  advice: Early treatment shortens an attack. Raise and cool the joint, drink water and avoid alcohol.
  emergencyIf: there is a fever, or you feel very unwell.

- name: Infected joint or bone (septic arthritis, osteomyelitis)
  howCommon: rare
  course: [6h, 7d]
  usually: [fever, cannot_bear_weight, joint_pain, joint_swelling]
  often: [knee_pain, chills, joint_stiffness, hip_pain, hot_joint]
  sometimes:
    [
      limping,
      bone_pain,
      high_fever,
      feeling_unwell,
      hot_red_skin,
      leg_pain,
      fussy,
      shoulder_pain,
      ankle_pain,
      elbow_pain,
      wrist_pain,
    ]
  risks: { recent_surgery: 4, diabetes: 2, weak_immune_system: 3 }
  care: emergency
  specialty: orthopaedics
  advice: A hot, swollen joint with fever can be destroyed within days. Go to hospital now.

- name: Polymyalgia rheumatica
  howCommon: rare
  ages: [58, 120]
  femaleShare: 0.7
  course: [2w, 1y]
  usually: [shoulder_hip_stiffness, morning_stiffness]
  often: [shoulder_pain, hip_pain, tiredness, body_aches]
  sometimes: [weight_loss, slight_fever, neck_pain, low_mood]
  care: doctor_soon
  specialty: rheumatology
  advice: A blood test supports it, and steroids bring quick relief.
  emergencyIf: there is a new headache, jaw pain on chewing, or changed sight.

- name: Lupus (systemic lupus erythematosus)
  howCommon: rare
  ages: [15, 50]
  femaleShare: 0.9
  course: [4w, 5y]
  usually: [joint_pain, tiredness, butterfly_rash]
  often: [mouth_ulcers, hair_loss, fever]
  sometimes: [cold_fingers, joint_swelling, pleuritic_pain, red_cheeks, weight_loss, slight_fever, hand_joint_pain]
  care: doctor_soon
  specialty: rheumatology
  advice: Joint pain with rashes and tiredness needs blood and urine tests. Protect your skin from the sun.
  emergencyIf: there is chest pain, breathlessness, confusion or a fit.

- name: Fibromyalgia
  howCommon: uncommon
  ages: [22, 65]
  femaleShare: 0.85
  course: [3m, 20y]
  always: [body_aches]
  usually: [tiredness, poor_sleep]
  often: [poor_concentration, headache]
  sometimes: [low_mood, morning_stiffness, skin_pain, joint_pain]
  care: doctor_soon
  specialty: rheumatology
  advice: A doctor can rule out other causes. Gentle, regular exercise and better sleep help most.
  emergencyIf: there is sudden weakness or chest pain.

- name: Muscle strain or soreness
  howCommon: common
  ages: [3, 120]
  course: [0h, 2w]
  often: [body_aches, leg_pain, calf_pain]
  sometimes:
    [
      arm_pain,
      shoulder_pain,
      muscle_cramps,
      injury,
      bruise,
      local_swelling,
      limping,
      joint_stiffness,
      hip_pain,
      groin_pain,
    ]
  risks: { overuse: 8 }
  care: self_care
  specialty: orthopaedics
  advice: Rest it for two days with ice, then return to movement gradually. Paracetamol or an anti-inflammatory gel helps.
  emergencyIf: urine turns cola-coloured, or one calf swells and turns warm.

- name: Muscle breakdown (rhabdomyolysis)
  howCommon: very_rare
  ages: [14, 120]
  course: [6h, 5d]
  always: [body_aches, dark_urine]
  usually: [weakness]
  sometimes: [little_urine, nausea, leg_pain, local_swelling]
  risks: { overuse: 8, takes_statin: 3, heat_exposure: 3 }
  care: emergency
  specialty: general_practice
  advice: Very sore muscles with dark urine can damage the kidneys. Drink water and go to hospital now.

- name: Ordinary leg cramps
  howCommon: common
  ages: [16, 120]
  course: [0h, 3m]
  always: [muscle_cramps]
  sometimes: [calf_pain, poor_sleep]
  risks: { pregnant: 3, overuse: 2 }
  care: self_care
  specialty: general_practice
  advice: Stretch and massage the muscle, and drink enough. Calf stretches before bed may prevent it.
  emergencyIf: one calf stays swollen, warm and painful.

- name: Sprain of the ankle, knee or wrist
  howCommon: very_common
  ages: [5, 120]
  course: [0h, 2w]
  usually: [twisted_joint, joint_pain, injury]
  often: [ankle_pain, joint_swelling, leg_swelling, bruise, limping, local_swelling]
  sometimes: [wrist_pain, knee_pain, joint_stiffness, heel_pain, hand_joint_pain, wrist_injury]
  care: self_care
  raisedBy: [wrist_pain]
  raisedFromAge: 65
  specialty: orthopaedics
  advice: Rest it, use ice for 15 minutes at a time, support it and raise it. Start moving it gently after two days.
  emergencyIf: the limb looks bent, or turns numb, cold or blue.

- name: Broken bone (fracture) or dislocation
  howCommon: uncommon
  course: [0h, 4d]
  usually: [injury]
  often: [deformity, bone_pain, local_swelling, bruise, joint_swelling, joint_pain, cannot_bear_weight]
  sometimes:
    [
      wrist_pain,
      ankle_pain,
      arm_pain,
      leg_pain,
      twisted_joint,
      shoulder_pain,
      leg_swelling,
      numbness,
      elbow_pain,
      hand_joint_pain,
      heel_pain,
      limping,
      wrist_injury,
    ]
  care: doctor_today
  raisedBy: [deformity, numbness]
  raisedIfSevere: [injury, joint_pain, arm_pain, leg_pain, bone_pain]
  specialty: orthopaedics
  advice: This needs an X-ray. Keep the limb still and raised, and take off any rings.
  emergencyIf: the limb looks bent, bone shows, or it turns numb, cold or blue.

- name: Broken hip (hip fracture)
  howCommon: uncommon
  ages: [66, 120]
  femaleShare: 0.72
  course: [0h, 3d]
  usually: [injury, cannot_bear_weight, hip_pain]
  often: [deformity, groin_pain]
  sometimes: [bruise, leg_pain]
  care: emergency
  specialty: orthopaedics
  advice: Do not try to stand. Keep warm, eat and drink nothing, and call an ambulance.

- name: Torn knee cartilage or ligament (meniscus, ACL)
  howCommon: uncommon
  ages: [13, 65]
  course: [1h, 3m]
  always: [knee_pain]
  usually: [knee_locking, joint_swelling, twisted_joint]
  often: [limping, joint_stiffness]
  sometimes: [cannot_bear_weight, joint_grating]
  care: doctor_soon
  specialty: orthopaedics
  advice: A knee that locks, swells or gives way should be examined. Use ice and avoid twisting on it.
  emergencyIf: the knee is hot with a fever, or the foot turns cold or numb.

- name: Overuse knee pain (patellofemoral pain)
  howCommon: common
  ages: [11, 48]
  course: [2d, 2m]
  always: [knee_pain]
  often: [joint_pain_with_use, joint_grating]
  risks: { overuse: 4 }
  care: self_care
  specialty: orthopaedics
  advice: Cut back what hurts, use ice, and strengthen the thigh and hip muscles.
  emergencyIf: the knee turns hot and swollen with a fever.

- name: Rotator cuff problem or frozen shoulder
  howCommon: common
  ages: [35, 80]
  course: [2w, 2y]
  always: [shoulder_pain]
  often: [joint_stiffness]
  sometimes: [arm_pain, poor_sleep, joint_pain_with_use]
  risks: { overuse: 2, diabetes: 2 }
  care: doctor_soon
  specialty: orthopaedics
  advice: Keep the shoulder gently moving. Physiotherapy, and sometimes an injection, speeds recovery.
  emergencyIf: the pain comes with chest pressure, sweating or breathlessness.

- name: Shoulder strain (rotator cuff tendonitis)
  howCommon: common
  ages: [16, 65]
  course: [12h, 2w]
  always: [shoulder_pain]
  often: [joint_pain_with_use]
  sometimes: [arm_pain, joint_stiffness, neck_pain, poor_sleep]
  risks: { overuse: 5 }
  care: self_care
  raisedBy: [fever, injury]
  specialty: general_practice
  advice: Keep the shoulder moving gently, and leave overhead work and heavy lifting for now. See a doctor if it is no better in two weeks.
  emergencyIf: it comes with chest pain, sweating or breathlessness, or the joint turns hot and swollen.

- name: Tendon overuse (tennis elbow, tendonitis)
  howCommon: common
  ages: [16, 70]
  course: [2d, 2m]
  always: [joint_pain]
  often: [elbow_pain, wrist_pain, joint_pain_with_use]
  sometimes: [arm_pain, weak_grip, shoulder_pain, hand_joint_pain]
  risks: { overuse: 5 }
  care: self_care
  specialty: orthopaedics
  advice: Ease off the movement that set it off, and use ice and an anti-inflammatory gel.
  emergencyIf: the joint turns hot and swollen with a fever.

- name: Plantar fasciitis
  howCommon: common
  ages: [20, 75]
  course: [3d, 3m]
  always: [heel_pain]
  sometimes: [limping, morning_stiffness]
  risks: { overuse: 2, overweight: 2 }
  care: self_care
  raisedBy: [diabetes]
  specialty: orthopaedics
  advice: Wear cushioned shoes, stretch the calf and sole every day, and roll the foot over a cold bottle.
  emergencyIf: the foot turns cold and pale, or hot and swollen with a fever.

- name: Inflamed cushion over a joint (bursitis)
  howCommon: uncommon
  ages: [25, 120]
  course: [1d, 3w]
  usually: [joint_swelling, joint_pain]
  often: [elbow_pain, knee_pain]
  sometimes: [hip_pain, local_swelling]
  risks: { overuse: 3 }
  care: self_care
  raisedBy: [fever, hot_joint, hot_red_skin]
  specialty: orthopaedics
  advice: Rest it, use ice, and avoid kneeling or leaning on it. See a doctor if it is no better in two weeks.
  emergencyIf: the joint turns hot and red, with a fever.

- name: Ganglion or bunion
  howCommon: uncommon
  ages: [12, 120]
  course: [3d, 20y]
  always: [joint_lump]
  sometimes: [wrist_pain, big_toe_pain, hand_joint_pain]
  care: self_care
  specialty: orthopaedics
  advice: Both are harmless. Wide shoes ease a bunion, and a ganglion often goes by itself. See a doctor if it hurts or grows.
  emergencyIf: it turns hot and red, with a fever.

- name: Trigger finger or Dupuytren's contracture
  howCommon: uncommon
  ages: [35, 120]
  course: [1w, 10y]
  always: [finger_locking]
  sometimes: [hand_joint_pain, joint_stiffness, joint_lump]
  risks: { diabetes: 3 }
  care: doctor_soon
  raisedBy: [injury, cut]
  specialty: orthopaedics
  advice: A splint, an injection or a small operation can free it. Book a visit.
  emergencyIf: the whole finger is swollen, red and too painful to straighten.

- name: Torn Achilles tendon or calf muscle
  howCommon: rare
  ages: [25, 75]
  course: [0h, 1w]
  usually: [injury, limping]
  often: [calf_pain, heel_pain, cannot_bear_weight]
  sometimes: [leg_swelling, bruise, ankle_pain]
  risks: { overuse: 3, takes_antibiotics: 2 }
  care: doctor_today
  specialty: orthopaedics
  advice: Keep your weight off it and have it examined today. It heals best if it is supported early.
  emergencyIf: the calf swells and there is chest pain or breathlessness.

- name: Abscess beside the spinal cord (spinal epidural abscess)
  howCommon: very_rare
  ages: [18, 120]
  course: [1d, 3w]
  always: [back_pain]
  usually: [fever]
  often: [leg_weakness, night_back_pain]
  sometimes: [leg_numbness, chills, neck_pain, sciatic_pain, low_back_pain, upper_back_pain]
  risks: { street_drugs: 12, recent_surgery: 5, diabetes: 3, weak_immune_system: 3 }
  care: emergency
  specialty: neurology
  advice: Back pain with a fever can be an infection by the spine. It needs a scan in hospital now.
