- name: Conjunctivitis (pink eye)
  howCommon: common
  course: [6h, 10d]
  usually: [sticky_eyes, red_eye]
  often: [gritty_eyes, watery_eyes]
  sometimes: [itchy_eyes, swollen_eyelid, runny_nose, crusty_eyelids, sore_throat, slight_fever]
  risks: { sick_contact: 2, recent_cold: 2 }
  care: self_care
  raisedBy: [contact_lenses, light_sensitivity]
  specialty: ophthalmology
  advice: Clean the lids with cooled boiled water, wash your hands and do not share towels. It usually clears in a week.
  emergencyIf: the eye becomes painful, light hurts, or sight changes.

- name: Allergic conjunctivitis
  howCommon: common
  ages: [3, 70]
  course: [1h, 6m]
  always: [itchy_eyes]
  usually: [red_eye, watery_eyes]
  often: [swollen_eyelid, sneezing]
  sometimes: [runny_nose, gritty_eyes]
  risks: { pollen: 6, allergies: 4 }
  care: self_care
  specialty: ophthalmology
  advice: Antihistamine drops and a cool cloth help. Try not to rub.
  emergencyIf: the eye becomes painful or sight changes.

- name: Stye or chalazion (hordeolum)
  howCommon: common
  course: [12h, 4w]
  always: [eyelid_lump]
  often: [swollen_eyelid]
  sometimes: [watery_eyes, eye_pain, crusty_eyelids, red_eye, gritty_eyes]
  care: self_care
  specialty: ophthalmology
  advice: Hold a warm cloth on the lid for ten minutes, four times a day. Do not squeeze it.
  emergencyIf: swelling spreads around the eye with a fever, or sight changes.

- name: Dry eyes or blepharitis
  howCommon: common
  ages: [18, 120]
  course: [3d, 10y]
  always: [gritty_eyes]
  often: [crusty_eyelids, red_eye, watery_eyes]
  sometimes: [itchy_eyes]
  risks: { screen_use: 3, contact_lenses: 2 }
  care: self_care
  specialty: ophthalmology
  advice: Use lubricating drops, clean the lids daily and take breaks from screens.
  emergencyIf: the eye becomes painful or sight changes.

- name: Burst vessel in the eye (subconjunctival haemorrhage)
  howCommon: uncommon
  course: [0h, 2w]
  always: [blood_patch_eye]
  sometimes: [gritty_eyes]
  care: self_care
  raisedBy: [takes_blood_thinner, head_injury]
  specialty: ophthalmology
  advice: It looks alarming but is harmless, and fades in two weeks. Check your blood pressure.
  emergencyIf: the eye hurts or sight changes.

- name: Scratched or infected cornea (corneal abrasion, keratitis)
  howCommon: uncommon
  course: [0h, 4d]
  usually: [red_eye, watery_eyes, eye_pain]
  often: [gritty_eyes, light_sensitivity, eye_injury, painful_red_eye, vision_change]
  sometimes: [sticky_eyes]
  risks: { contact_lenses: 6 }
  care: doctor_today
  raisedBy: [vision_change]
  specialty: ophthalmology
  advice: Have the eye examined. Do not rub it, and leave contact lenses out.
  emergencyIf: sight worsens, or something has pierced the eye.

- name: Inflammation inside the eye (uveitis, iritis)
  howCommon: rare
  ages: [16, 75]
  course: [12h, 2w]
  always: [eye_pain]
  usually: [red_eye, light_sensitivity]
  often: [vision_change, painful_red_eye, watery_eyes]
  sometimes: [floaters, headache]
  care: doctor_today
  specialty: ophthalmology
  advice: A painful red eye that dislikes light needs an eye specialist within a day.
  emergencyIf: sight fades, or there is vomiting with the pain.

- name: Acute angle-closure glaucoma
  howCommon: rare
  ages: [48, 120]
  femaleShare: 0.68
  course: [0h, 2d]
  usually: [vision_change, eye_pain]
  often: [halos, vomiting, painful_red_eye, red_eye, headache, nausea]
  sometimes: [vision_loss, pain_behind_eye, light_sensitivity, watery_eyes]
  care: emergency
  specialty: ophthalmology
  advice: Pressure in the eye can destroy sight within hours. Go to emergency care now, and do not drive.

