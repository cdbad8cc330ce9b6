name: Doxepin
ingredients: [doxepin]
route: oral
class: Tricyclic antidepressant
category: mental_health
otherNames: []
brands: [Sinequan, Silenor, Sinepin, Adapin]
setId: 20bfb8af-7933-4e5c-a2b5-010659d9125b
boxedWarning: It can increase suicidal thoughts in young people, so mood should be watched closely. It is not approved for children.
uses: Treats depression in adults. A very low-dose tablet is used for insomnia.
dosage: For depression, the start is 75 mg a day, all at once or as 25 mg three times. Most people need 75 to 150 mg a day. The dose for sleep is a small fraction of this.
interactions: It must not be used within 14 days of an MAOI. Other antidepressants and cimetidine can raise its level, and sedatives add to sleepiness.
warnings: It is not for people with glaucoma or urine retention. Do not drive while drowsy. An overdose can be fatal.
pregnancy: No rise in birth defects is established, but newborns may have feeding or breathing trouble after late use.
breastfeeding: Not advised. Breastfed babies have become floppy, over-sedated and slow to breathe.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Alcohol greatly increases the sedation.
cautionWith: [epilepsy]
