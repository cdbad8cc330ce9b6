# How the search reads words, both typed ones and those in the symptoms' names.

# These carry no meaning of their own.
ignored: a, an, the, i, im, ive, me, my, he, she, his, her, him, they, their, them, it, its, is, am, are, was, were, be, been, has, have, having, had, got, get, gets, getting, do, does, did, of, in, on, at, to, into, for, from, by, as, and, or, but, with, when, whenever, while, during, that, this, there, than, some, any, also, really, quite, bit, so, seems, seem, like, since, ago, symptom, symptoms, sign, signs, complains, complaining, reports, noticed, area, region, episode, episodes, onset, sensation, associated, your, you, which, upon, can, c, f, degrees, youre, hes, shes, we, our, son, daughter, husband, wife, mum, mom, dad, toddler, kid, kind, sort, though, now, still, even, lately, sometimes, yesterday, tonight, minutes, think, maybe, please, mmol, mg, dl, l, mmhg, bpm, stuff, properly, would, could, should, id, what, who, how, if, because, only, every, makes, type, size

# These only tell close matches apart, and find nothing by themselves.
weak: cannot, very, about, left, right, both, severe, mild, moderate, bad, feel, look, new, recent, constant, worse, better, more, much, lot, all, up, out, off, over, around, after, one, day, days, week, weeks, month, months, hour, hours, year, time, today, usual, unusual, keep, go, going, come, coming, will, just, no, too, thing, general, history, occasional, child, take, two, three, few, several, started, lots, loads, super, awful, horrible, nasty, weird, funny, strange, odd, again, badly, whole, went, gone, turned, became, away, came, felt, gave, put, huge

