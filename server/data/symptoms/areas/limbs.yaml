area: limbs
symptoms:
  back_pain:
    name: Back pain
    also: stiff back, back spasm, upper back pain, spine pain, pain between shoulder blades, mid back pain, back muscle spasm
    alwaysAsk: [saddle_numbness]
  low_back_pain:
    name: Lower back pain
    also: lumbago, lumbar pain, pulled back, stiff lower back, back pain when bending, back pain worse with movement, back pain after lifting, sore lower back muscles
    kindOf: [back_pain]
  night_back_pain:
    name: Back pain that is worse at rest or at night
    also: back pain at night, back pain better with exercise, back pain wakes me
    kindOf: [back_pain]
  sciatic_pain:
    name: Pain shooting down the leg
    also: sciatica, back pain spreading to leg, pain spreading down leg, buttock pain, radicular pain, pain down back of thigh, pain down both legs
  saddle_numbness:
    name: Numb between the legs or around the bottom
    also: saddle anaesthesia, saddle numbness, numb between the legs, numb bottom, numb down below, numb private parts, numb genitals, numb buttocks, perineal numbness, numb groin, numbness around anus, numb inner thighs
  neck_pain:
    name: Neck pain
    also: cricked neck, wry neck, pain turning head, torticollis, neck spasm, neck and shoulder tension, tight neck muscles, tight shoulders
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
  hot_joint:
    name: A hot, red, swollen joint
    also: red joint, hot joint, hot swollen knee, inflamed joint, red knee, red swollen joint, hot knee
    kindOf: [joint_swelling, joint_pain]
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
  shoulder_hip_stiffness:
    name: Both shoulders and hips ache and are stiff
    also: shoulder and hip stiffness, shoulder and hip pain, girdle pain, trouble getting out of a chair, pain in both shoulders, both shoulders stiff
  heel_pain:
    name: Pain in the heel or sole
    also: heel pain, foot pain, arch pain, heel pain with first steps in morning, achilles pain, pain in bottom of foot
  arm_pain:
    name: Arm pain
    also: forearm pain, upper arm pain, left arm pain
  leg_pain:
    name: Leg pain
    also: thigh pain, shin pain, heavy legs, hamstring pain, limb pain, lower leg pain
  calf_pain:
    name: Calf pain
    also: pain in back of lower leg, tight calf, pain behind knee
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
    also: swollen calf, unilateral leg swelling, one calf bigger, painful swollen leg, swollen left leg, swollen right leg, painful swollen calf
    kindOf: [leg_swelling]
    needsDoctor: true
    alwaysAsk: [recent_surgery, immobility]
  both_legs_swelling:
    name: Both ankles or legs are swollen
    also: both legs swollen, both ankles swollen, pitting oedema, peripheral oedema, fluid retention, swollen feet and ankles, swollen ankles, swollen legs, swollen feet
    kindOf: [leg_swelling]
  red_leg:
    name: A red, warm leg
    also: red leg, warm leg, red calf, warm calf, red swollen leg, red shin
    kindOf: [hot_red_skin]
  cold_limb:
    name: A limb suddenly cold, pale and painful
    also: cold pale leg, cold leg, no pulse in foot, blue foot, pulseless limb, one cold foot, pale leg, cold foot
    needsDoctor: true
  cold_fingers:
    name: Fingers turn white or blue in the cold
    also: raynauds, cold hands and feet, white fingers, cold hands, blue fingers, cold extremities, fingers change colour, cold feet
  varicose_veins:
    name: Bulging veins in the legs
    also: varicose veins, twisted veins, swollen veins, dilated veins
  muscle_cramps:
    name: Muscle cramps
    also: leg cramps, night cramps, muscle spasm, twitching, charley horse, calf cramp, muscle twitching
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
    also: numb leg, tingling leg, numb thigh, cannot feel legs, no feeling in legs
    kindOf: [numbness]
  weak_grip:
    name: Weak grip
    also: dropping things, hand weakness, clumsy hand
  leg_weakness:
    name: Weak legs
    also: muscle weakness in legs, foot drop, legs giving way, weakness in both legs, weak foot, cannot lift foot, cannot move legs
    needsDoctor: true
  rising_weakness:
    name: Weakness spreading up from the feet
    also: ascending weakness, ascending paralysis, progressive weakness of legs and arms
    kindOf: [leg_weakness]
  cannot_bear_weight:
    name: Cannot stand on or use a limb
    also: cannot bear weight, cannot walk, cannot put weight on foot, refusing to walk, cannot use arm, cannot stand, non weight bearing
    needsDoctor: true
  limping:
    name: Limping
    also: limp, trouble walking, hobbling, pain on walking
  bone_pain:
    name: Deep pain in a bone
    also: bone pain, bony tenderness, point tenderness
