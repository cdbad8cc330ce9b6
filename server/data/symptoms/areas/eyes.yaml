area: eyes
symptoms:
  red_eye:
    name: Red eye
    also: pink eye, bloodshot eyes, conjunctivitis, conjunctival injection, inflamed eye, red conjunctiva
  blood_patch_eye:
    name: A patch of blood on the white of the eye
    also: blood in eye, burst blood vessel in eye, subconjunctival haemorrhage, bright red patch on eye
    kindOf: [red_eye]
  eye_pain:
    name: Eye pain
    also: aching eye, ocular pain, severe eye pain, painful eyeball
    emergencyIfSevere: true
  painful_red_eye:
    name: A painful, red eye
    also: hard red eye
    kindOf: [eye_pain, red_eye]
    emergencyIfSevere: true
    leastCare: doctor_today
  eye_movement_pain:
    name: Pain on moving the eye
    also: painful eye movements
    kindOf: [eye_pain]
  itchy_eyes:
    name: Itchy eyes
    also: rubbing eyes, itchy watery eyes, ocular itching, dark circles under eyes, allergic shiners
    canWaitIfSevere: true
  watery_eyes:
    name: Watery eyes
    also: tearing, streaming eyes, lacrimation, runny eyes, teary eye, watery eye discharge, clear eye discharge, weeping eye
    canWaitIfSevere: true
  sticky_eyes:
    name: Sticky discharge from the eye
    also: eye discharge, sticky eyes, crusty eyes, pus in eye, eyelids stuck together, gunky eyes, eyes stuck shut in the morning, yellow eye discharge, goopy eyes, gummy eyes, mucky eyes
  gritty_eyes:
    name: Dry or gritty eyes
    also: dry eyes, gritty eyes, burning eyes, sand in eye, foreign body sensation in eye, irritated eyes, feels like something in eye, stinging eyes, scratchy eyes, eye irritation, eye discomfort, tired eyes, eye strain
  eyelid_lump:
    name: A lump on the eyelid
    also: stye, painful eyelid, eyelid pimple, chalazion, hordeolum, tender red lump on eyelid, lump on eye
  swollen_eyelid:
    name: Swollen eyelid
    also: puffy eyes, swelling around eye, periorbital swelling, red swollen eyelid, eye swollen shut
  crusty_eyelids:
    name: Flaky, red eyelid edges
    also: crusty eyelashes, flaky eyelids, itchy eyelids, red eyelids, crusty eyelids
  eyelid_twitch:
    name: Twitching eyelid
    also: eye twitch, flickering eyelid, jumping eyelid
    canWaitIfSevere: true
  vision_change:
    name: Changed or blurred vision
    also: blurred vision, vision problems, visual disturbance, fuzzy vision, cannot see clearly, vision changes, trouble seeing, trouble focusing eyes, blurry, blurry eyes, hazy vision
    leastCare: doctor_soon
    emergencyIfSevere: true
  vision_loss:
    name: Sudden loss of sight
    also: vision loss, blindness, blind in one eye, cannot see out of one eye, visual field loss, vision went black, amaurosis, loss of vision, cannot see, lost half my vision, went blind, vision went dark, part of vision missing, lost side vision, tunnel vision, lost sight in one eye, eye went black, can only see half
    kindOf: [vision_change]
  vision_curtain:
    name: A shadow or curtain over the sight
    also: curtain over vision, shadow in vision, dark veil over eye, curtain coming down over eye, curtain over eye, dark patch in vision, black spot blocking vision, shadow over eye, like a curtain came down
    kindOf: [vision_loss]
  gradual_blur:
    name: Sight slowly getting worse
    also: gradual vision loss, cloudy vision, misty vision, trouble seeing at night, trouble reading, glare when driving, faded colours, straight lines look wavy
    kindOf: [vision_change]
  double_vision:
    name: Double vision
    also: diplopia, seeing double
    kindOf: [vision_change]
    emergencyIfSevere: true
    leastCare: doctor_today
  halos:
    name: Haloes around lights
    also: halos, rings around lights, rainbow circles, seeing halos
    kindOf: [vision_change]
  floaters:
    name: New floaters or flashes
    also: floaters, flashes of light, flashing lights, spots in vision, cobwebs in vision, photopsia, seeing spots, floaters in eye, specks in vision, black dots in vision, seeing stars, sparkles in vision, flashes in eye, shower of black specks
    emergencyIfSevere: true
    leastCare: doctor_today
  aura:
    name: Zigzags or shimmering before a headache
    also: aura, visual aura, zigzag lines, shimmering lights, scintillating scotoma, zigzag vision, flashing lights before headache
  droopy_eyelid:
    name: Drooping eyelid
    also: ptosis, droopy eye
    leastCare: doctor_soon
  bulging_eyes:
    name: Bulging eyes
    also: proptosis, exophthalmos, staring eyes, protruding eyes
    leastCare: doctor_soon
  tiny_pupils:
    name: Pinpoint pupils
    also: small pupils, constricted pupils, miosis
  unequal_pupils:
    name: One pupil is bigger than the other
    also: unequal pupils, uneven pupils, one dilated pupil, pupils different sizes, blown pupil
    leastCare: doctor_today
