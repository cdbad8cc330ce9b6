- name: Eczema (atopic dermatitis)
  howCommon: common
  ages: [0.15, 45]
  course: [3d, 20y]
  usually: [itchy_rash, dry_skin, itching]
  often: [crease_rash, dry_itchy_skin, red_skin]
  sometimes: [night_itch, poor_sleep, red_cheeks, itching_all_over]
  risks: { allergies: 4, asthma: 3 }
  care: self_care
  raisedBy: [golden_crusts, fever]
  specialty: dermatology
  advice: Moisturise generously several times a day and avoid soap. A pharmacist can advise on a mild steroid cream; see a doctor if that fails.
  emergencyIf: painful blisters or punched-out sores spread quickly, with a fever.

- name: Contact dermatitis
  howCommon: common
  ages: [2, 120]
  course: [4h, 3w]
  always: [rash]
  usually: [itchy_rash]
  often: [contact_rash, red_skin]
  sometimes: [blisters, dry_skin, local_swelling, skin_pain, itchy_blisters, peeling_skin]
  care: self_care
  specialty: dermatology
  advice: Wash the skin and avoid what set it off. A moisturiser and a mild steroid cream settle it.
  emergencyIf: the lips or tongue swell, or breathing becomes hard.

- name: Dry skin (xerosis)
  howCommon: common
  course: [3d, 6m]
  always: [dry_skin]
  often: [dry_itchy_skin]
  sometimes: [cracked_lips, peeling_skin]
  care: self_care
  specialty: dermatology
  advice: Take short, warm showers, avoid soap and moisturise twice a day.
  emergencyIf: the skin turns hot, red and swollen with a fever.

- name: Hives (urticaria)
  howCommon: common
  course: [0h, 2w]
  always: [itchy_rash]
  usually: [hives]
  sometimes: [widespread_rash, lip_swelling, swollen_eyelid, red_skin]
  often: [itching_all_over]
  risks: { allergen_exposure: 3, new_medicine: 2, allergies: 2 }
  care: self_care
  raisedBy: [lip_swelling, new_medicine]
  specialty: dermatology
  advice: A non-drowsy antihistamine and a cool cloth usually settle it within days.
  emergencyIf: the tongue or throat swells, or there is wheezing or faintness.

- name: Psoriasis
  howCommon: uncommon
  ages: [12, 120]
  course: [4w, 20y]
  always: [rash]
  usually: [scaly_plaques]
  often: [itching, dandruff, nail_change]
  sometimes: [joint_pain, itchy_rash]
  care: doctor_soon
  specialty: dermatology
  advice: Prescription creams control most psoriasis. Moisturise daily, and mention any joint pain.
  emergencyIf: most of the skin turns red or fills with pus spots, with a fever.

- name: Acne
  howCommon: very_common
  ages: [11, 35]
  course: [1w, 10y]
  always: [pimples]
  sometimes: [boil]
  care: self_care
  specialty: dermatology
  advice: Wash gently twice a day and try benzoyl peroxide gel for two months. See a doctor if it is painful or scarring.
  emergencyIf: the face swells quickly with a fever.

- name: Rosacea
  howCommon: uncommon
  ages: [28, 70]
  femaleShare: 0.65
  course: [6w, 20y]
  always: [red_cheeks]
  often: [pimples, hot_flushes]
  sometimes: [gritty_eyes, skin_pain]
  care: doctor_soon
  specialty: dermatology
  advice: Use sunscreen and note your triggers, such as alcohol and heat. Prescription creams help.
  emergencyIf: an eye becomes painful or sight blurs.

- name: Skin infection (cellulitis)
  howCommon: common
  course: [12h, 10d]
  always: [red_skin]
  usually: [hot_red_skin]
  often: [red_leg, fever, local_swelling, skin_pain, leg_pain, leg_swelling]
  sometimes:
    [
      one_leg_swelling,
      chills,
      cut,
      infected_wound,
      swollen_glands,
      feeling_unwell,
      insect_bite,
      rash,
      slight_fever,
      tiredness,
    ]
  risks: { diabetes: 2, weak_immune_system: 2 }
  care: doctor_today
  raisedBy: [rigors, tremor, fast_heartbeat]
  specialty: general_practice
  advice: Spreading, hot redness needs antibiotics. Draw round its edge with a pen, and raise the limb.
  emergencyIf: it spreads by the hour, the pain is extreme, or there is a high fever or confusion.

