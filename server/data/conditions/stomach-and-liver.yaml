- name: Acid reflux (GERD, gastro-oesophageal reflux disease)
  howCommon: common
  ages: [16, 120]
  course: [3w, 10y]
  always: [heartburn]
  usually: [acid_taste]
  often: [indigestion]
  sometimes:
    [
      burning_belly_pain,
      night_cough,
      dry_cough,
      hoarse_voice,
      nausea,
      bloating,
      chest_pain,
      sore_throat,
      pain_after_meals,
      bad_breath,
      swallowing_trouble,
      poor_sleep,
    ]
  risks: { overweight: 2, pregnant: 3, smoker: 1.5 }
  care: doctor_soon
  specialty: general_practice
  advice: Heartburn on most days for weeks deserves a doctor's review and acid-lowering medicine. Eat smaller meals, and none late at night.
  emergencyIf: you vomit blood, pass black poo, or have heavy or spreading chest pain.

- name: Occasional heartburn (acid reflux)
  howCommon: common
  ages: [14, 120]
  course: [0h, 3w]
  always: [heartburn]
  often: [acid_taste, indigestion]
  sometimes: [bloating, nausea, burning_belly_pain, pain_after_meals]
  risks: { pregnant: 4, overweight: 2, heavy_drinking: 2 }
  care: self_care
  specialty: general_practice
  advice: An antacid from a pharmacy eases it. Eat smaller meals, stay upright for three hours after, and cut down on alcohol and rich food.
  emergencyIf: you vomit blood, pass black poo, or have heavy or spreading chest pain.

- name: Indigestion or trapped wind (dyspepsia)
  howCommon: common
  ages: [10, 120]
  course: [0h, 3w]
  usually: [indigestion, bloating]
  often: [upper_belly_pain, early_fullness, nausea, pain_after_meals]
  sometimes:
    [heartburn, burning_belly_pain, belly_cramps, swollen_belly, navel_pain, lower_belly_pain, lower_left_belly_pain]
  risks: { stress: 2, takes_nsaid: 2 }
  care: self_care
  specialty: general_practice
  advice: Eat slowly, and cut down on coffee, alcohol, fizzy drinks and rich food. An antacid may help. Avoid ibuprofen and aspirin.
  emergencyIf: the pain is severe, comes with sweating or breathlessness, or you vomit blood.

- name: Stomach ulcer or gastritis (peptic ulcer disease)
  howCommon: uncommon
  ages: [18, 120]
  course: [5d, 1y]
  always: [upper_belly_pain]
  usually: [burning_belly_pain]
  often: [nausea, indigestion, pain_after_meals, bloating, early_fullness]
  sometimes: [heartburn, poor_appetite, vomiting, weight_loss, black_stool, poor_sleep]
  risks: { takes_nsaid: 5, stomach_ulcer: 5, smoker: 1.5, heavy_drinking: 2 }
  care: doctor_soon
  specialty: gastroenterology
  advice: Ask for a test for the H. pylori germ, and about acid-lowering medicine. Avoid ibuprofen and alcohol.
  emergencyIf: you vomit blood, pass black poo, or the pain becomes sudden and severe.

- name: Bleeding in the stomach or gut (gastrointestinal bleed)
  howCommon: rare
  ages: [25, 120]
  course: [0h, 7d]
  usually: [black_stool]
  often:
    [
      vomiting_blood,
      dizziness,
      upper_belly_pain,
      pale_skin,
      weakness,
      tiredness,
      dizzy_on_standing,
      fast_heartbeat,
      blood_in_stool,
    ]
  sometimes: [fainting, cold_sweat, low_pressure_reading, breathless_on_effort, bleeding]
  risks: { takes_nsaid: 4, takes_blood_thinner: 6, stomach_ulcer: 5, liver_disease: 5, heavy_drinking: 3 }
  care: emergency
  specialty: gastroenterology
  advice: Bleeding inside the gut needs hospital care now. Eat and drink nothing, and take your medicine list with you.

