- name: Stomach bug (viral gastroenteritis)
  howCommon: very_common
  course: [2h, 6d]
  usually: [diarrhoea, vomiting, belly_pain]
  often: [watery_diarrhoea, belly_cramps, slight_fever, fever, poor_appetite]
  sometimes:
    [
      headache,
      body_aches,
      tiredness,
      weakness,
      chills,
      bloating,
      feeling_unwell,
      dehydration,
      fussy,
      persistent_vomiting,
      thirst,
      dry_mouth,
    ]
  risks: { sick_contact: 3 }
  care: self_care
  raisedBy: [high_fever, blood_in_stool, weak_immune_system, kidney_disease]
  raisedFromAge: 80
  specialty: general_practice
  advice: Take small, frequent sips of water or rehydration solution, and keep breastfeeding a baby. Wash hands well, and stay home for two days after it stops.
  emergencyIf: there is blood in vomit, severe belly pain, drowsiness, or no urine for 12 hours.

- name: Food poisoning
  howCommon: common
  ages: [2, 120]
  course: [1h, 3d]
  usually: [vomiting, diarrhoea, belly_cramps]
  often: [watery_diarrhoea]
  sometimes: [slight_fever, fever, weakness, chills, sweating, headache, poor_appetite]
  risks: { suspect_food: 8 }
  care: self_care
  raisedBy: [high_fever, blood_in_stool, pregnant, weak_immune_system]
  specialty: general_practice
  advice: It usually passes in a day or two. Sip water or rehydration solution often, and eat plain food when you can.
  emergencyIf: there is severe belly pain, blurred vision, weakness, or no urine for 12 hours.

- name: Bacterial gastroenteritis (salmonella, campylobacter, shigella)
  howCommon: uncommon
  course: [12h, 10d]
  always: [diarrhoea]
  usually: [fever, belly_cramps]
  often: [bloody_diarrhoea, vomiting, mucus_in_stool, high_fever, watery_diarrhoea, chills]
  sometimes: [bowel_urgency, headache, body_aches, dehydration, tiredness, poor_appetite]
  risks: { suspect_food: 8, tropical_travel: 3 }
  care: doctor_today
  specialty: general_practice
  advice: Diarrhoea with blood or fever needs a stool test. Drink rehydration solution, and do not take medicine that stops diarrhoea.
  emergencyIf: there is severe belly pain, drowsiness, heavy bleeding or very little urine.

- name: Traveller's diarrhoea
  howCommon: uncommon
  course: [4h, 6d]
  onlyIf: [tropical_travel]
  always: [diarrhoea]
  usually: [watery_diarrhoea, belly_cramps]
  often: [nausea, bloating, bowel_urgency]
  sometimes: [vomiting, slight_fever]
  risks: { tropical_travel: 15 }
  care: self_care
  raisedBy: [fever, blood_in_stool]
  specialty: general_practice
  advice: Drink safe water with rehydration salts. It usually clears within five days.
  emergencyIf: there is a high fever, drowsiness or very little urine.

- name: Giardia or another gut parasite (giardiasis)
  howCommon: rare
  course: [1w, 3m]
  always: [diarrhoea]
  usually: [bloating, greasy_stool]
  often: [belly_cramps, nausea, weight_loss, indigestion, tiredness, watery_diarrhoea]
  risks: { tropical_travel: 5, suspect_food: 5 }
  care: doctor_soon
  specialty: general_practice
  advice: Diarrhoea for over a week needs a stool test. A short course of tablets clears most parasites.
  emergencyIf: there is severe belly pain or very little urine.

- name: Diarrhoea after antibiotics (C. difficile)
  howCommon: uncommon
  course: [1d, 4w]
  onlyIf: [takes_antibiotics, recent_surgery]
  always: [diarrhoea]
  usually: [watery_diarrhoea, belly_cramps]
  often: [fever, nausea, poor_appetite]
  sometimes: [mucus_in_stool, bloody_diarrhoea]
  risks: { takes_antibiotics: 12, recent_surgery: 2 }
  care: doctor_today
  specialty: general_practice
  advice: Diarrhoea during or after antibiotics needs a stool test. Drink plenty, and do not take medicine that stops diarrhoea.
  emergencyIf: the belly swells or becomes very painful, or there is confusion.

- name: Severe dehydration
  howCommon: rare
  course: [12h, 7d]
  usually: [little_urine]
  often: [dry_mouth, thirst, persistent_vomiting, watery_diarrhoea, drowsiness, weakness, tiredness, dehydration]
  sometimes:
    [
      confusion,
      poor_feeding,
      fever,
      low_pressure_reading,
      muscle_cramps,
      fussy,
      daytime_sleepiness,
      dizzy_on_standing,
      dark_urine,
      fast_heartbeat,
    ]
  risks: { heat_exposure: 2 }
  care: emergency
  specialty: general_practice
  advice: This much fluid loss may need a drip. Keep giving small sips of rehydration solution on the way to hospital.