- name: Deep, fast-spreading infection (necrotising fasciitis)
  howCommon: very_rare
  ages: [18, 120]
  course: [4h, 3d]
  usually: [fever, skin_pain, hot_red_skin]
  often: [blisters, high_fever, fast_heartbeat, leg_pain, infected_wound, mottled_skin, local_swelling, red_leg]
  sometimes: [confusion, vomiting, cut, dizziness, black_skin, leg_swelling, arm_pain]
  risks: { diabetes: 3, weak_immune_system: 3, recent_surgery: 3 }
  care: emergency
  specialty: general_surgery
  advice: Pain far worse than the skin looks, with fever, needs surgery within hours. Call an ambulance.

- name: Impetigo
  howCommon: uncommon
  ages: [1, 28]
  course: [1d, 2w]
  always: [golden_crusts]
  often: [blisters, itching]
  sometimes: [red_skin, swollen_glands, lip_blisters]
  care: doctor_soon
  specialty: general_practice
  advice: An antiseptic or antibiotic cream clears it. Do not share towels, and stay home until two days into treatment.
  emergencyIf: skin peels widely, or there is a high fever or drowsiness.

- name: Boil or skin abscess
  howCommon: uncommon
  course: [1d, 2w]
  always: [boil]
  often: [hot_red_skin, local_swelling, skin_pain]
  sometimes: [fever, skin_lump]
  risks: { diabetes: 2 }
  care: doctor_soon
  raisedBy: [fever, diabetes]
  specialty: general_practice
  advice: Hold a warm cloth on it four times a day and do not squeeze it. A large one needs draining.
  emergencyIf: redness spreads quickly, or there is a high fever.

- name: Infected wound
  howCommon: uncommon
  course: [1d, 3w]
  always: [infected_wound]
  often: [cut, hot_red_skin, fever, local_swelling, skin_pain]
  sometimes: [slow_healing, boil]
  risks: { recent_surgery: 6, diabetes: 2 }
  care: doctor_today
  raisedBy: [rigors, tremor, high_fever]
  specialty: general_practice
  advice: A wound that is red, hot or oozing needs cleaning and often antibiotics.
  emergencyIf: red streaks spread from it, or there is a high fever or confusion.

- name: Leg or diabetic foot ulcer
  howCommon: rare
  ages: [50, 120]
  course: [1w, 1y]
  always: [slow_healing]
  often: [foot_numbness, leg_swelling, infected_wound]
  sometimes: [red_skin]
  risks: { diabetes: 8 }
  care: doctor_today
  raisedBy: [fever]
  specialty: general_practice
  advice: A sore on the leg or foot that is not healing needs prompt care. Keep it covered and keep weight off it.
  emergencyIf: the skin turns black, or there is a fever.

- name: Ringworm (tinea corporis)
  howCommon: common
  course: [3d, 2m]
  always: [rash]
  usually: [ring_rash, itching]
  often: [itchy_rash, dry_skin]
  care: self_care
  specialty: dermatology
  advice: Use an antifungal cream from a pharmacy for up to four weeks, and do not share towels.
  emergencyIf: the skin turns hot and swollen with a fever.

- name: Athlete's foot (tinea pedis)
  howCommon: common
  ages: [10, 120]
  course: [3d, 6m]
  always: [itchy_feet]
  often: [peeling_skin, itching, dry_skin]
  sometimes: [nail_change, blisters, skin_pain]
  care: self_care
  raisedBy: [diabetes]
  specialty: dermatology
  advice: Use an antifungal cream, dry well between the toes and change socks daily.
  emergencyIf: the foot turns hot, red and swollen with a fever.

