name: Metronidazole cream
ingredients: [metronidazole]
route: topical
class: Rosacea cream
category: skin
otherNames: [metronidazole skin gel]
brands: [MetroCream, MetroGel, Rozex, Noritate, MetroLotion, Rosadan]
setId: 43ed872b-63ac-4a22-9c9e-cc0e05bcc41e
uses: Reduces the red bumps and spots of rosacea.
dosage: After washing with a gentle cleanser, rub a thin layer over the affected skin morning and evening. Stronger products such as Noritate are used only once a day, so check yours. Make-up can go on afterwards.
doseFacts:
  - { label: Standard cream, value: Twice a day }
interactions: The tablets strengthen warfarin; this is much less likely with the cream, but mention it to your clinic.
warnings: Keep it away from the eyes, which it can make water. If your skin becomes irritated, ask about using it less often.
pregnancy: Very little passes through the skin, and animal studies showed no harm. Even so, the label limits it to when it is clearly needed.
breastfeeding: Blood levels are far lower than with tablets, so little can reach milk. The label nonetheless advises against nursing on it, so check with your prescriber.
pregnancyRisk: low
breastfeedingRisk: low
