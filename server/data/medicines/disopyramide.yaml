name: Disopyramide
ingredients: [disopyramide]
route: oral
class: Heart rhythm medicine
category: heart
otherNames: []
brands: [Norpace, Norpace CR, Rythmodan]
setId: 11a68e26-d2e4-48f6-ba0f-9bdd5778f25a
uses: Controls life-threatening fast rhythms of the heart's lower chambers.
dosage: Most adults take 150 mg every 6 hours. Those under 50 kg, or with liver or moderate kidney trouble, take 100 mg. Slow-release capsules follow another schedule.
doseFacts:
  - { label: Usual adult dose, value: 150 mg }
  - { label: Every, value: 6 h }
interactions: Clarithromycin and erythromycin can raise it to deadly levels. Other rhythm medicines, verapamil and beta blockers add to its effects on the heart. Phenytoin lowers its level.
warnings: Related medicines raised the death rate after heart attacks, so it is kept for dangerous rhythms. Fainting, new breathlessness or being unable to pass urine is urgent. It can lower blood sugar and worsen glaucoma. Long QT syndrome, or heart block without a pacemaker, rules it out.
pregnancy: It has been reported to set off contractions, so specialist care is needed.
breastfeeding: It enters milk; ask your heart specialist before breastfeeding.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [heart_failure, kidney_disease, liver_disease]