- name: A hole in the stomach or bowel (perforated ulcer, peritonitis)
  howCommon: rare
  ages: [20, 120]
  course: [0h, 2d]
  always: [belly_pain]
  usually: [rigid_belly]
  often: [upper_belly_pain, vomiting, fever, fast_heartbeat]
  sometimes: [shoulder_tip_pain, swollen_belly, cold_sweat, low_pressure_reading]
  risks: { stomach_ulcer: 6, takes_nsaid: 4 }
  care: emergency
  specialty: general_surgery
  advice: A hard, very painful belly may need an operation. Call an ambulance, and eat and drink nothing.

- name: Gallstones (biliary colic)
  howCommon: uncommon
  ages: [25, 120]
  femaleShare: 0.7
  course: [1h, 1y]
  always: [upper_belly_pain]
  usually: [upper_right_belly_pain, pain_after_meals, nausea]
  often: [shoulder_tip_pain, vomiting]
  sometimes: [belly_pain_to_back, bloating, indigestion, sweating]
  risks: { gallstones: 5, overweight: 2 }
  care: doctor_soon
  raisedIfSevere: [belly_pain]
  specialty: general_surgery
  advice: An ultrasound scan can show gallstones. Avoid fatty meals until then.
  emergencyIf: pain lasts over six hours, or comes with fever or yellow skin.

- name: Inflamed gallbladder (acute cholecystitis)
  howCommon: uncommon
  ages: [28, 120]
  femaleShare: 0.65
  course: [5h, 5d]
  always: [upper_right_belly_pain]
  usually: [fever, nausea]
  often: [vomiting, shoulder_tip_pain, pain_after_meals, poor_appetite]
  sometimes: [chills, rigid_belly, belly_pain_to_back, jaundice, slight_fever, fast_heartbeat, sweating]
  risks: { gallstones: 6, overweight: 2 }
  care: emergency
  specialty: general_surgery
  advice: Lasting pain under the right ribs, above all with fever, needs a scan and antibiotics in hospital. Eat nothing on the way.

- name: Infected bile duct (cholangitis)
  howCommon: very_rare
  ages: [45, 120]
  course: [5h, 5d]
  usually: [fever, upper_right_belly_pain, jaundice]
  often: [rigors, dark_urine, vomiting, pale_stool, high_fever]
  sometimes: [confusion, itching, low_pressure_reading]
  risks: { gallstones: 6 }
  care: emergency
  specialty: gastroenterology
  advice: Fever with yellow skin and belly pain can turn to sepsis quickly. Go to hospital now.

- name: Acute pancreatitis
  howCommon: rare
  ages: [25, 120]
  course: [2h, 4d]
  always: [belly_pain]
  usually: [upper_belly_pain, belly_pain_to_back, vomiting]
  often: [fast_heartbeat, poor_appetite, fever, back_pain]
  sometimes: [swollen_belly, pain_after_meals, sweating, jaundice, rigid_belly]
  risks: { heavy_drinking: 6, gallstones: 6 }
  care: emergency
  specialty: gastroenterology
  advice: Severe upper belly pain that goes through to the back needs blood tests and a drip in hospital. Eat and drink nothing.

- name: Hepatitis (inflamed liver)
  howCommon: rare
  course: [3d, 6w]
  usually: [jaundice, dark_urine, tiredness, nausea, poor_appetite]
  often: [upper_right_belly_pain, fever, pale_stool, feeling_unwell]
  sometimes: [itching, joint_pain, vomiting, body_aches, diarrhoea, slight_fever, itching_all_over]
  risks: { tropical_travel: 3, heavy_drinking: 3, suspect_food: 2, unprotected_sex: 2 }
  care: doctor_today
  raisedBy: [easy_bruising, pregnant]
  specialty: gastroenterology
  advice: Yellow skin or dark urine needs liver tests. Avoid alcohol, and ask before taking paracetamol.
  emergencyIf: there is confusion, drowsiness, bleeding or constant vomiting.

