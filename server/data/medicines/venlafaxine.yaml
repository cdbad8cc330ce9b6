name: Venlafaxine
ingredients: [venlafaxine]
route: oral
class: SNRI antidepressant
category: mental_health
otherNames: [venlafaxine hydrochloride]
brands: [Effexor XR, Effexor, Efexor XL, Vensir XL, Venlalic XL, Efexor, Venlor, Enlafax]
setId: c848a5d8-ba94-4c84-80e3-0bf35fb8e32e
boxedWarning: Antidepressants raise the risk of suicidal thoughts and acts in young people, so get help quickly if mood worsens, particularly after a dose change. Venlafaxine is not approved for children.
uses: Treats depression, generalised and social anxiety, and panic disorder in adults.
dosage: With slow-release capsules, most adults take 75 mg once a day with food, sometimes after 4 to 7 days on 37.5 mg. It can be raised in steps to 225 mg. Do not crush or chew them.
doseFacts:
  - { label: Usual daily dose, value: 75 mg }
  - { label: Daily limit, value: 225 mg }
interactions: It must not be started within 14 days of an MAOI, and an MAOI must not be taken with it or in the week after. Serotonin syndrome can also follow its use with other antidepressants, triptans, opioids, lithium, amphetamines or St John's wort. Aspirin, anti-inflammatories and blood thinners add to bleeding.
warnings: It can raise blood pressure, so have that checked. Even a missed dose can cause dizziness and shock-like sensations, and it must be tapered slowly. Fever with agitation, a seizure, eye pain or any overdose is an emergency.
pregnancy: It has not been linked to birth defects, but may add to the risk of pre-eclampsia, bleeding after birth and a jittery newborn. Weigh this with your prescriber before changing anything.
breastfeeding: It passes into milk, but studies have not shown ill effects in babies.
pregnancyRisk: caution
breastfeedingRisk: low
alcohol: Avoid alcohol, which adds to drowsiness and makes an overdose more dangerous.
cautionWith: [high_blood_pressure, epilepsy, kidney_disease, liver_disease]
