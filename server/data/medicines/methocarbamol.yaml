name: Methocarbamol
ingredients: [methocarbamol]
route: oral
class: Muscle relaxant
category: pain
otherNames: []
brands: [Robaxin]
setId: 05b287d3-5004-4d8b-9ebe-a96caa2b8d89
uses: Eases painful muscle spasm after a strain or injury, together with rest and physiotherapy.
dosage: Adults may start with three 500 mg tablets or two 750 mg tablets four times a day. After 48 to 72 hours this is usually cut to about 4 g a day. Older people are often given less.
doseFacts:
  - { label: Adult start, value: 2 × 750 mg }
  - { label: Times a day, value: Four }
interactions: Opioids, sleeping tablets and other sedatives increase drowsiness. It can weaken pyridostigmine in myasthenia gravis.
warnings: It causes sleepiness and dizziness, so do not drive until you know how it affects you.
pregnancy: Birth defects have been reported, so the label advises against it, especially early on, unless a doctor judges it necessary.
breastfeeding: It passes into the milk of dogs; there are no human measurements.
pregnancyRisk: caution
breastfeedingRisk: unknown
alcohol: Alcohol makes you much drowsier with it.
