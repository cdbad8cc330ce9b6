- name: Depression
  howCommon: common
  ages: [12, 120]
  femaleShare: 0.62
  course: [2w, 5y]
  usually: [lost_interest, tiredness, poor_sleep, low_mood]
  often: [hopelessness, poor_concentration, poor_appetite]
  sometimes: [self_harm, anxiety, irritability, weight_loss, weight_gain, low_libido, daytime_sleepiness]
  risks: { depression_or_anxiety: 4, stress: 2 }
  care: doctor_soon
  specialty: psychiatry
  advice: Depression is common and treatable. Talk to a doctor, and tell someone you trust how you feel.
  emergencyIf: you have thoughts of ending your life or harming yourself.

- name: Suicidal crisis (severe depression)
  howCommon: uncommon
  ages: [10, 120]
  course: [0h, 1y]
  always: [self_harm]
  usually: [low_mood, hopelessness]
  often: [lost_interest, poor_sleep]
  sometimes: [anxiety]
  risks: { depression_or_anxiety: 4 }
  care: emergency
  specialty: psychiatry
  advice: You deserve help right now. Call the emergency number or a crisis line, and stay with someone you trust.

- name: Generalised anxiety disorder
  howCommon: common
  ages: [12, 75]
  femaleShare: 0.65
  course: [3w, 10y]
  always: [anxiety]
  often: [poor_sleep, restlessness, poor_concentration, irritability, tiredness, palpitations]
  sometimes: [tremor, sweating, headache, nausea, dizziness, body_aches, neck_pain]
  risks: { stress: 3, depression_or_anxiety: 4 }
  care: doctor_soon
  specialty: psychiatry
  advice: Talking therapy and medicine both work well. Exercise, slow breathing and less caffeine help meanwhile.
  emergencyIf: you have thoughts of harming yourself.

- name: Panic attack
  howCommon: uncommon
  ages: [13, 55]
  femaleShare: 0.68
  course: [0h, 1y]
  usually: [panic, palpitations]
  often:
    [
      fast_heartbeat,
      tremor,
      sweating,
      dizziness,
      fast_breathing,
      breathing_difficulty,
      tight_chest,
      tingling_lips,
      hand_numbness,
    ]
  sometimes: [nausea, hot_flushes]
  risks: { stress: 3, depression_or_anxiety: 4 }
  care: doctor_soon
  specialty: psychiatry
  advice: Breathe out slowly; an attack peaks within minutes. A doctor can rule out other causes and offer therapy.
  emergencyIf: there is chest pain, fainting or breathlessness.

- name: An eating disorder (anorexia, bulimia, binge eating)
  howCommon: uncommon
  ages: [11, 45]
  femaleShare: 0.8
  course: [4w, 10y]
  always: [disordered_eating]
  often: [weight_loss, missed_period, feeling_cold, low_mood, tiredness]
  sometimes: [dizziness, hair_loss, anxiety, constipation, vomiting, slow_heartbeat, weight_gain]
  care: doctor_soon
  raisedBy: [dizziness, palpitations, slow_heartbeat]
  specialty: psychiatry
  advice: This is an illness, and it is easier to treat early. See a doctor soon, and take someone you trust if that helps.
  emergencyIf: you faint, the heart beats unevenly, or you have thoughts of suicide.

- name: Short-term stress or insomnia
  howCommon: common
  ages: [10, 120]
  course: [1d, 4w]
  usually: [poor_sleep]
  often: [anxiety, irritability, tiredness]
  sometimes: [low_mood, poor_concentration, headache, daytime_sleepiness]
  risks: { stress: 5 }
  care: self_care
  specialty: general_practice
  advice: Keep a regular bedtime, avoid screens and caffeine late in the day, and talk to someone. See a doctor if it lasts a month.
  emergencyIf: you have thoughts of harming yourself.

- name: Psychosis
  howCommon: rare
  ages: [15, 60]
  course: [2d, 1y]
  always: [hallucinations]
  often: [personality_change, poor_sleep, restlessness, lost_interest]
  sometimes: [anxiety, confusion, harm_others]
  care: doctor_today
  raisedBy: [restlessness]
  raisedIfSevere: [hallucinations]
  specialty: psychiatry
  advice: This needs a mental health assessment without delay. Stay calm and keep the person company.
  emergencyIf: anyone is in danger, or there is fever or confusion.

- name: Mania (bipolar disorder)
  howCommon: rare
  ages: [15, 60]
  course: [3d, 2m]
  always: [elation]
  often: [poor_sleep, irritability, restlessness, personality_change]
  sometimes: [hallucinations]
  care: doctor_today
  raisedBy: [hallucinations]
  specialty: psychiatry
  advice: This needs a mental health assessment without delay. Put off big decisions, and avoid alcohol and driving.
  emergencyIf: anyone is in danger.

- name: Alcohol withdrawal
  howCommon: very_rare
  ages: [20, 80]
  femaleShare: 0.3
  course: [6h, 5d]
  usually: [tremor, sweating, anxiety]
  often: [vomiting, poor_sleep, restlessness, fast_heartbeat]
  sometimes: [hallucinations, seizure, confusion, headache]
  risks: { stopped_drinking: 15, heavy_drinking: 9 }
  care: doctor_today
  raisedBy: [hallucinations, fever]
  raisedIfSevere: [tremor]
  specialty: general_practice
  advice: Stopping suddenly after heavy drinking can be dangerous. A doctor can make it safe.
  emergencyIf: there is a fit, confusion or hallucinations.

- name: Delirium, often from an infection
  howCommon: uncommon
  ages: [68, 120]
  course: [2h, 7d]
  always: [confusion]
  often: [drowsiness, restlessness, hallucinations, fever]
  sometimes:
    [cloudy_urine, urine_leaks, frequent_urination, painful_urination, poor_appetite, personality_change, unsteady]
  risks: { recent_surgery: 3, new_medicine: 3 }
  care: emergency
  specialty: general_practice
  advice: Sudden confusion has a physical cause that must be found now. Take the person's medicines along.

- name: Post-traumatic stress
  howCommon: uncommon
  ages: [6, 120]
  course: [2w, 20y]
  always: [flashbacks]
  often: [anxiety, poor_sleep, irritability]
  sometimes: [low_mood, panic, poor_concentration]
  care: doctor_soon
  specialty: psychiatry
  advice: Talking treatments work well, even years later. A doctor can refer you.
  emergencyIf: you think of harming yourself or cannot keep yourself safe.

- name: Obsessive-compulsive disorder
  howCommon: uncommon
  ages: [7, 70]
  course: [4w, 20y]
  always: [obsessions]
  often: [anxiety]
  sometimes: [low_mood, poor_sleep]
  care: doctor_soon
  specialty: psychiatry
  advice: It is common and can be treated. A doctor can refer you for therapy.
  emergencyIf: you think of harming yourself or cannot keep yourself safe.
