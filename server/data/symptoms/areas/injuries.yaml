area: injury
symptoms:
  injury:
    name: A recent injury or fall
    also: injury, fall, fell, trauma, accident, sports injury, knock, fell on outstretched hand, hit, hurt myself
  twisted_joint:
    name: A twisted ankle, knee or wrist
    also: twisted ankle, sprain, rolled ankle, twisted knee, ankle injury, knee injury, wrist injury, sprained ankle, inversion injury
    kindOf: [injury]
  deformity:
    name: A limb looks bent or out of place
    also: deformity, deformed limb, broken bone, bone sticking out, dislocated, fracture, leg shortened and turned out, crooked arm, heard a snap, deformed wrist, bone poking through skin, open fracture
    kindOf: [injury]
  head_injury:
    name: A blow to the head
    also: head injury, hit head, head trauma, banged head, bump on head, concussion, fell on head, bumped head, knocked head, whacked head
    alwaysAsk: [takes_blood_thinner]
  knocked_out:
    name: Knocked out by a blow to the head
    also: knocked out, unconscious after head injury
    kindOf: [head_injury, fainting]
  major_trauma:
    name: A serious crash, fall or stab wound
    also: car crash, car accident, road accident, fall from height, stab wound, gunshot, hit by car
    kindOf: [injury]
  bruise:
    name: A bruise
    also: bruising, contusion, black and blue, haematoma, ecchymosis, bruised ankle, black eye
  cut:
    name: A cut or graze
    also: bleeding, cut, graze, scrape, wound, laceration, abrasion, cut finger, cut myself, cut myself by accident
  dirty_wound:
    name: A deep or dirty wound
    also: puncture wound, stepped on a nail, rusty nail, deep cut, dirty wound, gaping wound
    kindOf: [cut]
    needsDoctor: true
  severe_bleeding:
    name: Heavy bleeding that will not stop
    also: severe bleeding, heavy bleeding, spurting blood, uncontrolled bleeding, losing a lot of blood, bleeding will not stop
  burn:
    name: A burn or scald
    also: burnt, scald, burned hand, boiling water, thermal burn, small burn, minor burn, superficial burn, oven burn, steam burn
  deep_burn:
    name: A large, deep, chemical or electrical burn
    also: large burn, deep burn, chemical burn, electrical burn, charred skin, electrocuted, had an electric shock
    kindOf: [burn]
  sunburn:
    name: Sunburn
    also: sunburnt, red skin after sun, too much sun, sun exposure
  insect_bite:
    name: An insect bite or sting
    also: insect bite, bee sting, wasp sting, mosquito bites, bug bite, stung, spider bite, insect sting, stung by a bee, flea bites
  tick_bite:
    name: A tick bite
    also: tick, tick exposure, hiking in woods, camping, walking in long grass, wooded area
  animal_bite:
    name: An animal or human bite
    also: dog bite, cat bite, animal bite, bat bite, human bite, cat scratch, monkey bite
    needsDoctor: true
  snake_bite:
    name: A snake bite or scorpion sting
    also: snake bite, snakebite, scorpion sting, venomous bite
  eye_injury:
    name: Something hit or went into the eye
    also: eye injury, scratched eye, poked in eye, metal in eye, eye trauma
    needsDoctor: true
  chemical_in_eye:
    name: A chemical splashed in the eye
    also: chemical in eye, bleach in eye, acid in eye
    kindOf: [eye_injury]
  poisoning:
    name: An overdose, or swallowed something harmful
    also: overdose, poisoning, took too many pills, swallowed poison, swallowed battery, drank bleach, swallowed magnets, toxic ingestion, paracetamol overdose, drank antifreeze, drank pesticide, swallowed cleaning fluid, ate wild mushrooms
  choking:
    name: Choking
    also: something stuck in airway, inhaled object, choked on food, inhaled foreign body
