name: Ipratropium
ingredients: [ipratropium]
route: inhaled
class: Anticholinergic bronchodilator
category: breathing
otherNames: [ipratropium bromide]
brands: [Atrovent, Atrovent HFA, Respontin, Inhalvent, Ipravent]
setId: 170e98ef-5560-4068-be7d-e649068eb884
uses: Opens the airways in COPD, including chronic bronchitis and emphysema.
dosage: Take two puffs four times a day. Extra puffs are allowed, up to a total of 12 in 24 hours. Nebuliser liquid has separate directions.
doseFacts:
  - { label: Dose, value: Two puffs }
  - { label: Times a day, value: Four }
  - { label: Daily limit, value: 12 puffs }
interactions: Similar inhalers such as tiotropium, and bladder medicines such as oxybutynin, add to its drying effects.
warnings: It is too slow to be your only treatment in a sudden attack. Keep the spray out of your eyes, and get urgent care for eye pain with haloes, being unable to pass urine, or worse wheezing after a puff.
pregnancy: Almost none is absorbed, and decades of reports show no added risk.
breastfeeding: Blood levels are so low that little can reach milk.
pregnancyRisk: low
breastfeedingRisk: low
