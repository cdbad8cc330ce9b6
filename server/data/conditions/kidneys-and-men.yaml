- name: Bladder infection (urinary tract infection, cystitis)
  howCommon: very_common
  ages: [3, 120]
  femaleShare: 0.88
  course: [4h, 10d]
  usually: [painful_urination, frequent_urination, urgent_urination]
  often: [lower_belly_pain, cloudy_urine]
  sometimes: [blood_in_urine, slight_fever, night_urination, urine_leaks, low_back_pain, dark_urine, tiredness]
  risks: { pregnant: 2, diabetes: 1.5, unprotected_sex: 1.5 }
  care: doctor_today
  specialty: general_practice
  advice: A urine test and a short course of antibiotics usually clear it. Drink plenty and take paracetamol meanwhile.
  emergencyIf: there is a high fever with shivering, pain in the side, vomiting or confusion.

- name: Kidney infection (pyelonephritis)
  howCommon: uncommon
  femaleShare: 0.82
  course: [12h, 7d]
  usually: [flank_pain, painful_urination, fever]
  often: [chills, vomiting, frequent_urination, back_pain, cloudy_urine, high_fever, urgent_urination]
  sometimes:
    [rigors, blood_in_urine, lower_belly_pain, feeling_unwell, low_back_pain, tiredness, fast_heartbeat, confusion]
  risks: { pregnant: 2, diabetes: 2 }
  care: doctor_today
  raisedBy: [pregnant, persistent_vomiting, kidney_disease, rigors, tremor]
  raisedIfSevere: [flank_pain]
  specialty: general_practice
  advice: A kidney infection needs a urine test and antibiotics without delay. Drink plenty, and take paracetamol rather than ibuprofen.
  emergencyIf: you cannot keep fluids down, become confused, or pass no urine all day.

- name: Kidney stone (renal colic)
  howCommon: uncommon
  ages: [18, 75]
  femaleShare: 0.35
  course: [0h, 4d]
  always: [flank_pain]
  usually: [flank_to_groin_pain, nausea]
  often: [blood_in_urine, vomiting, restlessness, back_pain]
  sometimes:
    [
      sweating,
      painful_urination,
      frequent_urination,
      urgent_urination,
      lower_belly_pain,
      testicle_pain,
      hip_pain,
      groin_pain,
    ]
  care: doctor_today
  raisedBy: [fever, vomiting, little_urine, kidney_disease]
  raisedIfSevere: [flank_pain, belly_pain, back_pain]
  specialty: urology
  advice: A stone needs a scan and strong pain relief. Keep drinking water.
  emergencyIf: the pain is unbearable, or comes with fever, vomiting or no urine.

- name: Acute urinary retention
  howCommon: rare
  ages: [50, 120]
  femaleShare: 0.1
  course: [2h, 2d]
  always: [cannot_urinate]
  usually: [lower_belly_pain]
  often: [swollen_belly, weak_stream, restlessness, urgent_urination]
  risks: { recent_surgery: 3, takes_opioid: 2 }
  care: emergency
  specialty: urology
  advice: A bladder that will not empty needs draining with a catheter now.

- name: Enlarged prostate (benign prostatic hyperplasia, or rarely cancer)
  howCommon: common
  ages: [50, 120]
  femaleShare: 0
  course: [4w, 10y]
  usually: [weak_stream, night_urination]
  often: [urgent_urination]
  sometimes: [urine_leaks, poor_sleep]
  care: doctor_soon
  specialty: urology
  advice: Ask for a prostate check and a urine test. Drink less in the evening, and cut down on caffeine and alcohol.
  emergencyIf: you cannot pass urine at all.

- name: Prostatitis
  howCommon: rare
  ages: [22, 80]
  femaleShare: 0
  course: [1d, 4w]
  usually: [perineal_pain, painful_urination, frequent_urination]
  often: [fever, weak_stream, lower_belly_pain, chills, low_back_pain, urgent_urination]
  sometimes: [testicle_pain, body_aches, anal_pain]
  care: doctor_today
  specialty: urology
  advice: An infected prostate needs a urine test and antibiotics.
  emergencyIf: you cannot pass urine, or have a high fever with confusion.

- name: Bladder weakness (stress or urge incontinence)
  howCommon: common
  ages: [35, 120]
  femaleShare: 0.8
  course: [4w, 20y]
  usually: [urine_leaks]
  often: [urgent_urination, frequent_urination, night_urination]
  risks: { pregnant_in_last_year: 4 }
  care: doctor_soon
  specialty: urology
  advice: Pelvic floor exercises and bladder training help most people. A doctor can rule out infection and offer more.
  emergencyIf: leaking starts with back pain, weak legs or numbness between the legs.

- name: A growth in the bladder or kidney (bladder cancer)
  howCommon: rare
  ages: [50, 120]
  femaleShare: 0.27
  course: [1d, 1y]
  always: [blood_in_urine]
  sometimes: [weight_loss, frequent_urination, flank_pain, tiredness]
  risks: { smoker: 4 }
  care: doctor_soon
  specialty: urology
  advice: Blood in the urine needs tests, even when it is painless and happens only once.
  emergencyIf: you pass clots or cannot pass urine.