- name: Retinal detachment or tear
  howCommon: rare
  ages: [40, 120]
  course: [0h, 7d]
  usually: [floaters]
  often: [vision_curtain, vision_change]
  sometimes: [eye_injury]
  care: emergency
  specialty: ophthalmology
  advice: New flashes, floaters or a shadow need an eye specialist now, while sight can be saved. Do not drive.

- name: Blocked vessel in the eye (retinal artery or vein occlusion)
  howCommon: very_rare
  ages: [52, 120]
  course: [0h, 2d]
  always: [vision_loss]
  risks: { high_blood_pressure: 2, heart_disease: 3, diabetes: 2 }
  care: emergency
  specialty: ophthalmology
  advice: Sudden, painless loss of sight is treated like a stroke. Call an ambulance.

- name: Optic neuritis
  howCommon: very_rare
  ages: [16, 50]
  femaleShare: 0.75
  course: [1d, 2w]
  always: [vision_change]
  usually: [eye_movement_pain]
  often: [vision_loss, pain_behind_eye]
  care: doctor_today
  specialty: ophthalmology
  advice: Blurred sight with pain on moving the eye needs an eye specialist within a day.
  emergencyIf: sight is lost, or there is weakness or numbness.

- name: Infection around the eye (orbital cellulitis)
  howCommon: very_rare
  course: [12h, 5d]
  always: [swollen_eyelid]
  usually: [fever]
  often: [eye_movement_pain, red_eye, bulging_eyes, double_vision, hot_red_skin, eye_pain]
  sometimes: [headache, face_pain]
  risks: { recent_cold: 2 }
  care: emergency
  specialty: ophthalmology
  advice: A swollen, painful eye with fever needs antibiotics in hospital now.

- name: Cataract, macular degeneration or a need for glasses
  howCommon: common
  ages: [48, 120]
  course: [2m, 10y]
  always: [vision_change]
  usually: [gradual_blur]
  sometimes: [halos, light_sensitivity, double_vision]
  risks: { diabetes: 2 }
  care: doctor_soon
  specialty: ophthalmology
  advice: Book an eye test. Go within a day if straight lines look wavy.
  emergencyIf: sight is lost suddenly, or the eye becomes painful.

- name: Chemical burn of the eye
  howCommon: very_rare
  course: [0h, 1d]
  always: [chemical_in_eye]
  usually: [eye_pain, red_eye]
  often: [vision_change, watery_eyes]
  care: emergency
  specialty: ophthalmology
  advice: Rinse the open eye with running water for 20 minutes, starting now, while someone calls for help.

- name: Mouth ulcer (canker sore, aphthous ulcer)
  howCommon: common
  ages: [5, 120]
  course: [12h, 3w]
  always: [mouth_ulcers]
  sometimes: [red_tongue]
  risks: { stress: 2 }
  care: self_care
  specialty: dentistry
  advice: Avoid sharp and spicy food, and use a pharmacy gel or a salt-water rinse. One that lasts three weeks must be looked at.
  emergencyIf: blisters spread to the skin or eyes, or you cannot drink.

- name: Oral thrush
  howCommon: uncommon
  course: [2d, 4w]
  always: [white_mouth_patches]
  sometimes: [red_tongue, smell_loss, cracked_lips, poor_feeding, fussy, painful_swallowing]
  risks: { takes_antibiotics: 3, asthma: 2, weak_immune_system: 4 }
  care: doctor_soon
  specialty: general_practice
  advice: An antifungal gel clears it. Rinse your mouth after using a steroid inhaler.
  emergencyIf: you cannot swallow liquids.

- name: Tooth decay (dental caries)
  howCommon: common
  ages: [3, 120]
  course: [1d, 6m]
  always: [toothache]
  often: [sensitive_teeth]
  sometimes: [bad_breath, jaw_pain]
  care: doctor_soon
  specialty: dentistry
  advice: See a dentist before it gets worse. Ibuprofen or paracetamol helps meanwhile.
  emergencyIf: swelling spreads to the eye or neck, or it is hard to swallow or breathe.

