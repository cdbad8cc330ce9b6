name: Mometasone inhaler
ingredients: [mometasone]
route: inhaled
class: Steroid preventer inhaler
category: breathing
otherNames: []
brands: [Asmanex, Asmanex Twisthaler, Asmanex HFA]
setId: 10b36fb2-6b0d-4f20-b197-3564d6f594b9
uses: Taken daily, it keeps asthma from flaring in adults and children from age 4.
dosage: With the powder inhaler, people from age 12 usually start on 220 mcg each evening; younger children use a weaker one. Breathe in fast and deep, then rinse and spit. Allow 1 to 2 weeks for the benefit.
doseFacts:
  - { label: 'Start, 12 and over', value: 220 mcg }
  - { label: When, value: Each evening }
interactions: Ketoconazole, itraconazole, clarithromycin and ritonavir can raise steroid levels in the body.
warnings: It will not help during an attack; use your reliever for that. It can cause mouth thrush and slightly slow children's growth. The powder is unsuitable with a milk protein allergy.
pregnancy: This steroid has no pregnancy trials of its own, but inhaled preventers are routinely continued to protect mother and baby.
breastfeeding: The label has no measurements in milk, but similar inhaled steroids reach it only in very small amounts.
pregnancyRisk: low
breastfeedingRisk: low
