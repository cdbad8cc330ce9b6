area: general
symptoms:
  fever:
    name: Fever
    also: high temperature, temperature, feverish, febrile, pyrexia, running a temperature, burning up, feeling hot, fever and chills, hot to the touch, raised temperature, hot forehead, hot head, roasting hot, burning hot, boiling hot
    alwaysAsk: [tropical_travel]
  high_fever:
    name: High fever, 39 °C or more
    also: high fever, very high temperature, high grade fever, spiking fever, hyperthermia, hyperpyrexia
    kindOf: [fever]
  slight_fever:
    name: Slight fever, under 38 °C
    also: low grade fever, low fever, slightly raised temperature, low grade temperature, feeling warm, subfebrile, mild fever, slight fever, mild temperature
  recurring_fever:
    name: Fever that comes and goes
    also: intermittent fever, cyclical fever, recurring fever, periodic fever, bouts of fever, fever every other day
    kindOf: [fever]
  chills:
    name: Chills
    also: shivering, shivery, hot and cold, goosebumps, chilly, shivers, feeling freezing
  rigors:
    name: Violent shivering
    also: rigors, shaking chills, uncontrollable shivering, teeth chattering, fever with rigors, cannot stop shivering, shaking with cold, shaking with fever, shivering violently, shaking uncontrollably
    kindOf: [chills]
    leastCare: doctor_today
  low_temperature:
    name: Low body temperature
    also: hypothermia, cold to the touch, low temperature, abnormally cold body, baby feels cold, body feels cold
    emergencyIfSevere: true
    leastCare: doctor_today
  tiredness:
    name: Tiredness
    also: decreased activity, less active, fatigue, exhausted, exhaustion, no energy, low energy, loss of energy, worn out, run down, lethargy, lethargic, sluggish, tired all the time, listless, drained, wiped out, knackered, shattered, weary, no stamina, cannot get out of bed, not playing, zonked, jet lag, quieter than usual
  feeling_unwell:
    name: Feeling generally unwell
    also: malaise, feeling ill, unwell, under the weather, off colour, poorly, looks ill, not myself, not himself, not herself, not feeling well, toxic appearance, feel rotten, something is wrong, very ill, never felt this ill, sepsis
  weakness:
    name: Weak all over
    also: weakness, general weakness, feeling weak, no strength, asthenia, muscle weakness, too weak to stand, sudden weakness, feeble
  body_aches:
    name: Aching muscles
    also: body aches, myalgia, general aches and pains, pain all over, widespread pain, flu like symptoms, flu, general aches, muscle stiffness, muscle and joint pain, muscle tension, everything hurts, sore muscles after exercise, strained muscle, sore muscles after gym, sore after workout, fluey
    canWaitIfSevere: true
  sweating:
    name: Sweating a lot
    also: sweats, excessive sweating, perspiration, hyperhidrosis, diaphoresis, diaphoretic, drenched in sweat, sweaty, dripping with sweat, pouring with sweat, sweaty palms, sweating buckets
  cold_sweat:
    name: Cold, clammy sweat
    also: cold sweat, clammy, clammy skin, pale and sweaty, cold and clammy, sweaty and pale, broke out in a sweat, grey and sweaty, sudden sweating
    kindOf: [sweating]
    emergencyIfSevere: true
    leastCare: doctor_today
  night_sweats:
    name: Night sweats
    also: drenching sweats at night, waking up sweating, soaking the sheets
    kindOf: [sweating]
  not_sweating:
    name: Sweating has stopped despite the heat
    also: stopped sweating, hot dry skin, not sweating in the heat
  weight_loss:
    name: Losing weight without trying
    also: weight loss, unexplained weight loss, unintentional weight loss, getting thinner, clothes are loose, wasting, cachexia
    leastCare: doctor_soon
  weight_gain:
    name: Gaining weight
    also: putting on weight, increased weight, getting heavier
  poor_appetite:
    name: Loss of appetite
    also: not hungry, no appetite, off food, anorexia, not eating, eating less, refusing food, does not want to eat, reduced oral intake, poor oral intake, not eating or drinking, gone off food
  hunger:
    name: Unusually hungry
    also: increased appetite, always hungry, hunger, polyphagia, eating more, hungry
  thirst:
    name: Very thirsty
    also: thirst, excessive thirst, polydipsia, drinking a lot of water, always thirsty, increased thirst, drinking more than usual
  dehydration:
    name: Signs of dehydration
    also: dehydrated, dehydration, sunken eyes, no tears, dry mucous membranes, poor skin turgor, sunken soft spot, sunken fontanelle, no tears when crying
    emergencyIfSevere: true
    leastCare: doctor_today
  pale_skin:
    name: Looking pale
    also: pale, pale skin, pallor, washed out, pasty, pale conjunctiva, pale face, anaemic
  mottled_skin:
    name: Mottled, grey or ashen skin
    also: mottled skin, ashen, grey skin, mottling, cold blotchy skin, slow capillary refill, blotchy pale skin, looks grey, marbled skin, grey face, blotchy purple skin
    emergencyIfSevere: true
    leastCare: doctor_today
  jaundice:
    name: Yellow skin or eyes
    also: jaundice, yellow skin, yellow eyes, icterus, scleral icterus, whites of the eyes are yellow, looks yellow, yellow baby, yellow face
    leastCare: doctor_today
  swollen_glands:
    name: Swollen glands
    also: swollen lymph nodes, lymphadenopathy, tender lymph nodes, adenopathy, lump in armpit, swollen glands in groin, swollen glands in armpit
  neck_glands:
    name: Swollen glands in the neck
    also: tender lumps in neck, cervical lymphadenopathy, tender neck glands, swollen neck lymph nodes, tender anterior cervical nodes, posterior cervical nodes, cervical adenopathy, swollen glands under jaw, tender cervical lymph nodes
    kindOf: [swollen_glands]
  feeling_cold:
    name: Feeling the cold more than others
    also: cold intolerance, always cold, sensitive to cold, cannot get warm, feeling cold
  heat_intolerance:
    name: Unable to bear heat
    also: heat intolerance, always hot, sensitive to heat
  hot_flushes:
    name: Hot flushes
    also: hot flashes, flushing, sudden waves of heat, menopause
    canWaitIfSevere: true
  easy_bruising:
    name: Bruising or bleeding easily
    also: easy bruising, unexplained bruises, bleeding easily, bruises for no reason, covered in bruises, lots of bruises
    leastCare: doctor_soon
  bleeding:
    name: Bleeding without an injury
    also: bleeding, some bleeding, bleeding for no reason, losing blood, passing blood, blood clots coming out
    alwaysAsk: [vaginal_bleeding, blood_in_stool, blood_in_urine]
    leastCare: doctor_today
  frequent_infections:
    name: One infection after another
    also: frequent infections, recurring infections, always getting ill
  drowsiness:
    name: Very drowsy or hard to wake
    also: drowsy, difficult to wake, hard to rouse, somnolence, stupor, reduced level of consciousness, obtunded, unusually sleepy, very sleepy, extremely sleepy, too sleepy to feed, barely responsive, less responsive, not alert, cannot stay awake, cannot keep eyes open, keeps falling asleep, drifting in and out, barely conscious, cannot wake, not waking for feeds, semi conscious, very groggy, sleepy and floppy, glazed over, will not open eyes
  unresponsive:
    name: Unconscious and not waking
    also: unresponsive, unconscious, not responding, coma, will not wake up, unrousable, no response, baby will not wake, no pulse, lifeless, cardiac arrest
    kindOf: [drowsiness]
  high_pressure_reading:
    name: High blood pressure reading
    also: raised blood pressure today, very high blood pressure, blood pressure spike, blood pressure reading, blood pressure
  low_pressure_reading:
    name: Low blood pressure
    also: hypotension, hypotensive, blood pressure dropped, in shock
    emergencyIfSevere: true
  high_sugar:
    name: High blood sugar
    also: hyperglycaemia, high glucose, high blood glucose, high sugar, ketones, sugar is high, meter reads hi, ketones in urine
    leastCare: doctor_soon
    emergencyIfSevere: true
  low_sugar:
    name: Low blood sugar
    also: hypoglycaemia, hypo, low glucose, low blood glucose, low sugar
    emergencyIfSevere: true
    leastCare: doctor_today