- name: Haemolytic uraemic syndrome
  howCommon: very_rare
  ages: [0.5, 12]
  course: [3d, 2w]
  always: [diarrhoea]
  usually: [bloody_diarrhoea, pale_skin, little_urine, tiredness, belly_pain]
  often: [vomiting, easy_bruising, face_swelling]
  sometimes:
    [blood_in_urine, dark_urine, non_blanching_rash, fever, irritability, leg_swelling, jaundice, drowsiness, bruise]
  risks: { suspect_food: 8 }
  care: emergency
  specialty: paediatrics
  advice: Paleness or little urine after bloody diarrhoea can mean that the kidneys are failing. Go to hospital now.

- name: Appendicitis
  howCommon: uncommon
  ages: [5, 50]
  course: [3h, 3d]
  always: [belly_pain]
  usually: [lower_right_belly_pain, nausea, poor_appetite]
  often: [vomiting, fever, slight_fever, navel_pain, rigid_belly]
  sometimes: [constipation, diarrhoea, fast_heartbeat, high_fever, limping]
  care: emergency
  specialty: general_surgery
  advice: Pain that settles in the lower right belly may need an operation. Go to hospital now, and eat and drink nothing.

- name: Blocked bowel (intestinal obstruction)
  howCommon: rare
  ages: [40, 120]
  course: [4h, 5d]
  usually: [vomiting, belly_pain, constipation]
  often: [belly_cramps, green_vomit, bloating, persistent_vomiting, no_wind, swollen_belly]
  sometimes: [poor_appetite, dehydration]
  risks: { belly_surgery: 6, cancer: 2, recent_surgery: 2 }
  care: emergency
  specialty: general_surgery
  advice: A swollen, painful belly with vomiting and no wind needs hospital care now. Take no food, drink or laxatives.

- name: Loss of blood supply to the bowel (mesenteric ischaemia)
  howCommon: very_rare
  ages: [62, 120]
  course: [1h, 2d]
  always: [belly_pain]
  often: [vomiting, navel_pain, bloody_diarrhoea, irregular_heartbeat]
  sometimes: [swollen_belly, pain_after_meals, cold_sweat, blood_in_stool]
  risks: { heart_disease: 6, smoker: 2 }
  care: emergency
  specialty: general_surgery
  advice: Sudden, severe belly pain in later life needs a scan at once. Call an ambulance.

- name: Diverticulitis
  howCommon: uncommon
  ages: [42, 120]
  course: [12h, 10d]
  always: [lower_belly_pain]
  usually: [lower_left_belly_pain]
  often: [fever, constipation, nausea, bloating, slight_fever, bowel_habit_change, poor_appetite]
  sometimes: [diarrhoea, blood_in_stool, chills, vomiting]
  care: doctor_today
  raisedBy: [rigid_belly, high_fever]
  raisedIfSevere: [belly_pain]
  specialty: gastroenterology
  advice: Steady pain in the lower left belly needs examining, and sometimes antibiotics. Take fluids and paracetamol, not ibuprofen.
  emergencyIf: the pain becomes severe, the belly turns hard, or there is heavy bleeding.

- name: Irritable bowel syndrome
  howCommon: common
  ages: [15, 55]
  femaleShare: 0.67
  course: [6w, 20y]
  always: [belly_pain]
  usually: [bloating]
  often: [belly_cramps, pain_eased_by_stool, bowel_habit_change, diarrhoea, constipation, lower_belly_pain]
  sometimes: [mucus_in_stool, bowel_urgency, tiredness, pain_after_meals, nausea]
  risks: { stress: 3, depression_or_anxiety: 2 }
  care: doctor_soon
  specialty: general_practice
  advice: A doctor can rule out other causes with simple tests. Regular meals and a diary of food and symptoms help to find triggers.
  emergencyIf: there is heavy bleeding or sudden, severe pain.

