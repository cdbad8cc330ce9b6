area: head
symptoms:
  headache:
    name: Headache
    also: sore head, bad head, pain at the back of the head, occipital headache, frontal headache, forehead pain, severe headache, constant headache
    alwaysAsk: [thunderclap_headache]
  thunderclap_headache:
    name: Sudden, worst-ever headache
    also: thunderclap headache, worst headache of my life, sudden severe headache, worst headache, explosive headache, sudden excruciating headache, never had a headache this bad, sudden headache, headache came on in seconds, like being hit on the head, head exploding, pop in head, headache during sex, worst pain ever in head, headache came on like a bang
    kindOf: [headache]
  one_sided_headache:
    name: Headache on one side
    also: unilateral headache, half of head hurts, left sided headache, right sided headache, hemicrania, one sided throbbing headache
    kindOf: [headache]
  throbbing_headache:
    name: Throbbing headache
    also: pounding headache, pulsating headache, pulsing headache, migraine
    kindOf: [headache]
  band_headache:
    name: Headache like a tight band
    also: tension headache, pressure around head, pressing headache, dull headache, headache on both sides, band around head, head pressure, squeezing headache, tight head
    kindOf: [headache]
  morning_headache:
    name: Headache that is worst on waking
    also: morning headache, headache worse lying down, headache wakes me at night, headache worse with coughing or straining, progressively worsening headache
    kindOf: [headache]
  temple_pain:
    name: Tender temple or scalp
    also: temple pain, scalp tenderness, temporal headache, hurts to brush hair, tender temporal artery
    kindOf: [headache]
  pain_behind_eye:
    name: Pain behind or around the eye
    also: pain behind eyes, pain around one eye, retro orbital pain, periorbital pain, headache behind eye, orbital pain
    kindOf: [headache]
  dizziness:
    name: Dizziness
    also: dizzy spells, giddy, woozy, lightheaded, feeling faint, nearly fainted, presyncope, about to pass out, feel like passing out, near syncope, almost fainted, feel like fainting, going to faint, nearly passed out, almost passed out, nearly collapsed, faint, nearly blacked out, head swimming, faint feeling, felt like passing out
  vertigo:
    name: The room seems to spin
    also: vertigo, spinning, room spinning, spinning sensation, head spinning
    kindOf: [dizziness]
  positional_vertigo:
    name: Spinning when the head moves
    also: positional vertigo, dizzy turning over in bed, dizzy rolling over, dizzy looking up, dizzy with head movement, dizzy turning head, brief spells of vertigo, vertigo on changing position, spinning when turning in bed, room spins when rolling over, room spins when turning head
    kindOf: [vertigo]
  dizzy_on_standing:
    name: Light-headed on standing up
    also: dizzy when standing, postural dizziness, orthostatic dizziness, head rush, dizzy getting up
    kindOf: [dizziness]
  fainting:
    name: Fainting
    also: passed out, blackout, collapse, loss of consciousness, fainting spell, collapsed, found on the floor, fell unconscious
  seizure:
    name: A seizure or fit
    also: seizure, fit, convulsion, jerking, tonic clonic, shaking and unresponsive, jerking of arms and legs, eyes rolled back, febrile convulsion, tongue biting, bitten tongue, fitting, having a fit, stiff and jerking, foaming at the mouth, body jerking, went stiff and shook, epileptic fit, stiffened and shook, twitching and not responding
  staring_spells:
    name: Blank staring spells
    also: absence seizures, staring into space, zoning out, blank spells, vacant episodes
    leastCare: doctor_soon
  confusion:
    name: New confusion
    also: confusion, confused, disoriented, disorientation, delirium, delirious, altered mental status, not making sense, muddled, acting strangely, altered consciousness, incoherent, altered mental state, mental status change, talking nonsense, talking gibberish, behaving oddly, acting weird, acting odd, acting drunk, does not recognise me, does not know where he is, mixed up, rambling, behaving strangely, bewildered, acting funny, forgot where he was, forgot own name, does not know who I am, does not know what day it is
  memory_loss:
    name: Becoming forgetful
    also: memory loss, forgetful, memory problems, forgetting things, repeating questions, getting lost, getting lost in familiar places, cognitive decline, amnesia, misplacing things, cannot remember, keeps repeating
    ages: [6, 120]
    leastCare: doctor_soon
  face_droop:
    name: One side of the face droops
    also: facial droop, facial weakness, drooping mouth, crooked smile, facial paralysis, facial palsy, lopsided face, facial asymmetry, weakness on one side of face, cannot move one side of face, lopsided smile, uneven smile, face dropped, face sagging, mouth twisted, cannot smile, wonky face, mouth pulled to one side, face looks uneven, drooling from one side of mouth
  cannot_close_eye:
    name: Cannot close one eye
    also: eye will not close, cannot raise eyebrow, cannot wrinkle forehead, incomplete eye closure
  one_sided_weakness:
    name: Weak or numb on one side of the body
    also: one sided weakness, hemiparesis, hemiplegia, arm weakness, left sided weakness, right sided weakness, numbness on one side, weak arm and leg, paralysis, unilateral weakness, numb face and arm, sudden weakness in one arm or leg, cannot move arm, cannot lift one arm, one side weak, having a stroke, no strength in one arm, dragging one leg, leg dragging, arm went limp, dead arm, arm will not work, arm and leg numb, numb down one side, tingling down one side, half of body numb, cannot raise arm, one arm weak, one leg weak, heavy arm and leg, arm keeps dropping, leaning to one side, paralysed, cannot move hand, floppy arm, cannot feel left side, cannot feel right side, cannot move one side, cannot feel arm, cannot feel half of body, left side numb, right side numb, arm feels dead
  speech_trouble:
    name: Slurred or muddled speech
    also: slurred speech, trouble speaking, aphasia, dysarthria, dysphasia, cannot find words, garbled speech, slurring words, loss of speech, jumbled words, slurring, cannot get words out, words coming out wrong, mixing up words, talking funny, speech sounds drunk, cannot understand speech, mumbling, wrong words, does not sound right when talking
  unsteady:
    name: Unsteady on the feet
    also: unsteady, loss of balance, ataxia, off balance, clumsy, poor coordination, staggering, unsteady gait, balance problems, unsteady walking, keeps falling over, cannot walk straight, wobbly, stumbling, walking like drunk, veering to one side, bumping into things, uncoordinated, falling to one side, wobbly on feet
    emergencyIfSevere: true
  numbness:
    name: Numbness or tingling
    also: numbness, tingling, paraesthesia, loss of sensation, prickling
  tingling_lips:
    name: Tingling around the mouth
    also: tingling lips, perioral numbness, numb lips, tingling lips and fingers, tingling tongue
    kindOf: [numbness]
  face_numbness:
    name: Numb or tingling face
    also: numb face, tingling face, numb cheek, one side of face numb, half of face numb, numb tongue
    kindOf: [numbness]
    leastCare: doctor_soon
  tremor:
    name: Shaking or trembling
    also: tremor, shaky, shaky hands, trembling, jittery, hand tremor, trembling hands, shaking when holding things, the shakes
  rest_tremor:
    name: A hand that shakes at rest
    also: resting tremor, pill rolling tremor, tremor in one hand
    kindOf: [tremor]
  slow_movement:
    name: Slow, stiff movements
    also: slow movement, bradykinesia, shuffling walk, shuffling gait, small handwriting, masked face, cogwheel rigidity, reduced arm swing
  stiff_neck:
    name: Stiff neck
    also: nuchal rigidity, cannot bend neck, cannot touch chin to chest, meningism, rigid neck, neck rigidity, cannot move neck, cannot look down, hurts to bend neck
  light_sensitivity:
    name: Light hurts the eyes
    also: photophobia, sensitive to light, bright light hurts, dislike of bright lights, light bothers me, needs a dark room, sensitive to light and sound, cannot stand light, cannot look at light
  sound_sensitivity:
    name: Sounds seem too loud
    also: phonophobia, sensitive to noise, sensitive to sound, hyperacusis
  face_pain:
    name: Pain or pressure in the face
    also: pain above the eyes, facial pain, facial pressure, sinus pain, sinus pressure, cheek pain, maxillary pain, sinus headache, face pain bending forward, facial fullness, pressure in forehead and cheeks, sinusitis, sinus infection
  face_shocks:
    name: Stabs of pain in the face
    also: electric shock pain in face, shooting face pain, stabbing jaw pain, face pain set off by touch
    kindOf: [face_pain]
  muscle_spasms:
    name: Rigid muscles with painful spasms
    also: muscle rigidity, generalised muscle spasms, whole body spasms, arched back, opisthotonus, tetany, painful muscle spasms, clonus
