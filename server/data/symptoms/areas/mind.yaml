area: mind
symptoms:
  low_mood:
    name: Low mood
    also: depressed, depression, sad, feeling down, tearful, unhappy, crying spells, feeling low, depressed mood, weepy, crying all the time, sadness, crying a lot, baby blues
    alwaysAsk: [self_harm]
    ages: [6, 120]
  hopelessness:
    name: Feeling hopeless or worthless
    also: hopeless, worthless, guilt, feeling like a failure, low self esteem
    kindOf: [low_mood]
    ages: [6, 120]
    leastCare: doctor_soon
  lost_interest:
    name: No interest or pleasure in things
    also: anhedonia, loss of interest, no motivation, not enjoying anything, withdrawn, social withdrawal, apathy, not bonding with baby, cannot enjoy anything, cannot be bothered
    ages: [6, 120]
  self_harm:
    name: Thoughts of suicide or self-harm
    also: suicidal, suicidal thoughts, suicidal ideation, want to die, self harm, kill myself, end my life, cutting myself, better off dead, suicide plan, thoughts of hurting myself, thoughts of death, do not want to live, suicide, thinking about suicide, thoughts of ending it all, life is not worth living, wish I was dead, want to hurt myself, want to harm myself, want to cut myself, urge to hurt myself, thinking of hurting myself, might hurt myself, plan to hurt myself, harming myself, hurt myself on purpose, do not want to be here anymore, cannot go on, cannot go on anymore, no reason to live, nothing to live for, do not want to be alive, take my own life, ending it, want to end it, want it all to stop, want to disappear forever, planning to overdose, want to jump, hang myself, do not want to wake up, giving up on life, tired of living, cut my wrists, slit my wrists, no point in living, do not see the point anymore, better off if I was dead, nobody would miss me, hurting myself
    ages: [6, 120]
  harm_others:
    name: Thoughts of harming a baby or someone else
    also: thoughts of harming baby, thoughts of hurting baby, want to hurt someone, homicidal thoughts, want to shake baby, want to kill someone, afraid I will hurt my baby, feel like hurting the baby
    ages: [6, 120]
  anxiety:
    name: Feeling anxious
    also: anxiety, worry, nervous, on edge, constant worrying, tense, excessive worry, overwhelmed, stressed out, overthinking, cannot switch off
    ages: [3, 120]
  panic:
    name: Sudden waves of fear
    also: panic, panic attack, sense of doom, fear of dying, intense fear, fear of losing control, feel like I am dying, impending doom, panicky, anxiety attack
    kindOf: [anxiety]
    ages: [6, 120]
  flashbacks:
    name: Flashbacks or nightmares of something that happened
    also: flashbacks, nightmares, ptsd, reliving trauma
    ages: [6, 120]
  obsessions:
    name: Unwanted thoughts or rituals that will not stop
    also: ocd, obsessive thoughts, intrusive thoughts, compulsions, checking things repeatedly, washing hands constantly
    ages: [6, 120]
  irritability:
    name: Irritability
    also: irritable, mood swings, short tempered, moody, angry, mood changes, grumpy
  restlessness:
    name: Restless or agitated
    also: restless, agitation, agitated, cannot sit still, writhing, cannot get comfortable, pacing
  poor_sleep:
    name: Trouble sleeping
    also: insomnia, cannot sleep, waking at night, poor sleep, waking early, cannot fall asleep, disturbed sleep, not sleeping, restless sleep, sleepless, have not slept for days, cannot drop off
  daytime_sleepiness:
    name: Sleepier than usual
    also: daytime sleepiness, sleepy, nodding off, sleeping too much, unrefreshing sleep, hypersomnia, daytime drowsiness, falling asleep in the day, sleepy during the day, sleeping more than usual, sleeping all day, groggy, dozy
    kindOf: [tiredness]
  poor_concentration:
    name: Trouble concentrating
    also: brain fog, poor concentration, cannot focus, cannot concentrate, foggy, slow thinking, dazed, not thinking clearly
    ages: [6, 120]
  hallucinations:
    name: Seeing, hearing or believing things that others do not
    also: hearing things, hallucinations, hearing voices, paranoia, paranoid, delusions, psychosis, seeing things, people are after me, voices in my head, strange beliefs, being watched
    ages: [3, 120]
    leastCare: doctor_today
  elation:
    name: Unusually high, with little need for sleep
    also: mania, manic, racing thoughts, euphoria, elevated mood, grandiose, reckless spending, pressured speech
    ages: [6, 120]
    leastCare: doctor_today
  personality_change:
    name: A change in personality
    also: behaviour change, out of character
    leastCare: doctor_soon
    emergencyIfSevere: true
  disordered_eating:
    name: Fear of gaining weight, or eating out of control
    also: fear of gaining weight, binge eating, making myself sick, purging, starving myself, bulimia, anorexia nervosa, eating disorder
    leastCare: doctor_soon
    ages: [6, 120]