- name: Fungal nail infection
  howCommon: uncommon
  ages: [20, 120]
  course: [4w, 10y]
  always: [nail_change]
  sometimes: [itchy_feet]
  care: self_care
  raisedBy: [diabetes]
  specialty: dermatology
  advice: A pharmacy nail lacquer can work, but takes months. Keep nails short and dry.
  emergencyIf: the toe turns hot, red and swollen with a fever.

- name: Ingrown nail or nail-fold infection (paronychia)
  howCommon: uncommon
  course: [1d, 2w]
  always: [sore_nail]
  sometimes: [big_toe_pain, boil, red_skin, local_swelling]
  care: self_care
  raisedBy: [diabetes, fever, boil]
  specialty: general_practice
  advice: Soak it in warm salt water three times a day and keep it dry in between.
  emergencyIf: redness spreads up the limb with a fever.

- name: Scabies
  howCommon: uncommon
  course: [5d, 3m]
  always: [itching]
  usually: [night_itch, itchy_rash, finger_web_rash]
  sometimes: [poor_sleep, genital_itch]
  often: [itching_all_over]
  risks: { sick_contact: 4 }
  care: doctor_soon
  specialty: dermatology
  advice: Everyone at home needs treating on the same day. Wash bedding and clothes at 60 °C.
  emergencyIf: the skin turns hot, red and swollen with a fever.

- name: Head lice
  howCommon: common
  ages: [3, 14]
  course: [1d, 2m]
  always: [itchy_scalp]
  usually: [lice]
  sometimes: [poor_sleep]
  risks: { sick_contact: 3 }
  care: self_care
  specialty: general_practice
  advice: Comb wet, conditioned hair with a fine comb every few days for two weeks, or use a pharmacy lotion. Check everyone at home.
  emergencyIf: a lotion causes swelling of the face or trouble breathing.

- name: Dandruff or cradle cap (seborrhoeic dermatitis)
  howCommon: common
  course: [1w, 10y]
  always: [dandruff]
  often: [itchy_scalp]
  sometimes: [dry_skin, crusty_eyelids]
  care: self_care
  specialty: dermatology
  advice: Use an anti-dandruff shampoo for a month. For a baby, soften the scales with a plain moisturiser and brush gently.
  emergencyIf: the skin turns hot and swollen with a fever.

- name: Hair loss (alopecia)
  howCommon: uncommon
  ages: [14, 120]
  course: [3w, 10y]
  always: [hair_loss]
  risks: { stress: 2, pregnant_in_last_year: 4 }
  care: doctor_soon
  specialty: dermatology
  advice: A doctor can check iron and thyroid levels and tell which kind it is.
  emergencyIf: the scalp turns hot and swollen with a fever.

- name: Cold sore (herpes labialis)
  howCommon: common
  ages: [3, 120]
  course: [4h, 12d]
  always: [lip_blisters]
  often: [tingling_lips]
  sometimes: [blisters, skin_pain, golden_crusts]
  care: self_care
  raisedBy: [weak_immune_system]
  specialty: general_practice
  advice: Antiviral cream helps if started at the first tingle. Do not kiss babies until it has healed.
  emergencyIf: an eye turns red and painful, or a newborn has caught it.

- name: Warts, verrucas or molluscum
  howCommon: common
  ages: [2, 50]
  course: [1w, 3y]
  always: [warts]
  sometimes: [heel_pain, itching, skin_lump]
  care: self_care
  specialty: dermatology
  advice: They are harmless and go in time. A pharmacy paint speeds up warts on hands and feet.
  emergencyIf: the skin around turns hot and swollen with a fever.

- name: Skin cyst or lipoma
  howCommon: uncommon
  ages: [14, 120]
  course: [2w, 20y]
  always: [skin_lump]
  care: doctor_soon
  specialty: general_practice
  advice: Most soft lumps are harmless, but a new or growing one should be examined.
  emergencyIf: it turns hot and red with a high fever.

- name: Skin cancer (melanoma, basal or squamous cell)
  howCommon: uncommon
  ages: [30, 120]
  course: [3w, 3y]
  usually: [changing_mole]
  often: [slow_healing]
  sometimes: [skin_lump, itching]
  care: doctor_soon
  specialty: dermatology
  advice: A changing mole or a sore that does not heal should be seen within two weeks. Photograph it beside a ruler.
  emergencyIf: it bleeds and will not stop.

