name: Ketoconazole cream
ingredients: [ketoconazole]
route: topical
class: Antifungal cream
category: skin
otherNames: [ketoconazole shampoo]
brands: [Nizoral, Daktarin Gold, Extina, Xolegel, Ketodan, Dandrazol]
setId: cad7c647-34a9-4e4e-83b3-8d78e58f588f
uses: Treats ringworm, jock itch, athlete's foot, yeast rashes and seborrhoeic dermatitis. A shampoo, with its own directions, treats dandruff.
dosage: Apply once a day to the rash and the skin just around it, for two weeks, or six for athlete's foot. Seborrhoeic dermatitis needs it twice a day for up to four weeks.
doseFacts:
  - { label: Most rashes, value: Once a day }
  - { label: Usual course, value: Two weeks }
interactions: It does not share the tablet's interactions, because next to none enters the blood.
warnings: It may sting, and should be kept out of the eyes. This cream contains a sulfite, which can cause wheezing in sensitive people.
pregnancy: Hardly any is absorbed through the skin, so the concerns about the tablets are not thought to apply. The label is more cautious, and allows it only when the benefit outweighs the risk.
breastfeeding: The label advises against it while nursing, although next to none is absorbed. If you do use it, keep it off the nipples and any skin that your baby's mouth touches.
pregnancyRisk: low
breastfeedingRisk: low
