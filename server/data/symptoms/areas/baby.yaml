area: baby
symptoms:
  poor_feeding:
    name: Feeding poorly
    also: poor feeding, not feeding, refusing feeds, refusing bottle, will not drink, not drinking, trouble feeding, weak suck, refusing to drink, feeding less, off feeds, will not feed, will not latch, not taking milk, refusing breast, taking less milk, will not take bottle
    kindOf: [poor_appetite]
  floppy_baby:
    name: Floppy, or moving only when touched
    also: floppy, floppy baby, hypotonia, limp baby, limp and floppy, baby not moving, like a rag doll, went limp
    kindOf: [drowsiness]
  fussy:
    name: More fussy than usual
    also: fussy, crying, clingy, unsettled, cranky, grizzly, crying more than usual, irritable baby
    kindOf: [irritability]
  crying_bouts:
    name: Long bouts of crying
    also: inconsolable crying, colic, excessive crying, crying in the evening, will not stop crying, screaming episodes, screaming, screaming fits, cannot settle, crying non stop, crying for hours, crying all the time, crying a lot
    kindOf: [fussy]
  drawing_up_legs:
    name: Drawing the knees up in pain
    also: drawing up legs, pulling knees to chest, pulling legs up, drawing legs up
  odd_cry:
    name: A weak or high-pitched cry
    also: high pitched cry, weak cry, moaning cry, strange cry, shrill cry, whimpering, cry sounds different
    leastCare: doctor_today
  bulging_soft_spot:
    name: Bulging soft spot on the head
    also: bulging fontanelle, tense fontanelle, bulging soft spot, top of head bulging
  yellow_palms:
    name: Yellow palms and soles
    also: jaundice on palms, jaundice on soles, yellow hands and feet
    kindOf: [jaundice]
  spitting_up:
    name: Bringing up milk after feeds
    also: spitting up, posseting, baby reflux, spit up after feeding, sick after feeds
  projectile_vomiting:
    name: Forceful vomiting after feeds
    also: projectile vomiting, forceful vomiting, vomits across the room
    kindOf: [vomiting]
    leastCare: doctor_today
  jelly_stool:
    name: Poo like red jelly
    also: redcurrant jelly stool, currant jelly stool
    kindOf: [blood_in_stool]
    leastCare: emergency
  poor_growth:
    name: Not gaining weight
    also: failure to thrive, poor weight gain, faltering growth, poor growth
    leastCare: doctor_soon
  late_development:
    name: Late to sit, walk or talk
    also: developmental delay, not walking yet, not talking yet, missing milestones, speech delay
    leastCare: doctor_soon
    ages: [0.3, 6]
  teething:
    name: Chewing on things, with sore gums
    also: teething, chewing on everything, tooth coming through, gnawing fists, chewing on things, chewing toys, chewing fingers
  nappy_rash:
    name: Rash in the nappy area
    also: nappy rash, red bottom, red buttocks
    kindOf: [rash]
