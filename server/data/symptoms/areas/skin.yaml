area: skin
symptoms:
  rash:
    name: Rash
    also: skin rash, spots, skin eruption, red rash, red spots, red patches, skin lesions, red bumps, blotches, papules, rash on arms, rash on legs, rash on face, rash on hands, exanthem, rash on neck, prickly heat
  itching:
    name: Itchy skin
    also: itching, scratching, itchy arms, itchy legs, intense itching
    canWaitIfSevere: true
  itching_all_over:
    name: Itching over the whole body
    also: itchy all over, itchy everywhere, itching from head to toe, widespread itching
    kindOf: [itching]
    canWaitIfSevere: true
  itchy_rash:
    name: Itchy rash
    also: itchy spots, itchy red patches, itchy bumps, itchy red skin, itchy red rash, itchy hands, itchy rash on arms, itchy rash on legs
    kindOf: [rash, itching]
  night_itch:
    name: Itching that is worst at night
    also: itching at night, itching worse at night, scratching at night
    kindOf: [itching]
    canWaitIfSevere: true
  itchy_palms:
    name: Itchy palms and soles
    also: itchy hands and feet, itchy palms
    kindOf: [itching]
  widespread_rash:
    name: A rash over much of the body
    also: rash all over, widespread rash, maculopapular rash, generalised rash, rash spreading from face to body, rash on trunk, blotchy rash, rash on chest and back, morbilliform rash, body rash, sunburn like rash, lacy rash, spreading rash
    kindOf: [rash]
  non_blanching_rash:
    name: A rash that does not fade under a glass
    also: non blanching rash, petechiae, purpura, purple spots, petechial rash, purple rash, purpuric rash, pinprick blood spots, rash does not fade when pressed, nonblanching rash, rash does not fade, spots do not fade, glass test, dark red dots, rash like bruises, blood spots under skin, pinprick rash, tiny red dots that stay, purple blotches, purple dots, spots do not go away when pressed, rash stays when pressed, rash does not disappear under glass, meningitis rash, red pinprick spots, spots like bruises
    kindOf: [rash]
  hives:
    name: Raised, itchy welts
    also: hives, urticaria, welts, wheals, nettle rash, raised itchy rash, hives all over, raised blotches, itchy lumps all over, allergic rash
    kindOf: [itchy_rash]
  blisters:
    name: Blisters
    also: vesicles, vesicular rash, blistering rash, fluid filled spots, fluid filled blisters, bullae
    kindOf: [rash]
  itchy_blisters:
    name: Crops of itchy blisters
    also: itchy blisters, chickenpox, blisters all over body, itchy spots that blister and scab, itchy blistering rash
    kindOf: [blisters, itchy_rash]
  band_rash:
    name: A painful band of rash on one side
    also: painful rash, dermatomal rash, shingles, rash on one side of body, stripe of blisters, painful blisters, band of blisters, one sided rash, painful blistering rash, rash on one side of chest
    kindOf: [blisters]
    leastCare: doctor_today
  skin_pain:
    name: Burning or tender skin
    also: burning skin, skin pain, burning pain, skin sensitive to touch, allodynia, tingling skin, nerve pain, stinging skin, electric shock pain
  crease_rash:
    name: Rash in the creases of elbows or knees
    also: flexural rash, rash behind knees, rash inside elbows, eczema, rash in skin folds, itchy patches behind knees and elbows, antecubital rash
    kindOf: [rash]
  contact_rash:
    name: Rash where something touched the skin
    also: contact rash, rash after new soap, rash under jewellery, poison ivy, rash from plants, new detergent, new cosmetic, nickel rash, rash after gardening
    kindOf: [rash]
  ring_rash:
    name: A ring-shaped, scaly patch
    also: ring shaped rash, circular rash, ringworm, round patch with clear centre, annular rash, red ring on skin, round scaly patch
    kindOf: [rash]
  bullseye_rash:
    name: A spreading red patch like a bull's-eye
    also: bullseye rash, bulls eye rash, erythema migrans, target rash, expanding red ring, expanding circular rash
    kindOf: [rash]
    leastCare: doctor_today
  hand_foot_rash:
    name: Spots on the palms and soles
    also: rash on palms, rash on soles, rash on hands and feet, blisters on hands and feet, rash on palms and soles, spots on hands and feet
    kindOf: [rash]
  wrist_ankle_rash:
    name: Rash that began at the wrists and ankles
    also: rash on wrists and ankles, rash spreading from limbs to trunk
    kindOf: [rash]
  finger_web_rash:
    name: Tiny bumps or tracks between the fingers
    also: burrows, rash between fingers, finger web rash, itching between fingers, rash on wrists and finger webs
    kindOf: [rash]
  sandpaper_rash:
    name: A fine rash that feels like sandpaper
    also: sandpaper rash, rough red rash, scarlatiniform rash
    kindOf: [widespread_rash]
    leastCare: doctor_soon
  red_cheeks:
    name: Red cheeks or face
    also: red cheeks, slapped cheek rash, red face, flushed face, rash on cheeks, flushed cheeks, visible blood vessels on face, red nose
  butterfly_rash:
    name: A rash across the nose and cheeks after sun
    also: butterfly rash, malar rash, photosensitive rash, sensitive to sun
    kindOf: [rash]
    leastCare: doctor_soon
  dry_skin:
    name: Dry or flaky skin
    also: dry cracked hands, dry skin, flaky skin, cracked skin, rough skin, scaly skin, xerosis, thickened skin, dry patches, chapped hands
    canWaitIfSevere: true
  dry_itchy_skin:
    name: Dry, itchy skin
    also: dry itchy patches, itchy scaly skin
    kindOf: [dry_skin, itching]
  scaly_plaques:
    name: Thick patches with silvery scales
    also: silvery scales, plaques, psoriasis, scaly patches on elbows and knees, scaly plaques, scaly rash, scaly patches
    kindOf: [rash, dry_skin]
  peeling_skin:
    name: Peeling skin
    also: skin coming off, desquamation, skin sloughing, peeling fingers
  red_skin:
    name: A red patch of skin
    also: redness, red skin, local redness, redness around bite, red tender skin
  hot_red_skin:
    name: Hot, red, swollen skin
    also: skin feels hot, spreading redness, warm skin, cellulitis, red streaks, skin warm to touch, hot tender skin, red swollen area, warmth, red hot skin, inflamed skin, red line going up arm, red line from wound, redness getting bigger, angry red skin
    kindOf: [red_skin]
  local_swelling:
    name: Swelling in one spot
    also: swelling, local swelling, swelling at the site, swollen arm, swelling around sting, swelling around bite, skin swelling, swollen forehead, swollen thigh, swollen area
  face_swelling:
    name: Swollen face or hands
    also: swollen face, swollen hands, swollen fingers, rings too tight, rings will not fit
  boil:
    name: A painful lump with pus
    also: boil, abscess, painful skin lump, pus filled lump, furuncle, red tender lump, pus, pus beside nail, lump with pus, ingrown hair, painful lump on tailbone
  infected_wound:
    name: A wound that is red or oozing
    also: infected wound, pus from wound, infected cut, wound discharge, red wound, wound opening, stitches oozing, smelly wound, scar red and hot, infected bite, infected piercing, red belly button, smelly cord stump, caesarean scar oozing, c section scar oozing, scar oozing
    leastCare: doctor_today
  golden_crusts:
    name: Sores with golden crusts
    also: honey coloured crusts, yellow crusts, crusty sores, sores around nose and mouth, weeping sores, scabs, oozing rash, sores around mouth, sores around nose
    kindOf: [rash]
  slow_healing:
    name: A sore that will not heal
    also: slow healing wounds, non healing ulcer, leg ulcer, foot ulcer, skin ulcer, cuts heal slowly, pearly lump, sore on foot, wound not healing, scab that keeps bleeding
    leastCare: doctor_soon
  black_skin:
    name: Skin turning black or deep purple
    also: black toe, gangrene, skin going black, black foot, frostbite, dusky skin, wound turning black
    leastCare: emergency
  pimples:
    name: Pimples or blackheads
    also: acne, pimples, blackheads, whiteheads, zits, spots on face, oily skin, pustules, comedones, pimples on face
    canWaitIfSevere: true
  changing_mole:
    name: A mole that is new or changing
    also: changing mole, bleeding mole, irregular mole, dark mole, growing mole, itchy mole, mole, pigmented lesion
    leastCare: doctor_soon
  pale_patches:
    name: Patches that have lost their colour
    also: white patches on skin, vitiligo, light patches on skin, discoloured patches of skin
  skin_lump:
    name: A painless lump under the skin
    also: skin lump, lump, cyst, soft lump, lipoma
  warts:
    name: Small, rough or pearly growths
    also: wart, verruca, rough bump, molluscum, small dimpled bumps, flesh coloured bumps, small pearly bumps, pearly papules, skin tag
    canWaitIfSevere: true
  itchy_feet:
    name: Itchy, cracked skin between the toes
    also: athletes foot, itchy feet, itching between toes, peeling between toes, scaly feet, rash on feet
    canWaitIfSevere: true
  rubbed_blister:
    name: A blister or hard skin where something rubs
    also: blister on heel, blister on foot, blister on toe, blister from shoes, friction blister, corn, callus, hard skin on foot, cracked heels
  nail_change:
    name: Thick or discoloured nails
    also: yellow nail, thick toenail, crumbly nail, brittle nails, nail pitting
  sore_nail:
    name: Red, sore skin beside a nail
    also: ingrown toenail, swelling around nail, painful nail, infected finger
  itchy_scalp:
    name: Itchy scalp
    also: itchy head, scratching head
    canWaitIfSevere: true
  lice:
    name: Lice or nits in the hair
    also: nits, head lice, eggs in hair, lice, something crawling in hair
    canWaitIfSevere: true
  dandruff:
    name: Flaky scalp
    also: dandruff, scaly scalp, cradle cap, greasy scales, white flakes in hair, dry scalp
    canWaitIfSevere: true
  hair_loss:
    name: Hair loss
    also: thinning hair, alopecia, bald patches, hair falling out, brittle hair, coarse hair, dry hair
    canWaitIfSevere: true
  excess_hair:
    name: Unwanted hair on the face or body
    also: hirsutism, facial hair, excess hair growth
