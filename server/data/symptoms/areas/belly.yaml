area: belly
symptoms:
  belly_pain:
    name: Belly pain
    also: belly pain all over, general abdominal pain, diffuse abdominal pain, severe abdominal pain, sudden belly pain, constant belly pain, sharp belly pain, doubled over, stabbing belly pain
    emergencyIfSevere: true
  belly_cramps:
    name: Belly cramps
    also: cramps, crampy abdominal pain, colicky pain, stomach spasms, belly pain in waves, intermittent abdominal pain, griping belly pain
    kindOf: [belly_pain]
  upper_belly_pain:
    name: Pain in the upper belly
    also: epigastric pain, pain in pit of stomach, pain below breastbone, upper left belly pain, left upper quadrant pain, pain under ribs, upper middle belly pain
    kindOf: [belly_pain]
    emergencyIfSevere: true
  burning_belly_pain:
    name: Burning or gnawing in the upper belly
    also: burning stomach pain, gnawing stomach pain, burning epigastric pain, pain on an empty stomach, stomach pain relieved by eating, stomach pain at night, hunger pain, pain relieved by antacids, burning in stomach
    kindOf: [upper_belly_pain]
  upper_right_belly_pain:
    name: Pain under the right ribs
    also: right upper quadrant pain, upper right belly pain, ruq pain, gallbladder pain, liver pain, murphy sign, pain under right ribs
    kindOf: [upper_belly_pain]
    emergencyIfSevere: true
    leastCare: doctor_soon
  belly_pain_to_back:
    name: Belly pain going through to the back
    also: abdominal pain spreading to back, epigastric pain spreading to back, belly and back pain, pain spreading to back, upper belly pain spreading to back
    kindOf: [belly_pain]
    emergencyIfSevere: true
    leastCare: doctor_soon
  navel_pain:
    name: Pain around the navel
    also: periumbilical pain, belly button pain, central abdominal pain, mid abdominal pain
    kindOf: [belly_pain]
    emergencyIfSevere: true
  lower_belly_pain:
    name: Pain low in the belly or pelvis
    also: lower abdominal pain, pelvic pain, suprapubic pain, bladder pain, lower belly cramps, pelvic cramps, pelvic pressure, bladder pressure, one sided pelvic pain, uterine tenderness, tender womb, ovary pain, ovulation pain, pressure down low, pain in womb
    kindOf: [belly_pain]
    alwaysAsk: [missed_period]
    emergencyIfSevere: true
  lower_right_belly_pain:
    name: Pain in the lower right belly
    also: right lower quadrant pain, rlq pain, right iliac fossa pain, pain moved to lower right, appendix pain, mcburney point tenderness, right sided belly pain, right pelvic pain, pain moving from navel to right side, pain in lower right side, appendicitis, pain moved to right side
    kindOf: [lower_belly_pain]
    leastCare: doctor_soon
  lower_left_belly_pain:
    name: Pain in the lower left belly
    also: left lower quadrant pain, llq pain, left iliac fossa pain, left sided belly pain, left pelvic pain
    kindOf: [lower_belly_pain]
    emergencyIfSevere: true
  pain_after_meals:
    name: Belly pain after eating
    also: pain after meals, pain after fatty food, postprandial pain, pain after eating
    kindOf: [belly_pain]
  pain_eased_by_stool:
    name: Belly pain eased by a poo
    also: pain relieved by bowel movement, cramps better after stool, pain better after toilet
    kindOf: [belly_pain]
  rigid_belly:
    name: Hard belly, too painful to touch
    also: rigid abdomen, guarding, rebound tenderness, board like abdomen, abdominal rigidity, abdominal guarding, peritonism, belly pain worse with movement, hard stomach, rock hard belly, cannot touch belly, belly hurts to move, belly hurts when walking, belly hurts over bumps, stiff belly, belly hurts when jumping
    kindOf: [belly_pain]
    leastCare: doctor_today
  nausea:
    name: Feeling sick
    also: nausea, queasy, nauseous, nauseated, sick to my stomach, want to vomit, upset stomach, sick, sickly, sickness
    canWaitIfSevere: true
  vomiting:
    name: Vomiting
    also: being sick, retching, nausea and vomiting, dry heaving
    kindOf: [nausea]
  persistent_vomiting:
    name: Cannot keep fluids down
    also: persistent vomiting, cannot keep anything down, constant vomiting, intractable vomiting, cannot stop vomiting, vomiting everything, cannot keep food down, will not stop vomiting, cannot keep water down, vomiting non stop, vomiting all day
    kindOf: [vomiting]
    emergencyIfSevere: true
    leastCare: doctor_today
  green_vomit:
    name: Green vomit
    also: bilious vomiting, vomiting bile, faeculent vomiting, vomit smells like poo, green sick
    kindOf: [vomiting]
    leastCare: doctor_today
  vomiting_blood:
    name: Vomiting blood
    also: haematemesis, coffee ground vomit, blood in sick, black vomit, brown grainy vomit, red vomit, sick looks like coffee, vomit looks like coffee
    kindOf: [vomiting]
  diarrhoea:
    name: Diarrhoea
    also: loose stools, runny poo, the runs, frequent stools, loose bowels, frequent diarrhoea, loose motions, the trots, runny tummy, stomach bug, stomach flu, the squits
  watery_diarrhoea:
    name: Watery diarrhoea
    also: watery stools, liquid stool, rice water stool, explosive diarrhoea
    kindOf: [diarrhoea]
  bloody_diarrhoea:
    name: Bloody diarrhoea
    also: dysentery, diarrhoea with blood and mucus, loose bloody stools
    kindOf: [diarrhoea, blood_in_stool]
    leastCare: doctor_soon
  greasy_stool:
    name: Greasy, foul-smelling poo
    also: steatorrhoea, floating stools, fatty stools, oily stool, foul smelling stool, greasy stool, foul smelling diarrhoea
  mucus_in_stool:
    name: Slime in the poo
    also: mucus in stool, slimy stool
  constipation:
    name: Constipation
    also: has not had a poo, constipated, hard stools, straining, cannot poo, infrequent stools, pellet stools, trouble passing stool, no bowel movement, straining on toilet, hard poo, dry stools, no poo for days, cannot go to the toilet, backed up, not pooing
  no_wind:
    name: Cannot pass wind or poo at all
    also: cannot pass gas, not passing wind, obstipation, no flatus, absolute constipation, not passing gas, cannot fart, not farting
    kindOf: [constipation]
    leastCare: doctor_today
  bowel_habit_change:
    name: A lasting change in bowel habit
    also: change in bowel habits, alternating diarrhoea and constipation, narrow stools, thin stools, irregular bowels, altered bowel habit
    leastCare: doctor_soon
  bowel_urgency:
    name: Urgent or unfinished need to poo
    also: tenesmus, bowel urgency, incomplete bowel emptying, urgent need to poo
  blood_in_stool:
    name: Blood in the poo
    also: rectal bleeding, haematochezia, bleeding from bottom, maroon stool, blood mixed with stool, toilet full of blood, blood clots in poo, red poo, blood from anus, blood in toilet, blood in nappy
  blood_on_paper:
    name: Bright blood on the toilet paper
    also: blood when wiping, bright red blood after stool, blood on toilet paper, streaks of blood on stool, bright red rectal bleeding
    kindOf: [blood_in_stool]
  black_stool:
    name: Black, tarry poo
    also: melaena, black stool, tarry stool, dark stool, poo like tar, sticky black poo
  pale_stool:
    name: Pale poo
    also: clay coloured stool, white stool, light coloured stool
    leastCare: doctor_soon
  bloating:
    name: Bloating
    also: bloated belly, gas, flatulence, trapped wind, farting, passing a lot of wind, rumbling stomach, wind, windy, gassy
  swollen_belly:
    name: Swollen belly
    also: abdominal distension, distended abdomen, ascites, belly getting bigger, increased girth, huge tight belly, belly like a drum
    emergencyIfSevere: true
  early_fullness:
    name: Feeling full quickly
    also: early satiety, full after a few bites, fullness after meals
  heartburn:
    name: Heartburn
    also: acid reflux, reflux, burning in chest after eating, burning behind breastbone, pyrosis, heartburn lying down, burning in chest lying down, heartburn after meals, chest burning, burning in chest, burning chest pain after meals, burning rising up the chest
  acid_taste:
    name: Sour fluid coming up into the mouth
    also: regurgitation, sour taste, acid taste in mouth, water brash, bitter taste, food coming back up, acid regurgitation, acid coming up, acid in throat
  indigestion:
    name: Indigestion or burping
    also: indigestion, dyspepsia, burping, belching
  hiccups:
    name: Hiccups
    also: hiccough, hiccupping, cannot stop hiccupping
    canWaitIfSevere: true
  anal_pain:
    name: Pain in the back passage
    also: anal pain, pain passing stool, painful bowel movements, sore bottom, crying when passing stool
  anal_itch:
    name: Itchy bottom
    also: anal itching, pruritus ani, scratching bottom at night, itchy anus at night
    canWaitIfSevere: true
  anal_lump:
    name: A lump at the back passage
    also: anal lump, piles, haemorrhoids, swelling near anus, lump on bottom
  worms_in_stool:
    name: Worms in the poo
    also: threadworms, pinworms, white threads in stool, worms
  groin_lump:
    name: A bulge in the groin or navel
    also: groin lump, hernia, groin swelling, groin bulge, bulge when coughing, belly button bulge
  stuck_hernia:
    name: A painful bulge that will not go back in
    also: irreducible hernia, painful groin lump, hard tender hernia, lump cannot be pushed back, hernia stuck, hernia will not go back, painful hernia, hard lump in groin, groin lump will not go in
    kindOf: [groin_lump]
    leastCare: doctor_today
  belly_lump:
    name: A lump in the belly
    also: abdominal mass, enlarged spleen, enlarged liver, splenomegaly, hepatomegaly, pelvic mass
    leastCare: doctor_soon
  pulsing_belly:
    name: A pulsing lump in the belly
    also: pulsatile abdominal mass, pulsating belly, pulsating mass, throbbing in belly, heartbeat in belly
    kindOf: [belly_lump]
    leastCare: doctor_today
  travel_sickness:
    name: Feeling sick in a car, boat or plane
    also: motion sickness, travel sickness, car sickness, carsick, sea sickness, seasick, airsick
    kindOf: [nausea]
    canWaitIfSevere: true
  groin_pain:
    name: Groin pain
    also: dragging in groin, inguinal pain, pulled groin