- name: Kidney disease (nephritis, nephrotic syndrome, kidney failure)
  howCommon: rare
  course: [3d, 1y]
  usually: [both_legs_swelling, tiredness]
  often: [frothy_urine, face_swelling, swollen_eyelid, little_urine, dark_urine, high_pressure_reading]
  sometimes:
    [blood_in_urine, nausea, itching, poor_appetite, weight_gain, muscle_cramps, night_urination, itching_all_over]
  risks: { kidney_disease: 10, diabetes: 3, high_blood_pressure: 2 }
  care: doctor_today
  raisedBy: [little_urine]
  specialty: general_practice
  advice: Swelling with frothy or dark urine needs blood and urine tests. Avoid ibuprofen.
  emergencyIf: you pass almost no urine, or become breathless or confused.

- name: Twisted testicle (testicular torsion)
  howCommon: uncommon
  ages: [8, 28]
  femaleShare: 0
  course: [0h, 1d]
  usually: [testicle_pain]
  often: [testicle_swelling, vomiting, lower_belly_pain, sudden_testicle_pain, nausea]
  sometimes: [groin_pain]
  care: emergency
  specialty: urology
  advice: A twisted testicle must be operated on within about six hours. Go to hospital now, and eat and drink nothing.

- name: Infection by the testicle (epididymitis)
  howCommon: uncommon
  ages: [16, 80]
  femaleShare: 0
  course: [1d, 3w]
  always: [testicle_pain]
  usually: [testicle_swelling]
  often: [painful_urination, fever]
  sometimes: [penis_discharge, frequent_urination, slight_fever, groin_pain]
  risks: { unprotected_sex: 3 }
  care: doctor_today
  raisedBy: [sudden_testicle_pain]
  raisedIfSevere: [testicle_pain]
  specialty: urology
  advice: A painful testicle needs examining, and usually antibiotics. Supportive underwear eases it.
  emergencyIf: the pain is sudden or severe, or comes with vomiting.

- name: Testicular cyst or cancer
  howCommon: rare
  ages: [15, 55]
  femaleShare: 0
  course: [3d, 1y]
  always: [testicle_lump]
  often: [testicle_swelling]
  sometimes: [testicle_pain, groin_pain]
  care: doctor_soon
  specialty: urology
  advice: Most lumps are harmless cysts, but each needs an examination and a scan within two weeks.
  emergencyIf: there is sudden, severe pain in the testicle.

- name: Sexually transmitted infection (chlamydia, gonorrhoea, urethritis)
  howCommon: uncommon
  ages: [15, 50]
  course: [2d, 2m]
  usually: [painful_urination]
  often: [penis_discharge, vaginal_discharge]
  sometimes: [bleeding_between_periods, testicle_pain, painful_sex, lower_belly_pain, sore_penis]
  risks: { unprotected_sex: 8 }
  care: doctor_soon
  specialty: general_practice
  advice: A simple test finds it and antibiotics cure it. Avoid sex until you and your partners have been treated.
  emergencyIf: there is severe pain in the lower belly or a testicle.

- name: Genital herpes
  howCommon: uncommon
  ages: [15, 60]
  course: [1d, 2w]
  always: [genital_sores]
  often: [painful_urination, swollen_glands, vaginal_itch, blisters]
  sometimes: [fever, body_aches, skin_pain]
  risks: { unprotected_sex: 4 }
  care: doctor_today
  specialty: general_practice
  advice: Antiviral tablets work best when started early. Avoid sex until the sores have healed.
  emergencyIf: you cannot pass urine, or have a severe headache with a stiff neck.

- name: Balanitis
  howCommon: uncommon
  femaleShare: 0
  course: [1d, 2w]
  always: [sore_penis]
  sometimes: [painful_urination, penis_discharge, genital_itch]
  risks: { diabetes: 3 }
  care: doctor_soon
  specialty: general_practice
  advice: Wash gently with water only. A doctor can tell which cream is needed.
  emergencyIf: the foreskin is stuck back, or urine cannot pass.

- name: Erectile dysfunction
  howCommon: common
  ages: [38, 120]
  femaleShare: 0
  course: [4w, 10y]
  always: [erection_trouble]
  often: [low_libido]
  risks: { diabetes: 2, heart_disease: 2, stress: 2 }
  care: doctor_soon
  specialty: urology
  advice: It is common and treatable, and a reason to have blood pressure, sugar and cholesterol checked.
  emergencyIf: an erection lasts over four hours.

- name: A trapped erection (priapism)
  howCommon: very_rare
  ages: [5, 120]
  femaleShare: 0
  course: [1h, 2d]
  always: [lasting_erection]
  risks: { sickle_cell_disease: 20 }
  care: emergency
  specialty: urology
  advice: An erection that lasts over two hours can do lasting damage. Go to an emergency department now.

- name: Sudden kidney failure (acute kidney injury)
  howCommon: very_rare
  course: [12h, 10d]
  always: [little_urine]
  often: [nausea, tiredness, both_legs_swelling, dark_urine]
  sometimes: [vomiting, confusion, drowsiness, diarrhoea, weakness, breathing_difficulty]
  risks: { kidney_disease: 6, takes_ace_inhibitor: 2, takes_nsaid: 2, diabetes: 2 }
  care: emergency
  specialty: urology
  advice: This needs blood tests in hospital now. Take your medicines with you.

- name: A trapped foreskin (paraphimosis)
  howCommon: rare
  femaleShare: 0
  course: [0h, 2d]
  always: [stuck_foreskin]
  often: [sore_penis]
  care: emergency
  specialty: urology
  advice: It cuts off the blood supply. Go to an emergency department now.
