name: Dihydroergotamine
ingredients: [dihydroergotamine]
route: nasal
class: Ergot migraine treatment
category: pain
otherNames: [DHE, dihydroergotamine mesylate]
brands: [Migranal, Trudhesa, D.H.E. 45]
setId: 9ffe6d5a-7348-0498-e053-2a95a90a97a8
boxedWarning: With HIV protease inhibitors, macrolide antibiotics or other strong CYP3A4 blockers, it can cut off blood to the brain or limbs. These must never be combined.
uses: Treats a migraine attack once it has begun.
dosage: With Migranal, use one 0.5 mg spray in each nostril and repeat fifteen minutes later, for 2 mg in all. More than 3 mg in 24 hours or 4 mg in 7 days is not known to be safe. Other brands differ.
interactions: Clarithromycin, erythromycin, ritonavir, ketoconazole and itraconazole are ruled out. Leave 24 hours between it and a triptan or another ergot.
warnings: Chest pain, stroke signs, or cold, numb or painful fingers and toes need emergency care. It is not for people with narrowed arteries or uncontrolled blood pressure.
pregnancy: Avoid it, as it can bring on early labour.
breastfeeding: Related ergots have made breastfed babies ill, and it may reduce milk.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Grapefruit juice may raise its level.
cautionWith: [heart_disease, high_blood_pressure, stroke, liver_disease, kidney_disease]
