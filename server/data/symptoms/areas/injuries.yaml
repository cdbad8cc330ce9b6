area: injury
symptoms:
  injury:
    name: A recent injury or fall
    also: injury, fall, fell, trauma, accident, sports injury, knock, hit, hurt myself, fell over, tripped, slipped, fell off bike, fell on hip, fell on arm, fell off bed, had a fall, assaulted, pop in heel
    emergencyIfSevere: true
  twisted_joint:
    name: A twisted ankle, knee or wrist
    also: twisted ankle, sprain, rolled ankle, twisted knee, ankle injury, knee injury, sprained ankle, inversion injury, went over on ankle, jammed finger, stubbed toe, broken toe, broken finger
    kindOf: [injury]
  wrist_injury:
    name: A wrist hurt in a fall or knock
    also: wrist injury, injured wrist, fell on wrist, landed on wrist, fell on outstretched hand, hurt wrist in a fall
    kindOf: [injury, wrist_pain]
  deformity:
    name: A limb looks bent or out of place
    also: deformity, deformed limb, broken bone, bone sticking out, dislocated, fracture, leg shortened and turned out, crooked arm, heard a snap, deformed wrist, bone poking through skin, open fracture, broken arm, broken leg, shoulder popped out, bent the wrong way, broken wrist, broken ankle, dislocated shoulder, bone is showing, wrist looks wonky
    kindOf: [injury]
    leastCare: emergency
  head_injury:
    name: A blow to the head
    also: head injury, hit head, head trauma, banged head, bump on head, concussion, fell on head, bumped head, knocked head, whacked head, smacked head, kicked in head, dropped baby, egg on head, cracked head, punched in head
    alwaysAsk: [takes_blood_thinner]
    emergencyIfSevere: true
  knocked_out:
    name: Knocked out by a blow to the head
    also: knocked out, unconscious after head injury
    kindOf: [head_injury, fainting]
  spine_injury:
    name: A fall or blow on the neck or back
    also: neck injury, back injury, spinal injury, fell on back, landed on neck, diving accident, whiplash
    kindOf: [injury]
    emergencyIfSevere: true
    leastCare: doctor_today
  trunk_injury:
    name: A hard blow to the chest or belly
    also: belly injury, hit in stomach, kicked in stomach, punched in stomach, fell on handlebars, chest injury, hit in ribs, fell on belly
    kindOf: [injury]
    emergencyIfSevere: true
    leastCare: doctor_today
  major_trauma:
    name: A serious crash, fall or stab wound
    also: car crash, car accident, road accident, fall from height, stab wound, gunshot, hit by car, fell off ladder, fell off roof, fell down stairs, motorbike crash, run over, stabbed, been shot, crushed by, finger cut off, amputation, impaled, thrown from horse, strangled, hand caught in machine, came off motorbike, fell from a tree, fell out of window
    kindOf: [injury]
  bruise:
    name: A bruise
    also: bruising, contusion, black and blue, haematoma, ecchymosis, bruised ankle, black eye
  cut:
    name: A cut or graze
    also: cut, graze, scrape, wound, laceration, abrasion, cut finger, cut myself, cut myself by accident, bleeding cut, paper cut, splinter, scratch on skin, grazed knee, skinned knee, cut hand, cut leg
    emergencyIfSevere: true
  dirty_wound:
    name: A deep or dirty wound
    also: puncture wound, stepped on a nail, rusty nail, deep cut, dirty wound, gaping wound
    kindOf: [cut]
    emergencyIfSevere: true
    leastCare: doctor_today
  severe_bleeding:
    name: Heavy bleeding that will not stop
    also: severe bleeding, heavy bleeding, spurting blood, uncontrolled bleeding, losing a lot of blood, bleeding will not stop, gushing blood, blood everywhere, pouring blood, bleeding a lot, cut will not stop bleeding, soaking through bandage
  burn:
    name: A burn or scald
    also: burnt, scald, burned hand, boiling water, thermal burn, small burn, minor burn, superficial burn, oven burn, steam burn, spilled hot tea, spilled hot water, hot oil on skin, hot coffee on skin, touched hot stove
    emergencyIfSevere: true
  deep_burn:
    name: A large, deep, chemical or electrical burn
    also: large burn, deep burn, chemical burn, electrical burn, charred skin, electrocuted, had an electric shock, burn on face, acid burn, white leathery burn, clothes caught fire, struck by lightning, third degree burn, finger in socket, touched live wire
    kindOf: [burn]
  sunburn:
    name: Sunburn
    also: sunburnt, red skin after sun, too much sun, sun exposure
  insect_bite:
    name: An insect bite or sting
    also: insect bite, bee sting, wasp sting, mosquito bites, bug bite, stung, spider bite, insect sting, stung by a bee, flea bites, bites on ankles, bites on legs, bed bugs, midge bites, nettle sting, jellyfish sting
  tick_bite:
    name: A tick bite
    also: tick, tick exposure, hiking in woods, camping, walking in long grass, wooded area
  animal_bite:
    name: An animal or human bite
    also: dog bite, cat bite, animal bite, bat bite, human bite, cat scratch, monkey bite
    emergencyIfSevere: true
    leastCare: doctor_today
  snake_bite:
    name: A snake bite or scorpion sting
    also: snake bite, snakebite, scorpion sting, venomous bite, adder bite, viper bite, rattlesnake bite, black widow bite
  eye_injury:
    name: Something hit or went into the eye
    also: eye injury, scratched eye, poked in eye, metal in eye, eye trauma
    emergencyIfSevere: true
    leastCare: doctor_today
  chemical_in_eye:
    name: A chemical splashed in the eye
    also: chemical in eye, bleach in eye, acid in eye, cleaner in eye, cement in eye, detergent in eye, splash in eye
    kindOf: [eye_injury]
  pierced_eye:
    name: Something pierced or is stuck in the eye
    also: cut eyeball, stabbed in eye, glass in eye, penetrating eye injury, nail in eye
    kindOf: [eye_injury]
  poisoning:
    name: An overdose, or swallowed something harmful
    also: overdose, poisoning, took too many pills, swallowed poison, swallowed battery, drank bleach, swallowed magnets, toxic ingestion, paracetamol overdose, drank antifreeze, drank pesticide, swallowed cleaning fluid, ate wild mushrooms, took too much paracetamol, took a whole bottle, ate tablets, swallowed tablets, button battery, drank cleaning product, ate laundry pod, drank petrol, ate rat poison, ate poisonous berries, took too much insulin, alcohol poisoning, drank chemicals, swallowed detergent, took too much medicine, drink spiked, drank weedkiller, drank dishwasher liquid, drank drain cleaner, drank paraffin, drank vape liquid, ate dishwasher tablet, swallowed something poisonous, drank nail polish remover, drank disinfectant, ate a plant, took a double dose, ate berries from the garden, swallowed a chemical
  swallowed_object:
    name: Swallowed a coin or other small object
    also: swallowed coin, swallowed toy, swallowed object, swallowed marble, swallowed bead
    alwaysAsk: [poisoning]
    leastCare: doctor_today
  smoke_inhalation:
    name: Breathed in smoke or poisonous gas
    also: smoke inhalation, inhaled smoke, breathed in fumes, inhaled chemicals, carbon monoxide poisoning, house fire, soot in nose
  choking:
    name: Choking
    also: something stuck in airway, inhaled object, choked on food, inhaled foreign body, went down the wrong way, gagging and cannot breathe
  sexual_assault:
    name: A sexual assault
    also: raped, sexually assaulted, forced to have sex, sexual abuse
    leastCare: emergency
