name: Amitriptyline
ingredients: [amitriptyline]
route: oral
class: Tricyclic antidepressant
category: mental_health
otherNames: []
brands: [Elavil, Tryptizol, Endep, Lentizol, Tryptomer, Tryptanol, Saroten]
setId: 61b29703-cfc2-45c7-ae24-7bf3b77e8587
boxedWarning: Antidepressants can increase suicidal thoughts in children, teenagers and young adults. Watch closely for changes in mood at the start and whenever the dose changes.
uses: Treats depression. Smaller doses are often prescribed for nerve pain or to prevent migraine.
dosage: For depression, adults start on 75 mg a day in divided doses or 50 to 100 mg at bedtime, rising if needed to 150 mg a day. Teenagers, older people and those taking it for pain use much less. The benefit can take 30 days.
interactions: It must not be taken within 14 days of an MAOI, or with cisapride. Fluoxetine, paroxetine, cimetidine and topiramate can raise its level. Sedatives and bladder medicines add to its side effects.
warnings: Drowsiness, dry mouth and constipation are common. Get urgent help for fainting, palpitations, eye pain or thoughts of self-harm. An overdose is very dangerous, so store it safely. It is not used soon after a heart attack.
pregnancy: Studies are limited; the label notes a few babies with limb or developmental problems, without proof that it was the cause. Discuss it with your prescriber rather than stopping suddenly.
breastfeeding: It appears in milk, though little seems to reach the baby's blood. The label is more cautious and advises against breastfeeding on it, so decide with your prescriber and watch for sleepiness.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: It magnifies the effects of alcohol.
cautionWith: [heart_disease, epilepsy]
