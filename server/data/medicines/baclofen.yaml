name: Baclofen
ingredients: [baclofen]
route: oral
class: Muscle relaxant
category: nerves
otherNames: []
brands: [Lioresal, Ozobax, Lyvispah, Fleqsuvy, Lyflex, Liofen]
setId: 2a75db96-590a-43cf-aefb-3bbcb287dbf0
uses: Eases muscle spasms and stiffness from multiple sclerosis or spinal cord damage.
dosage: It begins at 5 mg three times a day and is raised every 3 days. Most people need 40 to 80 mg a day in all, and 80 mg is the limit.
doseFacts:
  - { label: Starting dose, value: 5 mg }
  - { label: Each day, value: Three times }
  - { label: Daily limit, value: 80 mg }
interactions: Opioids, sleeping tablets and other sedatives increase drowsiness and can slow breathing.
warnings: Stopping suddenly can cause hallucinations and fits, so it is tapered. It builds up when the kidneys are weak; confusion or deep sleepiness needs urgent care.
pregnancy: Newborns can have withdrawal, with tremor or fits, after use through pregnancy. The birth team should know in advance.
breastfeeding: There is little information, and the label advises against breastfeeding as a precaution. Talk to your prescriber, and watch for a sleepy or floppy baby.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Drinking adds to its sedative effect.
cautionWith: [kidney_disease, epilepsy]
