name: Amoxapine
ingredients: [amoxapine]
route: oral
class: Tricyclic antidepressant
category: mental_health
otherNames: []
brands: [Asendin, Asendis]
setId: a16297df-3158-48db-85e5-5cd506885556
boxedWarning: Children, teenagers and young adults can become suicidal on antidepressants, most often early on or after a dose change. Get help the same day for such thoughts. Children are not given this one.
uses: Treats depression, including when it comes with anxiety or agitation.
dosage: Adults usually begin with 50 mg two or three times a day and settle on 200 to 300 mg a day. No single dose should be above 300 mg.
doseFacts:
  - { label: Usual daily total, value: 200–300 mg }
interactions: It must be kept two weeks apart from MAO inhibitors. Sedatives deepen the drowsiness, bladder and bowel antispasmodics can stall the gut, and fluoxetine or paroxetine raises its level.
warnings: An overdose can be fatal. Fever with stiff muscles, a seizure or an uneven heartbeat is an emergency, and movements of the face that you cannot control need prompt review. It is not used soon after a heart attack.
pregnancy: There are no good studies, so review it with your prescriber.
breastfeeding: It enters milk; watch the baby for sleepiness.
pregnancyRisk: unknown
breastfeedingRisk: caution
alcohol: It makes alcohol act more strongly.
cautionWith: [heart_disease, epilepsy]