- name: Pityriasis rosea
  howCommon: rare
  ages: [10, 38]
  course: [3d, 10w]
  always: [rash]
  usually: [widespread_rash]
  often: [ring_rash, itchy_rash, dry_skin]
  risks: { recent_cold: 2 }
  care: self_care
  raisedBy: [pregnant]
  specialty: dermatology
  advice: This harmless rash fades in six to ten weeks. A moisturiser and an antihistamine ease any itch.
  emergencyIf: the rash does not fade under a glass, or comes with a high fever.

- name: Heat rash (prickly heat)
  howCommon: uncommon
  course: [1h, 5d]
  always: [rash]
  often: [itchy_rash]
  sometimes: [sweating, skin_pain]
  risks: { heat_exposure: 10 }
  care: self_care
  specialty: dermatology
  advice: Cool the skin and wear loose cotton. It clears in a few days.
  emergencyIf: there is confusion or a high temperature.

- name: Blister, corn or callus from rubbing
  howCommon: common
  course: [0h, 6m]
  always: [rubbed_blister]
  sometimes: [heel_pain, red_skin, skin_pain]
  care: self_care
  raisedBy: [diabetes, infected_wound, hot_red_skin]
  specialty: general_practice
  advice: Cover it with a padded plaster and change the shoe that rubs. Do not burst a blister or cut hard skin.
  emergencyIf: redness spreads quickly, with a fever.

- name: Chilblains
  howCommon: uncommon
  course: [2h, 3w]
  always: [chilblains]
  sometimes: [cold_fingers, skin_pain, itching]
  risks: { cold_exposure: 4 }
  care: self_care
  raisedBy: [diabetes]
  specialty: general_practice
  advice: Keep hands and feet warm and dry, and warm them slowly. They clear in two or three weeks.
  emergencyIf: the skin turns black, or stays hard and numb.

- name: Fungal rash or irritation in the groin (jock itch, intertrigo)
  howCommon: common
  femaleShare: 0.3
  course: [1d, 2m]
  always: [genital_itch]
  sometimes: [ring_rash, itchy_rash, red_skin, itchy_feet, dry_skin]
  risks: { overweight: 2, diabetes: 2 }
  care: self_care
  specialty: general_practice
  advice: Keep the skin clean and dry, wear loose cotton and avoid soap there. A pharmacy has antifungal creams.
  emergencyIf: the skin becomes very painful, swollen or dark, with a fever.

- name: Loss of skin colour (pityriasis versicolor, vitiligo)
  howCommon: uncommon
  course: [1w, 10y]
  always: [pale_patches]
  sometimes: [dry_skin, itching]
  care: doctor_soon
  specialty: dermatology
  advice: It is harmless, but a doctor can tell which kind it is and treat it. Protect the patches from the sun.
  emergencyIf: the skin blisters or peels widely, with a fever.

- name: Infected diabetic foot
  howCommon: uncommon
  ages: [25, 120]
  course: [1d, 3w]
  onlyIf: [diabetes, takes_insulin]
  often: [slow_healing, infected_wound, hot_red_skin, leg_swelling]
  sometimes: [fever, heel_pain, big_toe_pain, foot_numbness, rubbed_blister, black_skin, high_sugar, chills]
  risks: { diabetes: 3 }
  care: doctor_today
  raisedBy: [fever, chills, black_skin, high_sugar]
  specialty: endocrinology
  advice: With diabetes, any sore, redness or swelling of a foot must be seen today. Keep your weight off it.
  emergencyIf: there is a fever, the redness spreads or any skin turns black.

- name: Heavy sweating (hyperhidrosis)
  howCommon: rare
  ages: [10, 45]
  course: [2m, 20y]
  always: [sweating]
  risks: { night_sweats: 0.1 }
  care: self_care
  specialty: dermatology
  advice: Try a strong antiperspirant from a pharmacy at night. See a doctor if it is new, or comes during sleep.
  emergencyIf: it comes with chest pain, faintness or breathlessness.
