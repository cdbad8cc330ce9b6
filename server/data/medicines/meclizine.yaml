name: Meclizine
ingredients: [meclizine]
route: oral
class: Antihistamine for vertigo
category: nerves
otherNames: [meclozine]
brands: [Antivert, Bonine, Dramamine Less Drowsy, Sea-Legs, Travel-Ease, Medi-Meclizine]
setId: 21d4a6ee-0a66-45d7-bab9-c5eef399713d
isOverTheCounter: true
uses: Settles the spinning and sickness of inner ear problems. It is also sold for travel sickness.
dosage: For vertigo, adults take 25 to 100 mg a day in divided doses. Chew the chewable kind fully and swallow the others whole. Travel packs carry their own, lower limit.
doseFacts:
  - { label: For vertigo, value: 25–100 mg a day }
interactions: Sleeping tablets, opioids and other sedatives add to drowsiness. Fluoxetine and paroxetine may raise its level.
warnings: It can make you too sleepy to drive, and dries the mouth. Check first if you have glaucoma, asthma or an enlarged prostate.
pregnancy: Studies in pregnant women have generally not found more birth defects.
breastfeeding: It has not been measured in milk; regular use might make a baby drowsy.
pregnancyRisk: low
breastfeedingRisk: unknown
alcohol: Do not drink while taking it, as sleepiness increases.
cautionWith: [asthma]
