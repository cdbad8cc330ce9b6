name: Lidocaine ointment
ingredients: [lidocaine]
route: topical
class: Local anaesthetic ointment
category: skin
otherNames: [lignocaine ointment, lidocaine cream, numbing cream]
brands: [LMX, Xylocaine Ointment, RectiCare, AneCream]
setId: 3fbe48b5-128a-471c-8ecb-45e903b56740
uses: Briefly numbs minor burns, sunburn, grazes and insect bites.
dosage: Use as little as will cover the spot. With the prescription 5% ointment, adults must not apply more than 5 g at once, or about 17 to 20 g in a day; creams bought over the counter have their own limits. A child's limit is much lower and set by weight.
interactions: Count any other lidocaine or numbing product towards the total. Dapsone and nitrates add to the chance of a rare blood reaction.
warnings: Spread over large or badly broken areas, or under wrapping, it can cause seizures and heart problems. Get emergency help for drowsiness, twitching or bluish skin. Never use it for teething, or if a similar local anaesthetic has caused an allergy.
pregnancy: Animal studies found no harm, and occasional use on a small area is not thought to be a risk. The label asks for extra care in the early weeks, as human studies are lacking.
breastfeeding: Little is expected in milk, though the label advises caution. Do not put it on the nipples.
pregnancyRisk: low
breastfeedingRisk: low
