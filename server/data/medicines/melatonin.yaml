name: Melatonin
ingredients: [melatonin]
route: oral
class: Sleep hormone
category: supplements
otherNames: []
brands: [Circadin, Slenyto, Adaflex, Syncrodin]
setId: null
isOverTheCounter: true
uses: Helps with jet lag and some short-term sleep problems by shifting the body clock.
dosage: Take it an hour or two before bedtime, starting with the lowest strength. Supplements vary in how much they really contain, and children should have it only on medical advice.
interactions: Fluvoxamine raises its level greatly, and ciprofloxacin and oestrogens somewhat. It adds to other sedatives and may alter the effect of warfarin.
warnings: It can cause headache and next-day drowsiness, so do not drive until you are fully alert. Store gummies out of children's reach.
pregnancy: Too little is known to recommend it.
breastfeeding: Milk contains some naturally, but the effect of extra has not been well studied.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Alcohol disturbs sleep and adds to grogginess.
