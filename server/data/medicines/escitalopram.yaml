name: Escitalopram
ingredients: [escitalopram]
route: oral
class: SSRI antidepressant
category: mental_health
otherNames: []
brands: [Lexapro, Cipralex, Nexito, Esipram, Loxalate]
setId: 9c68f89b-1d34-4735-9631-817f012935d7
boxedWarning: Antidepressants can increase suicidal thoughts in children and young adults, most often early on or after a dose change. Get help at once if mood or behaviour worsens. It is not approved under age 7.
uses: Treats depression in adults and teenagers, and generalised anxiety.
dosage: Most people take 10 mg once a day, morning or evening. Adults can go up to 20 mg after at least a week, but older people and those with liver disease stay on 10 mg. When it is time to finish, the dose is lowered gradually.
doseFacts:
  - { label: Usual dose, value: 10 mg }
  - { label: How often, value: Once a day }
  - { label: Daily limit, value: 20 mg }
interactions: It must not be taken with pimozide or linezolid, or within two weeks of an MAOI. Tramadol, triptans, lithium and St John's wort can cause serotonin overload. Aspirin, anti-inflammatories and warfarin add to bleeding.
warnings: Nausea, poor sleep and sexual problems are common. Get urgent care for fever with agitation and twitching, a seizure, confusion, eye pain or an unusually high mood. Stopping suddenly can cause withdrawal symptoms.
pregnancy: No rise in birth defects has been established. Late use slightly raises the chance of bleeding after birth and of breathing trouble in the newborn; untreated depression has risks too, so decide with your doctor.
breastfeeding: Some reaches the milk. Watch your baby for sleepiness, restlessness or poor feeding.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol can add to drowsiness and deepen low mood.
cautionWith: [epilepsy, liver_disease]