# Each word or phrase after the colon is read as the words before it.
same:
  pain: ache, aches, aching, achy, hurt, hurts, hurting, sore, soreness, painful, tender, tenderness, discomfort, agony, twinge, twinges, killing me
  head pain: headache, headaches, cephalgia
  ear pain: earache, otalgia
  back pain: backache
  tooth pain: toothache
  belly pain: stomachache, bellyache, tummyache
  belly: abdomen, abdominal, tummy, stomach, gut, abdo, tum, tummies, stomache, abs
  navel: belly button, umbilicus, umbilical
  upper belly: epigastric, epigastrium
  swelling: swollen, swelled, puffy, puffiness, oedema, edema, edematous, oedematous, enlarged, enlargement, swell, swells, puffed up, blown up, ballooned
  trouble: difficulty, difficulties, difficult, problem, problems, struggling, struggle, impaired, hard to
  trouble cannot: unable, inability, cannot, cant, can not, couldnt, could not, not able, can barely, can hardly, can t, cannt, unable to, no longer able
  urine: pee, pees, peeing, wee, weeing, urinate, urinates, urinating, urination, urinary, micturition, voiding, passing water, passing urine, pass urine, peed, weed, wees, piss, pissing, tinkle, pass water, waterworks
  stool: poo, poos, pooing, pooed, pooped, poop, pooping, faeces, feces, bowel movement, bowel movements, bowel motions, defecation, defaecation, poops, stools, shit, crap, number two, turd
  vomit: throwing up, throw up, threw up, throws up, thrown up, puke, puking, emesis, being sick, been sick, puked, barf, barfing, spewing, spew, vomitting, was sick, chucking up, hurling
  diarrhoea: diarrea, diarhea, diarreah, diahrrea
  nausea: feeling sick, feel sick, feels sick, felt sick
  blood: bleeding, bloody, bleed, bleeds, bled, haemorrhage, hemorrhage, bloodstained, bleading
  nose blood: nosebleed, nosebleeds
  loss: lost, losing, lose, decreased, decrease, reduced, less, poor, diminished, lack, lacking, fewer, barely, hardly
  syncope: fainted, fainting, faints, passed out, passing out, pass out, blacked out, blacking out, blackout, syncopal, keeled over, conked out
  dizzy: lightheaded, lightheadedness, light headed, light headedness, dizzyness, swimmy
  trouble breath: breathless, breathlessness, short of breath, shortness of breath, out of breath, dyspnoea, dyspnea, puffed out, short winded
  tingling: pins and needles
  itch: pruritus, pruritic, pruritis
  red: erythema, erythematous, reddened, reddish
  yellow: yellowish
  green: greenish
  blue: bluish
  grey: gray, greyish, grayish
  face: facial
  nose: nasal, nostril, nostrils
  tooth: teeth, dental, molar
  foot: feet
  leg: lower extremity, lower extremities, lower limb, lower limbs
  arm: upper extremity, upper extremities, upper limb, upper limbs
  temperature: temp
  calf: calves
  finger: thumb
  eyelid: lid, lids, eye lid
  vagina: vaginal, vulva, vulval, vulvar, vulvovaginal, fanny, labia, vag
  testicle: testicular, testis, testes, scrotum, scrotal, ball, balls, nut, nuts, bollocks, ballsack
  penis: penile, willy, dick, cock
  anus: anal, rectal, rectum, perianal, back passage, butthole, bumhole, arsehole, asshole
  pelvis: pelvic
  period: menstrual, menses, menstruation
  muscle: muscular
  gland: lymph node, lymph nodes, node, nodes, lymph glands
  swelling gland: lymphadenopathy, adenopathy
  throat: pharynx, pharyngeal, oropharynx
  tonsil: tonsillar
  vision: sight, eyesight, visual
  speech: speak, speaking, talk, talking
  phlegm: sputum, mucus, mucous
  lump: bump, bumps, mass, nodule, bulge
  ulcer: sores, ulceration
  blister: vesicle, vesicles, vesicular
  blocked: stuffy, stuffed, congested, congestion, clogged, stuffiness
  fast: rapid, quick, racing, rapidly, quickly
  high: elevated
  heartbeat: pulse, heart rate, heart beat
  spreading: radiating, radiates, radiation, radiate, going through, shooting, shoots, travelling down, goes through, goes down, travels down
  moving: movement, movements, migrating, migrated
  effort: exertion, exertional, exercise, exercising, activity
  eating: meal, meals, food, ate, eaten
  eased: relieved, relief, improves, improved
  sensitive: sensitivity
  smelly: foul smelling, malodorous, offensive, foul, bad smelling
  frequent: often, frequency
  constant: persistent, continuous, ongoing, chronic
  continue: go on, carry on
  recurring: recurrent, repeated
  severe: intense, excruciating, terrible, extreme, extremely, unbearable, profuse, profound, marked, agonising, agonizing, blinding, splitting
  mild: slight, slightly, minor
  sudden: abrupt, acute, suddenly, all of a sudden, out of nowhere
  both: bilateral
  one side: unilateral, one sided
  side: sided
  low: lower
  general: generalised, generalized, diffuse
  worse: worsening, worsens, aggravated, worst at, worst on
  night: nocturnal, nighttime
  waking: wakes, woke, wake, woken, awakening
  tired: fatigue, fatigued, exhausted, exhaustion, run down
  irritable: irritability
  confusion: confused
  nappy: diaper, diapers, nappies
  history: past, previous, prior, known
  baby: infant, newborn, fetal, foetal
  medicine: medication, medications, tablets, drug, drugs, meds, pills, tablet
  spotting blood: spotting
  injury burn: burnt, burned, scald, scalded
  burning pain: burning, stinging, stings, burns
  pus: purulent, purulence, exudate, exudates
  urticaria: hives
  haemorrhoids: piles
  genital: private parts, privates, down there, down below, crotch, genitals
  bottom: bum, butt, arse, ass, backside
  breast: boob, boobs
  discharge: gunk, goo, gunge
  toilet: loo, bathroom, restroom
  throbbing: thumping, banging
  numb: gone dead, went dead, feels dead, no feeling
  drooling: dribbles, drool
  sad: feeling down, feel down, feeling low, feel low
  crash: run over, ran over, knocked down
  bite: bitten, bit me, bit him, bit her
  inhaler: puffer, reliever
  constipation: backed up
  chemical: cleaner, disinfectant, mouthwash, solvent, white spirit, sanitiser, sanitizer, pesticide, insecticide, kerosene, gasoline, descaler
  'no': absence, absent, not, denies, negative for, without, never, doesnt, dont, isnt, wont, hasnt, havent, didnt, will not, wouldnt, arent, wasnt