- name: Liver failure (hepatic encephalopathy)
  howCommon: very_rare
  ages: [16, 120]
  course: [1d, 3w]
  always: [jaundice]
  usually: [confusion]
  often: [drowsiness, swollen_belly, easy_bruising, upper_right_belly_pain, vomiting, tiredness]
  sometimes: [tremor, poisoning, dark_urine]
  risks: { liver_disease: 10, heavy_drinking: 4 }
  care: emergency
  specialty: gastroenterology
  advice: Yellow skin with confusion or drowsiness means that the liver is failing. Call an ambulance.

- name: Long-term liver damage (cirrhosis)
  howCommon: rare
  ages: [40, 120]
  femaleShare: 0.35
  course: [3w, 5y]
  usually: [swollen_belly, tiredness]
  often: [jaundice, both_legs_swelling, easy_bruising, itching, poor_appetite, weight_loss]
  sometimes: [dark_urine, nausea, itching_all_over]
  risks: { heavy_drinking: 8, liver_disease: 12 }
  care: doctor_today
  raisedBy: [fever]
  specialty: gastroenterology
  advice: A swelling belly or yellow skin needs liver tests. Ask for help to stop alcohol safely.
  emergencyIf: you vomit blood, pass black poo, or become confused or feverish.

- name: Pancreatic cancer or a blocked bile duct
  howCommon: very_rare
  ages: [52, 120]
  course: [2w, 6m]
  usually: [jaundice, weight_loss]
  often: [belly_pain_to_back, upper_belly_pain, dark_urine, pale_stool, itching, poor_appetite]
  sometimes: [greasy_stool, tiredness, nausea, back_pain, itching_all_over]
  risks: { smoker: 2, diabetes: 2 }
  care: doctor_today
  specialty: gastroenterology
  advice: Yellow skin with weight loss needs blood tests and a scan without delay.
  emergencyIf: there is fever, confusion or severe pain.

- name: Cancer of the gullet or stomach (oesophageal, gastric)
  howCommon: rare
  ages: [52, 120]
  femaleShare: 0.33
  course: [3w, 1y]
  usually: [food_sticking, weight_loss]
  often: [early_fullness, poor_appetite, upper_belly_pain]
  sometimes: [vomiting, heartburn, tiredness, black_stool, indigestion, hoarse_voice, acid_taste]
  risks: { smoker: 2, heavy_drinking: 2 }
  care: doctor_soon
  specialty: gastroenterology
  advice: Food that sticks, or indigestion with weight loss, needs a camera test within two weeks.
  emergencyIf: you cannot swallow liquids, or you vomit blood.

- name: Hangover
  howCommon: uncommon
  ages: [16, 70]
  course: [1h, 1d]
  onlyIf: [heavy_drinking]
  usually: [headache, nausea]
  often: [tiredness, thirst, dry_mouth, dizziness]
  sometimes: [vomiting, light_sensitivity, tremor, throbbing_headache, sweating]
  risks: { heavy_drinking: 10 }
  care: self_care
  specialty: general_practice
  advice: Drink water, eat something plain and rest. Do not drive until it has passed.
  emergencyIf: there is confusion, a fit, blood in vomit, or someone cannot be woken.

- name: Food stuck in the gullet (food bolus obstruction)
  howCommon: rare
  course: [0h, 1d]
  usually: [cannot_swallow]
  often: [food_sticking, drooling]
  sometimes: [chest_pain, vomiting, sore_throat]
  care: emergency
  specialty: gastroenterology
  advice: Do not try to push it down with food or drink. Go to an emergency department now.

- name: Ordinary hiccups
  howCommon: uncommon
  course: [0h, 2d]
  always: [hiccups]
  sometimes: [indigestion, bloating]
  care: self_care
  specialty: general_practice
  advice: Sip cold water or hold your breath for a moment. See a doctor if they last more than two days.
  emergencyIf: there is chest pain, weakness on one side or slurred speech.
