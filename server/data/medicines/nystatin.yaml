name: Nystatin
ingredients: [nystatin]
route: oral
class: Antifungal for oral thrush
category: infections
otherNames: [nystatin oral suspension]
brands: [Mycostatin, Nystan, Nilstat, Micostatin]
setId: 88a0a22e-8d6b-42aa-b225-2d57fb5b3a97
uses: Clears thrush, a yeast infection, from the mouth of babies, children and adults.
dosage: Children and adults use 4 to 6 mL four times a day, and babies 2 mL, half in each side of the mouth; 1 mL can be enough for a newborn. Doses outside the US are often smaller. Hold it in the mouth as long as you can before swallowing, and carry on for 48 hours after the thrush has gone.
doseFacts:
  - { label: Adults and children, value: 4–6 mL }
  - { label: Babies, value: 2 mL }
  - { label: How often, value: Four times a day }
interactions: Hardly any is absorbed from the gut, so it is not expected to affect other medicines.
warnings: Tell your doctor if the mouth becomes more irritated, a rash appears or the thrush does not clear. It cannot treat a fungal infection elsewhere in the body.
pregnancy: It is commonly used in pregnancy because it stays in the mouth and gut. With no formal studies, the label allows it only when clearly needed.
breastfeeding: So little enters your blood that it is unlikely to reach the milk, and babies are given it themselves. The label still advises caution.
pregnancyRisk: low
breastfeedingRisk: low
