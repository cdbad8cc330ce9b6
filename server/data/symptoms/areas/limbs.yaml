area: limbs
symptoms:
  back_pain:
    name: Back pain
    also: stiff back, back spasm, spine pain, back muscle spasm, bad back, tailbone pain
    alwaysAsk: [saddle_numbness]
  low_back_pain:
    name: Lower back pain
    also: lumbago, lumbar pain, pulled back, stiff lower back, back pain when bending, back pain worse with movement, back pain after lifting, sore lower back muscles, put my back out, threw my back out, strained back, slipped disc, back went out
    kindOf: [back_pain]
  upper_back_pain:
    name: Pain between the shoulder blades
    also: upper back pain, mid back pain, pain between shoulders, thoracic back pain
    kindOf: [back_pain]
  night_back_pain:
    name: Back pain that is worse at rest or at night
    also: back pain at night, back pain better with exercise, back pain wakes me
    kindOf: [back_pain]
    leastCare: doctor_soon
  sciatic_pain:
    name: Pain shooting down the leg
    also: sciatica, back pain spreading to leg, pain spreading down leg, buttock pain, radicular pain, pain down back of thigh, pain down both legs
  saddle_numbness:
    name: Numb between the legs or around the bottom
    also: saddle anaesthesia, saddle numbness, numb between the legs, numb bottom, numb down below, numb private parts, numb genitals, numb buttocks, perineal numbness, numb groin, numbness around anus, numb inner thighs, cannot feel when wiping, tingling between legs, numb penis, numb vagina
  neck_pain:
    name: Neck pain
    also: cricked neck, wry neck, pain turning head, torticollis, neck spasm, neck and shoulder tension, tight neck muscles, tight shoulders, tight neck, crick in neck, slept on neck wrong
  arm_nerve_pain:
    name: Pain shooting from the neck down the arm
    also: neck pain spreading to arm, shooting arm pain, trapped nerve in neck
    kindOf: [neck_pain]
  joint_pain:
    name: Joint pain
    also: arthralgia, arthritis, pain in many joints, polyarthralgia
  shoulder_pain:
    name: Shoulder pain
    also: pain lifting arm, cannot lift arm above head, stiff shoulder, pain reaching overhead, frozen shoulder, cannot lie on shoulder
    kindOf: [joint_pain]
  shoulder_tip_pain:
    name: Pain at the shoulder tip or blade
    also: shoulder tip pain, pain spreading to right shoulder, right shoulder blade pain, scapula pain
  elbow_pain:
    name: Elbow pain
    also: tennis elbow, outer elbow pain, pain when gripping
    kindOf: [joint_pain]
  wrist_pain:
    name: Wrist pain
    also: pain at base of thumb
    kindOf: [joint_pain]
  hand_joint_pain:
    name: Pain in the hands or fingers
    also: hand pain, finger pain, finger joint pain, knuckle pain, small joint pain, joint pain in both hands, symmetrical joint pain
    kindOf: [joint_pain]
  hip_pain:
    name: Hip pain
    also: stiff hip
    kindOf: [joint_pain]
  knee_pain:
    name: Knee pain
    also: kneecap pain, knee pain on stairs
    kindOf: [joint_pain]
  ankle_pain:
    name: Ankle pain
    also: tender outer ankle
    kindOf: [joint_pain]
  big_toe_pain:
    name: Painful big toe
    also: swollen toe, red toe, toe pain, podagra, swollen big toe, red big toe, gout, first metatarsophalangeal joint pain, red hot swollen toe
    kindOf: [joint_pain]
  joint_pain_with_use:
    name: Joint pain that is worse with use
    also: joint pain on activity, pain worse with activity, joint pain better with rest, pain worse with movement
    kindOf: [joint_pain]
  joint_swelling:
    name: Swollen joint
    also: swollen knee, joint effusion, swollen knuckles, swollen wrist, swollen elbow, fluid on knee, swollen finger joints
  joint_lump:
    name: A lump on a wrist, finger or foot
    also: ganglion, lump on wrist, bunion, lump on big toe, lump on finger, bony lump
  hot_joint:
    name: A hot, red, swollen joint
    also: red joint, hot joint, hot swollen knee, inflamed joint, red knee, red swollen joint, hot knee
    kindOf: [joint_swelling, joint_pain]
    leastCare: doctor_today
  joint_stiffness:
    name: Stiff joints
    also: stiffness, stiff knee, reduced range of movement, stiff fingers, cannot bend joint, limited range of motion, stiff hands, cannot move joint
  morning_stiffness:
    name: Stiff for a long time each morning
    also: morning stiffness, stiff on waking, morning joint stiffness
    kindOf: [joint_stiffness]
  joint_grating:
    name: A joint that grates or creaks
    also: crepitus, grinding knee, creaking joints, clicking knee
  knee_locking:
    name: Knee locks or gives way
    also: knee locking, knee giving way, unstable knee, pop in knee, knee buckling
  finger_locking:
    name: A finger that catches or stays bent
    also: trigger finger, finger locks, clicking finger, cannot straighten finger
  shoulder_hip_stiffness:
    name: Both shoulders and hips ache and are stiff
    also: shoulder and hip stiffness, shoulder and hip pain, girdle pain, trouble getting out of a chair, pain in both shoulders, both shoulders stiff
  heel_pain:
    name: Pain in the heel or sole
    also: heel pain, foot pain, arch pain, heel pain with first steps in morning, achilles pain, pain in bottom of foot
  arm_pain:
    name: Arm pain
    also: forearm pain, upper arm pain, left arm pain, heavy arm, pain down arm, pain in both arms
  leg_pain:
    name: Leg pain
    also: thigh pain, shin pain, heavy legs, hamstring pain, limb pain, lower leg pain, shin splints, growing pains
  calf_pain:
    name: Calf pain
    also: pain in back of lower leg, tight calf, pain behind knee, back of leg hurts
    kindOf: [leg_pain]
    alwaysAsk: [recent_surgery, immobility]
  walking_leg_pain:
    name: Leg pain on walking that stops with rest
    also: claudication, intermittent claudication, calf pain when walking relieved by rest, calf cramp when walking, leg pain when walking, calf pain when walking
    kindOf: [leg_pain]
  leg_swelling:
    name: Swollen leg, ankle or foot
    also: leg swelling, swollen ankle, swollen foot, lower leg swelling
  one_leg_swelling:
    name: One leg is swollen
    also: swollen calf, unilateral leg swelling, one calf bigger, painful swollen leg, swollen left leg, swollen right leg, painful swollen calf, tight swollen calf, blood clot in leg, one leg bigger than the other
    kindOf: [leg_swelling]
    alwaysAsk: [recent_surgery, immobility]
    leastCare: doctor_today
  both_legs_swelling:
    name: Both ankles or legs are swollen
    also: both legs swollen, both ankles swollen, pitting oedema, peripheral oedema, fluid retention, swollen feet and ankles, swollen ankles, swollen legs, swollen feet
    kindOf: [leg_swelling]
  red_leg:
    name: A red, warm leg
    also: red leg, warm leg, red calf, warm calf, red swollen leg, red shin, hot swollen leg, hot leg, hot calf
    kindOf: [hot_red_skin]
  cold_limb:
    name: A limb suddenly cold, pale and painful
    also: cold pale leg, cold leg, no pulse in foot, blue foot, pulseless limb, one cold foot, pale leg, cold foot, white foot, pale foot, blue leg, cold numb leg, cold white hand, one cold arm, foot gone purple, icy foot
    emergencyIfSevere: true
    leastCare: emergency
  cold_fingers:
    name: Fingers turn white or blue in the cold
    also: raynauds, cold hands and feet, white fingers, cold hands, blue fingers, cold extremities, fingers change colour, cold feet, icy hands and feet
  chilblains:
    name: Itchy, red toes or fingers after cold
    also: chilblains, itchy red toes, itchy red fingers, burning itchy toes, itchy swollen toes
  varicose_veins:
    name: Bulging veins in the legs
    also: varicose veins, twisted veins, swollen veins, dilated veins
  muscle_cramps:
    name: Muscle cramps
    also: leg cramps, night cramps, muscle spasm, twitching, charley horse, calf cramp, muscle twitching
  restless_legs:
    name: An urge to move the legs at night
    also: restless legs, jumpy legs, crawling feeling in legs, cannot keep legs still
    canWaitIfSevere: true
  hand_numbness:
    name: Numb or tingling hand
    also: numb fingers, tingling fingers, numb hand, tingling hands, hand numbness at night, tingling thumb and index finger, tingling arm, numb arm
    kindOf: [numbness]
  foot_numbness:
    name: Numb, tingling or burning feet
    also: numb feet, tingling feet, burning feet, numb toes, tingling toes, neuropathy, tingling hands and feet, numb hands and feet
    kindOf: [numbness]
  leg_numbness:
    name: Numb or tingling leg
    also: numb leg, tingling leg, numb thigh
    kindOf: [numbness]
  both_legs_numb:
    name: Both legs are numb
    also: cannot feel legs, no feeling in both legs, both legs tingling, numb from the waist down
    kindOf: [leg_numbness]
  weak_grip:
    name: Weak grip
    also: dropping things, hand weakness, clumsy hand, cannot grip, cannot hold things, hand not working, cannot hold a cup, hand will not grip
  leg_weakness:
    name: Weak legs
    also: muscle weakness in legs, foot drop, legs giving way, weakness in both legs, weak foot, cannot lift foot, cannot move legs, legs getting weaker, legs buckling, jelly legs, legs will not work, legs collapsed, legs gave way
    emergencyIfSevere: true
    leastCare: doctor_today
  rising_weakness:
    name: Weakness spreading up from the feet
    also: ascending weakness, ascending paralysis, progressive weakness of legs and arms, numbness spreading up legs, tingling moving up legs, weakness moving up
    kindOf: [leg_weakness]
    leastCare: emergency
  cannot_bear_weight:
    name: Cannot stand on or use a limb
    also: cannot bear weight, cannot walk, cannot put weight on foot, refusing to walk, cannot use arm, cannot stand, non weight bearing, will not walk, will not move arm, not using arm, will not stand, cannot walk on it, cannot get up off the floor, refuses to put weight on leg, will not put weight on leg, cannot put weight on it, cannot put weight on knee, cannot put weight on ankle, cannot put weight on leg, cannot put weight on hip
    emergencyIfSevere: true
    leastCare: doctor_today
  limping:
    name: Limping
    also: limp, trouble walking, hobbling, pain on walking
  bone_pain:
    name: Deep pain in a bone
    also: bone pain, bony tenderness, point tenderness