- name: Dental abscess
  howCommon: uncommon
  ages: [5, 120]
  course: [1d, 2w]
  always: [toothache]
  usually: [cheek_swelling]
  often: [sore_gums, fever, jaw_pain, bad_breath, face_swelling, face_pain, sensitive_teeth]
  sometimes: [neck_glands, ear_pain, chewing_pain, lockjaw]
  care: doctor_today
  raisedBy: [lockjaw, swallowing_trouble, drooling, neck_lump]
  specialty: dentistry
  advice: An abscess needs a dentist to drain it. Take painkillers and rinse with salt water until then.
  emergencyIf: swelling spreads to the eye or neck, or it is hard to swallow or breathe.

- name: Gum disease (gingivitis, periodontitis)
  howCommon: common
  ages: [14, 120]
  course: [3w, 10y]
  always: [sore_gums]
  often: [bad_breath]
  risks: { smoker: 2, pregnant: 2 }
  care: doctor_soon
  specialty: dentistry
  advice: Brush twice a day, clean between the teeth, and book a dental check.
  emergencyIf: bleeding will not stop.

- name: Inflamed gums (early gingivitis)
  howCommon: common
  ages: [10, 120]
  course: [1d, 2w]
  always: [sore_gums]
  often: [bad_breath]
  risks: { smoker: 2, pregnant: 2 }
  care: self_care
  raisedBy: [fever, takes_blood_thinner]
  specialty: dentistry
  advice: Brush gently along the gumline twice a day and clean between the teeth. See a dentist if the gums still bleed after two weeks.
  emergencyIf: the bleeding will not stop, or swelling makes it hard to swallow or breathe.

- name: Jaw joint pain (temporomandibular disorder)
  howCommon: uncommon
  ages: [15, 55]
  femaleShare: 0.7
  course: [2d, 3m]
  always: [jaw_pain]
  usually: [jaw_clicking]
  often: [chewing_pain, ear_pain, headache]
  sometimes: [face_pain, temple_pain]
  risks: { stress: 2 }
  care: self_care
  specialty: dentistry
  advice: Eat soft food, avoid gum and wide yawns, and use warmth and ibuprofen.
  emergencyIf: jaw pain comes with chest pressure, sweating or breathlessness.

- name: A pierced eye (open globe injury)
  howCommon: very_rare
  course: [0h, 2d]
  always: [pierced_eye]
  often: [eye_pain, vision_change, red_eye, watery_eyes]
  care: emergency
  specialty: ophthalmology
  advice: Do not press, rinse or pull anything out. Shield the eye with a cup and go to an emergency department.

- name: A growth in the mouth (mouth cancer)
  howCommon: rare
  ages: [40, 120]
  femaleShare: 0.35
  course: [3w, 1y]
  always: [mouth_ulcers]
  usually: [lasting_mouth_sore]
  sometimes: [neck_lump, white_mouth_patches, weight_loss, ear_pain, red_tongue]
  risks: { smoker: 5, heavy_drinking: 3 }
  care: doctor_soon
  specialty: dentistry
  advice: Any ulcer or lump in the mouth that lasts three weeks should be seen by a dentist or doctor this week.
  emergencyIf: it bleeds heavily, or it is hard to swallow or breathe.

- name: Harmless eyelid twitch (myokymia)
  howCommon: uncommon
  course: [0h, 3w]
  always: [eyelid_twitch]
  sometimes: [tiredness, poor_sleep, gritty_eyes]
  risks: { stress: 2, screen_use: 2 }
  care: self_care
  specialty: general_practice
  advice: It passes with sleep, and with less caffeine and screen time.
  emergencyIf: the face droops or the sight changes.

- name: Chapped lips
  howCommon: uncommon
  course: [12h, 4w]
  always: [cracked_lips]
  sometimes: [dry_skin, dry_mouth]
  care: self_care
  specialty: general_practice
  advice: Use a plain lip balm often, drink enough and try not to lick them.
  emergencyIf: the lips or tongue swell.