- name: Inflammatory bowel disease (Crohn's disease, ulcerative colitis)
  howCommon: uncommon
  ages: [12, 50]
  course: [2w, 3y]
  always: [diarrhoea]
  usually: [belly_pain]
  often: [bloody_diarrhoea, weight_loss, tiredness, belly_cramps, mucus_in_stool, bowel_urgency]
  sometimes:
    [fever, mouth_ulcers, joint_pain, lower_right_belly_pain, anal_pain, poor_appetite, slight_fever, pale_skin]
  care: doctor_soon
  raisedBy: [fever]
  specialty: gastroenterology
  advice: Weeks of diarrhoea with blood or weight loss need blood and stool tests. Avoid ibuprofen.
  emergencyIf: there are six or more bloody stools a day with fever, or the belly swells.

- name: Coeliac disease
  howCommon: rare
  femaleShare: 0.62
  course: [6w, 10y]
  usually: [diarrhoea, bloating, tiredness]
  often: [weight_loss, greasy_stool, belly_pain]
  sometimes: [mouth_ulcers, pale_skin, itchy_rash, poor_growth, swollen_belly]
  risks: { after_gluten: 20 }
  care: doctor_soon
  specialty: gastroenterology
  advice: A blood test can show it. Keep eating gluten until the test, or the result may be wrong.
  emergencyIf: there is sudden, severe belly pain.

- name: Lactose intolerance
  howCommon: uncommon
  ages: [4, 120]
  course: [1h, 20y]
  onlyIf: [after_dairy]
  usually: [bloating, diarrhoea, belly_cramps]
  sometimes: [nausea, pain_after_meals]
  risks: { after_dairy: 30 }
  care: self_care
  specialty: general_practice
  advice: Leave out milk for two weeks, then bring it back slowly to find how much suits you.
  emergencyIf: the lips or tongue swell, or breathing becomes hard.

- name: Constipation
  howCommon: very_common
  course: [1d, 2m]
  always: [constipation]
  often: [bloating, belly_pain]
  sometimes: [belly_cramps, anal_pain, lower_belly_pain, poor_appetite, blood_on_paper, fussy]
  risks: { takes_opioid: 4, pregnant: 2 }
  care: self_care
  raisedBy: [vomiting, swollen_belly]
  specialty: general_practice
  advice: Drink more, eat more fruit, vegetables and whole grains, and keep active. A pharmacist can suggest a gentle laxative.
  emergencyIf: the belly swells, with vomiting or no wind at all.

- name: Piles (haemorrhoids)
  howCommon: common
  ages: [18, 120]
  course: [1d, 4w]
  usually: [blood_on_paper]
  often: [anal_itch, anal_lump, anal_pain, constipation]
  risks: { pregnant: 3, recent_birth: 3 }
  care: self_care
  raisedBy: [takes_blood_thinner]
  raisedFromAge: 55
  specialty: general_practice
  advice: Fibre, water and not straining let piles settle. A pharmacy cream eases them. See a doctor if bleeding keeps returning.
  emergencyIf: bleeding is heavy or does not stop, or you feel faint.

- name: Anal fissure
  howCommon: uncommon
  course: [1d, 4w]
  always: [anal_pain]
  usually: [blood_on_paper, constipation]
  sometimes: [anal_itch]
  care: self_care
  specialty: general_practice
  advice: Keep stools soft with fibre and water, and sit in a warm bath after going. Most heal in a few weeks.
  emergencyIf: bleeding is heavy, or there is fever with spreading swelling.

- name: Perianal abscess
  howCommon: rare
  ages: [16, 70]
  femaleShare: 0.33
  course: [1d, 10d]
  always: [anal_pain]
  usually: [anal_lump]
  often: [fever, boil, hot_red_skin]
  risks: { diabetes: 2 }
  care: doctor_today
  specialty: general_surgery
  advice: A painful, hot lump here usually needs draining. It will not clear with creams.
  emergencyIf: redness spreads quickly, or there is a high fever or confusion.

- name: Threadworms (pinworms)
  howCommon: common
  ages: [2, 12]
  course: [2d, 2m]
  always: [anal_itch]
  often: [worms_in_stool, night_itch, poor_sleep]
  sometimes: [irritability, vaginal_itch, genital_itch]
  care: self_care
  specialty: general_practice
  advice: A pharmacy medicine treats it. Treat the whole household, wash bedding, and scrub hands and nails.
  emergencyIf: there is severe belly pain.

- name: Bowel cancer (colorectal cancer)
  howCommon: uncommon
  ages: [50, 120]
  course: [4w, 1y]
  usually: [bowel_habit_change, blood_in_stool, weight_loss]
  often: [tiredness, belly_pain, constipation]
  sometimes: [diarrhoea, bowel_urgency, pale_skin, belly_lump, poor_appetite, bloating]
  care: doctor_soon
  specialty: gastroenterology
  advice: A lasting change in bowel habit, or blood in the poo, needs tests within two weeks. Found early, it is very treatable.
  emergencyIf: bleeding is heavy, or the belly swells with vomiting.

- name: Hernia (inguinal or umbilical)
  howCommon: uncommon
  femaleShare: 0.2
  course: [2h, 5y]
  always: [groin_lump]
  often: [groin_pain]
  sometimes: [lower_belly_pain, hip_pain, testicle_swelling]
  risks: { overuse: 2 }
  care: doctor_soon
  specialty: general_surgery
  advice: Have the bulge examined, and avoid heavy lifting. A planned repair is straightforward.
  emergencyIf: the bulge turns hard or painful, will not go back, or you vomit.

- name: Trapped (strangulated) hernia
  howCommon: rare
  femaleShare: 0.3
  course: [1h, 2d]
  always: [groin_lump]
  usually: [stuck_hernia]
  often: [swollen_belly, no_wind, groin_pain, vomiting, belly_pain]
  sometimes: [fever, red_skin, hip_pain]
  care: emergency
  specialty: general_surgery
  advice: A hernia that is stuck and painful needs an operation within hours. Eat and drink nothing.
