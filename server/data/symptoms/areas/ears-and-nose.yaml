area: ears_nose
symptoms:
  ear_pain:
    name: Earache
    also: ear infection, pulling at ear, tugging ear, rubbing ear, throbbing ear, bulging eardrum, red eardrum, bulging tympanic membrane, ear pulling, grabbing ear
  outer_ear_pain:
    name: Ear hurts when touched or pulled
    also: ear tender to touch, tragus tenderness, swollen ear canal, pain moving the outer ear, red ear canal
    kindOf: [ear_pain]
  ear_discharge:
    name: Fluid coming from the ear
    also: ear discharge, otorrhoea, pus from ear, runny ear, leaking ear, ear leaking, blood from ear, clear fluid from ear
    leastCare: doctor_soon
  itchy_ear:
    name: Itchy ear
    also: itchy ear canal
  blocked_ear:
    name: Blocked ear
    also: ear fullness, ear pressure, plugged ear, popping ears, earwax, ear wax
  hearing_loss:
    name: Hearing less well
    also: hearing loss, deafness, muffled hearing, trouble hearing, hard of hearing
  sudden_hearing_loss:
    name: Hearing lost suddenly in one ear
    also: sudden deafness, sudden hearing loss, went deaf, woke up deaf, cannot hear in one ear
    kindOf: [hearing_loss]
    leastCare: emergency
  tinnitus:
    name: Ringing in the ears
    also: tinnitus, buzzing in ear, humming in ear, roaring in ear, noise in ear
  swelling_behind_ear:
    name: Red, tender swelling behind the ear
    also: swelling behind ear, mastoid tenderness, ear sticking out, pain behind ear, redness behind ear
    leastCare: doctor_today
  nose_trouble:
    name: Runny or blocked nose
    also: cold symptoms, a cold, head cold, common cold, coryza, catarrh, sniffles, snuffly
    canWaitIfSevere: true
  runny_nose:
    name: Runny nose
    also: rhinorrhoea, nasal discharge, dripping nose, streaming nose, snot, clear nasal discharge, watery nose, rhinitis
    kindOf: [nose_trouble]
    canWaitIfSevere: true
  blocked_nose:
    name: Blocked nose
    also: nasal congestion, congestion, bunged up, nasal obstruction, cannot breathe through nose, sinus congestion, mouth breathing
    kindOf: [nose_trouble]
    canWaitIfSevere: true
  thick_nasal_discharge:
    name: Thick green or yellow mucus from the nose
    also: purulent nasal discharge, green nasal discharge, yellow nasal discharge, green snot, thick nasal discharge, discoloured nasal discharge
    kindOf: [runny_nose]
  postnasal_drip:
    name: Mucus dripping down the throat
    also: postnasal drip, post nasal drip, throat clearing, mucus in throat, postnasal drainage
    canWaitIfSevere: true
  sneezing:
    name: Sneezing
    also: sneezing fits, sneezing attacks
    canWaitIfSevere: true
  itchy_nose:
    name: Itchy nose or throat
    also: itchy nose, itchy throat, itchy palate, itchy roof of mouth
    canWaitIfSevere: true
  smell_loss:
    name: Loss of smell or taste
    also: anosmia, cannot smell, cannot taste, loss of smell, loss of taste, ageusia, altered taste, no sense of smell, no taste
    canWaitIfSevere: true
  nosebleed:
    name: Nosebleed
    also: bleeding nose, epistaxis, nose will not stop bleeding
  object_in_nose_or_ear:
    name: Something stuck in the nose or ear
    also: bead in nose, object in ear, object up nose, insect in ear, something stuck in ear, something stuck up nose
    leastCare: doctor_today
  snoring:
    name: Loud snoring
    also: snoring
    canWaitIfSevere: true
  sleep_pauses:
    name: Breathing pauses during sleep
    also: sleep apnoea, stops breathing in sleep, gasping in sleep, choking in sleep, witnessed apnoeas, waking up gasping
