area: mouth_throat
symptoms:
  sore_throat:
    name: Sore throat
    also: scratchy throat, pharyngitis, raw throat, red throat, irritated throat, inflamed throat, burning throat, dry throat
  painful_swallowing:
    name: It hurts to swallow
    also: odynophagia
    kindOf: [sore_throat]
  one_sided_throat:
    name: Throat much worse on one side
    also: one sided throat pain, unilateral sore throat, one swollen tonsil, uvula pushed to one side, uvular deviation, peritonsillar swelling
    kindOf: [sore_throat]
    leastCare: doctor_today
  swollen_tonsils:
    name: Red, swollen tonsils
    also: swollen tonsils, tonsillitis, red tonsils, big tonsils, inflamed tonsils
    kindOf: [sore_throat]
  tonsil_pus:
    name: White patches on the tonsils
    also: tonsillar exudate, pus on tonsils, white spots on tonsils, white spots in throat, pharyngeal exudate, white patches in throat, exudative pharyngitis, coated tonsils, swollen tonsils with pus, strep throat
    kindOf: [swollen_tonsils]
    leastCare: doctor_soon
  swallowing_trouble:
    name: Trouble swallowing
    also: dysphagia, hard to swallow, lump in throat
  food_sticking:
    name: Food sticks on the way down
    also: food getting stuck, trouble swallowing solids, food stuck in chest, progressive dysphagia, food sticking, food sticks in throat
    kindOf: [swallowing_trouble]
    leastCare: doctor_soon
  cannot_swallow:
    name: Cannot swallow even saliva or water
    also: cannot swallow saliva, cannot swallow spit, cannot swallow anything, cannot swallow water, cannot swallow at all, meat stuck in throat, bone stuck in throat
    kindOf: [swallowing_trouble]
  drooling:
    name: Drooling
    also: dribbling saliva, excess saliva, salivation, pooling of saliva, dribbling
  hoarse_voice:
    name: Hoarse voice
    also: hoarseness, lost voice, croaky voice, raspy voice, dysphonia, husky voice, voice change, laryngitis, voice sounds different
    canWaitIfSevere: true
  muffled_voice:
    name: Muffled voice
    also: hot potato voice, thick voice
    leastCare: doctor_today
  throat_swelling:
    name: Swollen tongue or a closing throat
    also: throat swelling, swollen tongue, throat closing, tight throat, airway swelling, swollen lips and tongue, throat constriction, anaphylaxis, anaphylactic shock, throat feels blocked, tongue feels big, throat closing up, swelling under tongue, thick tongue
  lip_swelling:
    name: Swollen lips
    also: angioedema, swollen lips and face, swollen lips and eyes, swollen mouth, lips blew up
    emergencyIfSevere: true
    leastCare: doctor_today
  lockjaw:
    name: Cannot open the mouth fully
    also: lockjaw, trismus, stiff jaw, jaw spasm, trouble opening mouth, locked jaw, cannot open mouth, cannot open jaw
    leastCare: doctor_today
  jaw_pain:
    name: Jaw pain
    also: aching jaw, pain in front of ear, pressure in jaw, tight jaw
  jaw_clicking:
    name: Clicking jaw
    also: jaw popping, teeth grinding, jaw clenching, bruxism
  chewing_pain:
    name: Jaw aches when chewing
    also: jaw claudication, pain when chewing, jaw tires when eating
    kindOf: [jaw_pain]
  toothache:
    name: Toothache
    also: dental pain, pain on biting, throbbing tooth, upper teeth hurt, broken tooth
  sensitive_teeth:
    name: Teeth sensitive to hot, cold or sweet
    also: sensitive teeth, tooth hurts with cold drinks, cavity
    kindOf: [toothache]
  sore_gums:
    name: Swollen or bleeding gums
    also: bleeding gums, swollen gums, sore gums, red gums, gingivitis, gums bleed when brushing
  mouth_ulcers:
    name: Mouth ulcers
    also: canker sore, canker sores, aphthous ulcer, blisters in mouth, tongue ulcer, sore in mouth, ulcer inside lip, ulcer inside cheek, painful mouth ulcers, mouth lesions, spots in mouth, sore inside cheek, recurring mouth ulcers
  lasting_mouth_sore:
    name: A mouth ulcer or lump that will not heal
    also: mouth ulcer not healing, lump in mouth, lump on tongue, red patch in mouth, sore on tongue not healing
    kindOf: [mouth_ulcers]
    leastCare: doctor_soon
  lip_blisters:
    name: Blisters on the lip
    also: cold sore, cold sores, fever blister, sore on lip, tingling blister on lip, crusted lip
  white_mouth_patches:
    name: White patches in the mouth
    also: white tongue, oral thrush, coated tongue, white coating on tongue, white spots inside cheeks, koplik spots
  red_tongue:
    name: Red or sore tongue
    also: strawberry tongue, red tongue, sore tongue, glossitis, smooth tongue
  cracked_lips:
    name: Red, cracked lips
    also: cracked lips, chapped lips, cracks at corners of mouth, dry lips
  dry_mouth:
    name: Dry mouth
    also: xerostomia, parched, dry tongue
  bad_breath:
    name: Bad breath
    also: halitosis, smelly breath, bad taste in mouth, bad taste, tonsil stones
    canWaitIfSevere: true
  fruity_breath:
    name: Breath smells fruity
    also: fruity breath, acetone breath, pear drop breath, ketotic breath, sweet smelling breath, breath smells of nail polish, breath smells like pear drops
    leastCare: doctor_today
  cheek_swelling:
    name: Swollen cheek or jaw
    also: swollen cheek, swollen jaw, parotid swelling, swelling under ears, swollen salivary glands, swelling in front of ear
  neck_lump:
    name: A lump or swelling in the neck
    also: neck lump, goitre, swollen thyroid, neck swelling, thyroid nodule
