type WeekNote = [fromWeek: number, baby: string, you: string];

/** Each note holds until the next one's week. */
export const weekNotes: [WeekNote, ...WeekNote[]] = [
  [
    0,
    'Weeks are counted from your last period, about a fortnight before conception.',
    'Start folic acid now if you have not.',
  ],
  [2, 'Around now an egg is released and can be fertilised.', 'Leave out alcohol and tobacco from here on.'],
  [3, 'A ball of dividing cells is travelling to the womb.', 'It is usually too early for a test to show anything.'],
  [
    4,
    'The embryo has settled into the womb, and the placenta is starting to form.',
    'Ask a pharmacist or doctor about every medicine you take. Do not stop one on your own.',
  ],
  [
    5,
    'The tube that becomes the brain and spine is taking shape.',
    'Book your first visit now, so that it falls before week 12.',
  ],
  [6, 'A tiny heart has begun to beat.', 'Pain on one side, pain in the shoulder tip or bleeding needs care at once.'],
  [
    7,
    'The embryo is about a centimetre long, with buds for arms and legs.',
    'Small, frequent meals can ease sickness. Call if you cannot keep drinks down.',
  ],
  [8, 'Fingers and toes are beginning to show.', 'Deep tiredness is usual now. Rest when you can.'],
  [
    9,
    'The face is forming, with eyelids and the tip of a nose.',
    'Cook meat and eggs through, and avoid unpasteurised milk.',
  ],
  [
    10,
    'The main organs are all in place and now need time to grow.',
    'Gums bleed more easily in pregnancy. A dental check is safe.',
  ],
  [
    11,
    'Your baby is about four centimetres long and already moving, too gently to feel.',
    'A scan in these weeks gives the surest due date.',
  ],
  [12, 'Bones are starting to harden, and nails to grow.', 'If you have not had your first visit, go this week.'],
  [13, 'The kidneys have started to make urine.', 'Sickness often begins to ease about now.'],
  [
    14,
    'Your baby can move the muscles of the face.',
    'The second trimester begins. A daily walk or swim suits most people.',
  ],
  [15, 'Fine, soft hair is growing over the skin.', 'Burning when you pass urine should be checked the same day.'],
  [16, 'Your baby weighs about 100 grams and can make a fist.', 'First flutters come at any time from now to week 24.'],
  [
    17,
    'The cord is growing thicker and stronger.',
    'Take iron apart from tea, coffee and milk, so that more is absorbed.',
  ],
  [
    18,
    'The ears are in place, and hearing is on its way.',
    'Stand up slowly. Your pressure is often at its lowest in these weeks.',
  ],
  [19, 'A creamy coating is forming to protect the skin.', 'Make sure that a scan is booked before week 24.'],
  [
    20,
    'Halfway. Your baby is about 25 centimetres from head to heel.',
    'Pre-eclampsia can begin from now. Read the danger signs, and measure your pressure.',
  ],
  [
    21,
    'Your baby swallows fluid, which is practice for feeding.',
    'Bend your knees to lift, and change position often to spare your back.',
  ],
  [
    22,
    'Eyebrows are showing, and there are times of sleep and of waking.',
    'Start pelvic floor exercises: squeeze, hold and let go, a few times a day.',
  ],
  [23, 'Your baby weighs about half a kilogram.', 'Ask which vaccines are offered in pregnancy where you live.'],
  [24, 'The lungs are growing their smallest branches.', 'If you have felt no movement by now, call your midwife.'],
  [25, 'A loud sound may bring a kick.', 'You may be offered a glucose test between weeks 24 and 28.'],
  [26, 'The eyes will soon open for the first time.', 'This week’s visit checks for anaemia and urine infection.'],
  [27, 'Small, regular jerks are probably hiccups.', 'Smaller meals and a raised pillow can ease heartburn.'],
  [
    28,
    'Your baby weighs about a kilogram and has a pattern of movement.',
    'The third trimester begins. Go to sleep on your side from now on.',
  ],
  [
    29,
    'Muscles and lungs are maturing, and kicks feel stronger.',
    'Get to know your baby’s pattern, and call at once if it changes.',
  ],
  [
    30,
    'The brain is growing quickly and gaining its folds.',
    'Strong itching, above all of the palms or soles, needs a blood test.',
  ],
  [
    31,
    'Fat is filling out the arms and legs.',
    'Brief, painless tightenings are common. Regular or painful ones mean calling now.',
  ],
  [
    32,
    'Your baby weighs about 1.8 kilograms and practises breathing.',
    'Plan where you will give birth, how to get there, and who will come.',
  ],
  [
    33,
    'The bones are hardening, though the skull stays soft for the birth.',
    'Ankles often swell. A suddenly swollen face or hands needs care now.',
  ],
  [
    34,
    'Your baby knows the sound of your voice.',
    'Ask about feeding at this week’s visit, and where to find help with it.',
  ],
  [
    35,
    'There is less room, but your baby should move as often as ever.',
    'Pack a bag, with your notes and your medicines.',
  ],
  [36, 'Most babies are head down by now.', 'Your midwife will check the position, and your haemoglobin.'],
  [
    37,
    'A birth from now on is no longer preterm.',
    'Call when contractions are five minutes apart, or at once if your waters break.',
  ],
  [
    38,
    'Your antibodies are crossing over, to protect the first months.',
    'A jelly-like show can come days before labour. Fresh blood needs care now.',
  ],
  [
    39,
    'Your baby is ready, and still putting on a little weight.',
    'Movements do not slow before labour. Call if they do.',
  ],
  [40, 'Few babies come on the due date itself.', 'Go to this week’s visit, and agree what happens at week 41.'],
  [41, 'Your baby needs closer watching from now.', 'Be seen this week, to talk about starting labour.'],
  [42, 'The risks of waiting rise after 42 weeks.', 'Speak to your maternity unit today, if you have not.'],
];
