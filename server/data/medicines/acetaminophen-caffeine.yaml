name: Acetaminophen with caffeine
ingredients: [acetaminophen, caffeine]
route: oral
class: Painkiller with caffeine
category: pain
otherNames: [paracetamol with caffeine, paracetamol extra]
brands: [Panadol Extra, Excedrin Tension Headache, Panadol Extra Advance, Hedex Extra, Solpadeine Headache]
setId: 2e1c7133-c4e8-47bc-e063-6294a90af626
isOverTheCounter: true
uses: Eases headaches and aching muscles.
dosage: From age 12, take 2 tablets every 6 hours, up to 6 in 24 hours. Pain lasting more than 10 days needs a doctor.
doseFacts:
  - { label: Age 12 and over, value: 2 tablets }
  - { label: Every, value: 6 h }
  - { label: Daily limit, value: 6 tablets }
interactions: Take nothing else that contains acetaminophen (paracetamol). Ask first if you are on warfarin.
warnings: Too much can destroy the liver, and needs emergency care even if you feel fine. The caffeine can cause jitters, poor sleep and a racing heart.
pregnancy: Plain acetaminophen is the better choice, as this adds to your daily caffeine.
breastfeeding: Occasional doses are fine for most babies, though caffeine can unsettle some.
pregnancyRisk: caution
breastfeedingRisk: low
food: A dose has about as much caffeine as a cup of coffee, so cut back on other sources.
alcohol: The liver is at more risk if you have three or more drinks a day.
cautionWith: [liver_disease]
