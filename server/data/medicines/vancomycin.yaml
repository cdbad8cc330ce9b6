name: Vancomycin injection
ingredients: [vancomycin]
route: injection
class: Glycopeptide antibiotic
category: infections
otherNames: [vancomycin, vancomycin hydrochloride]
brands: [Tyzavan]
setId: 72e9c5e2-07cc-4a8b-ba64-b2e7619ea560
uses: Treats serious infections of the blood, heart valves, skin, bones and lungs, including MRSA.
dosage: Adults with normal kidneys typically receive 1 g every 12 hours or 500 mg every 6 hours, each dripped in over at least 60 minutes. Weight and blood levels decide the actual dose.
interactions: Gentamicin, piperacillin with tazobactam and other medicines hard on the kidneys increase the risk of injury. Anaesthetics make flushing more likely.
warnings: Call a nurse if you flush, itch, wheeze or feel faint during the drip. Also report ringing ears, less urine, a blistering rash or pain at the vein.
pregnancy: Decades of use have not revealed a risk to the baby.
breastfeeding: Some enters milk, but a baby absorbs very little of it from the gut.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease]
