area: chest
symptoms:
  chest_pain:
    name: Chest pain
    also: heart pain, central chest pain, substernal pain, retrosternal pain, left sided chest pain, pain behind breastbone, chest pain at rest, sudden severe chest pain, burning chest pain, chest ache, funny feeling in chest, pain in heart, pain under left breast, sternum pain
  crushing_chest_pain:
    name: Crushing or heavy chest pain
    also: chest pressure, crushing chest pain, heavy chest, squeezing chest pain, weight on chest, elephant on chest, substernal pressure, having a heart attack, someone sitting on chest, vice around chest, gripping chest pain, heart attack, squeezing behind breastbone
    kindOf: [chest_pain]
  tight_chest:
    name: Tight chest
    also: band around chest, chest constriction
    kindOf: [chest_pain]
  spreading_chest_pain:
    name: Chest pain spreading to the arm, neck or jaw
    also: pain spreading to left arm, pain spreading to jaw, chest pain spreading to arm, chest and arm pain, radiating chest pain
    kindOf: [chest_pain]
  pleuritic_pain:
    name: Sharp chest pain on breathing in
    also: pleuritic chest pain, pleuritic pain, pain when breathing, pain on deep breath, pleurisy, sharp chest pain, chest pain when coughing, pain on inspiration, stabbing chest pain, pain relieved by sitting forward, chest pain worse lying down, chest pain better leaning forward, hurts to breathe, lung pain, back pain when breathing, side hurts when breathing
    kindOf: [chest_pain]
  exertional_chest_pain:
    name: Chest pain on effort
    also: angina, chest pain when walking, chest tightness on exertion, chest pain climbing stairs, chest pain relieved by rest
    kindOf: [chest_pain]
  tearing_pain:
    name: Tearing pain in the chest or upper back
    also: tearing chest pain, ripping pain, chest pain spreading to back, tearing back pain, tearing pain between shoulder blades
    kindOf: [chest_pain]
  chest_wall_pain:
    name: Chest or ribs tender to press
    also: chest wall tenderness, rib pain, chest sore to touch, chest pain on movement, tender breastbone, chest pain when pressing, bruised ribs, broken rib
    kindOf: [chest_pain]
  breathing_difficulty:
    name: Difficulty breathing
    also: shortness of breath, breathless, dyspnoea, cannot catch breath, hard to breathe, gasping, laboured breathing, respiratory distress, out of breath, breathless at rest, air hunger, sob, cannot get enough air, short of breath at rest, tripod position, fighting for breath, suffocating, asthma attack, drowning, nearly drowned, cannot breathe, struggling for air, cannot get breath, gasping for air, breathing funny, breathing problems, cannot take a deep breath, pulled from the pool, pulled out of the water
  sudden_breathlessness:
    name: Breathlessness that came on suddenly
    also: sudden shortness of breath, sudden breathlessness, sudden dyspnoea
    kindOf: [breathing_difficulty]
  cannot_speak_sentences:
    name: Too breathless to finish a sentence
    also: cannot speak in full sentences, too breathless to talk, inhaler not helping, inhaler not working, no relief from inhaler, not responding to inhaler, using inhaler more
    kindOf: [breathing_difficulty]
  breathless_lying:
    name: Breathless when lying flat
    also: orthopnoea, waking up breathless, paroxysmal nocturnal dyspnoea, needs extra pillows, short of breath lying down, short of breath at night, cannot lie flat, trouble breathing lying down
    kindOf: [breathing_difficulty]
  chest_indrawing:
    name: Ribs sucking in, or grunting with each breath
    also: chest indrawing, retractions, intercostal recession, grunting, nasal flaring, using accessory muscles, chest sucking in, working hard to breathe, belly breathing, sucking in under ribs, tugging at neck when breathing, head bobbing, skin pulling in between ribs, tummy sucking in, sucking in at the throat
    kindOf: [breathing_difficulty]
  breathless_on_effort:
    name: Getting puffed more easily on effort
    also: breathless on exertion, short of breath on exertion, exertional dyspnoea, out of breath on stairs, short of breath when walking, reduced exercise tolerance, winded easily, breathless climbing stairs, short of breath climbing stairs, breathless walking, winded, puffed, easily puffed
    leastCare: doctor_soon
  fast_breathing:
    name: Fast breathing
    also: tachypnoea, hyperventilating, hyperventilation, panting, deep rapid breathing, kussmaul breathing, high respiratory rate, heavy breathing, breathing heavily, deep breathing
    leastCare: doctor_today
  slow_breathing:
    name: Slow breathing
    also: shallow breathing, low respiratory rate, respiratory depression, bradypnoea
    emergencyIfSevere: true
    leastCare: doctor_today
  stopped_breathing:
    name: Breathing stops or pauses
    also: not breathing, stopped breathing, apnoea, pauses in breathing
    kindOf: [breathing_difficulty]
  wheeze:
    name: Wheezing
    also: whistling breath, wheezy chest, whistling in chest, expiratory wheeze, whistling noise
    leastCare: doctor_soon
  stridor:
    name: A harsh, high noise on breathing in
    also: stridor, noisy breathing, high pitched breathing, inspiratory stridor, squeaky breathing, crowing noise, rasping breath
    leastCare: doctor_today
  blue_lips:
    name: Blue or grey lips
    also: blue lips, cyanosis, turning blue, blue skin, blue tongue, cyanotic, blue face, baby is blue, purple lips, blue around mouth, going blue, grey lips
  low_oxygen:
    name: Low oxygen reading
    also: low oxygen, hypoxia, low oxygen saturation, low sats, hypoxaemia
    leastCare: doctor_today
  cough:
    name: Cough
    also: coughing, persistent cough, chronic cough, lingering cough, worsening cough
  dry_cough:
    name: Dry cough
    also: tickly cough, nonproductive cough, non productive cough, hacking cough, unproductive cough, tickle in throat, tickly throat
    kindOf: [cough]
  wet_cough:
    name: Cough with phlegm
    also: productive cough, wet cough, chesty cough, phlegm, coughing up mucus, chest congestion, clear sputum, white phlegm, increased sputum, mucus in chest, chest infection
    kindOf: [cough]
  coloured_phlegm:
    name: Green, yellow or rusty phlegm
    also: green phlegm, yellow phlegm, purulent sputum, rusty sputum, brown phlegm, coughing up green mucus, coughing up yellow mucus, productive cough with yellow sputum, productive cough with green sputum, change in sputum colour, thick phlegm, increased sputum purulence, coloured sputum, discoloured sputum, coughing up green gunk
    kindOf: [wet_cough]
  night_cough:
    name: Cough at night or after exercise
    also: night cough, cough with exercise, cough in cold air, early morning cough, cough worse at night
    kindOf: [cough]
  barking_cough:
    name: Barking cough
    also: croupy cough, seal like cough, croup
    kindOf: [cough]
  coughing_fits:
    name: Fits of coughing
    also: paroxysmal cough, coughing spells, coughing spasms, violent cough
    kindOf: [cough]
  whoop:
    name: A whoop or vomiting after coughing
    also: whooping cough, whoop, vomiting after coughing, post tussive vomiting, inspiratory whoop, gasping after cough
    kindOf: [coughing_fits]
  coughing_blood:
    name: Coughing up blood
    also: haemoptysis, blood in phlegm, blood streaked sputum, pink frothy sputum, frothy sputum, coughing up red, red phlegm, spitting blood
    kindOf: [cough]
    leastCare: doctor_today
  chest_crackles:
    name: Crackling or rattling in the chest
    also: crackles, rales, crepitations, rhonchi, rattly chest, lung crackles, reduced breath sounds, noisy chest
    leastCare: doctor_today
  palpitations:
    name: Racing or pounding heart
    also: palpitations, pounding heart, heart thumping, aware of heartbeat, heart fluttering, heart flip flopping, heart beating hard, heart beating out of chest, fluttering in chest
    emergencyIfSevere: true
  fast_heartbeat:
    name: Fast heartbeat
    also: tachycardia, racing heart, rapid pulse, high heart rate, heart beating fast, fast heart rate, tachycardic, racing pulse, heart will not slow down
    kindOf: [palpitations]
    emergencyIfSevere: true
  irregular_heartbeat:
    name: Irregular heartbeat
    also: irregular pulse, skipped beats, arrhythmia, missed beats, uneven heartbeat, heart skipping, irregular heart rhythm, pulse all over the place, erratic heartbeat
    kindOf: [palpitations]
    emergencyIfSevere: true
  slow_heartbeat:
    name: Slow heartbeat
    also: bradycardia, slow pulse, low heart rate, slow heart rate
    emergencyIfSevere: true
