name: Nefazodone
ingredients: [nefazodone]
route: oral
class: Antidepressant
category: mental_health
otherNames: []
brands: [Serzone, Dutonin]
setId: 0bd4c34a-4f43-4c84-8b98-1d074cba97d5
boxedWarning: It has caused liver failure ending in transplant or death, so yellow skin, dark urine or loss of appetite needs same-day care. Like other antidepressants, it can increase suicidal thoughts in young people.
uses: Treats depression, usually after safer medicines have been tried.
dosage: Adults start on 200 mg a day in two doses, or 100 mg a day if older. It is raised at least a week apart, usually to between 300 and 600 mg a day.
doseFacts:
  - { label: Adult start, value: 200 mg a day }
  - { label: Usual range, value: 300–600 mg a day }
interactions: It must not be taken with carbamazepine, pimozide, triazolam or MAOIs. It greatly raises simvastatin, lovastatin, alprazolam, buspirone, ciclosporin and tacrolimus.
warnings: It should not be started with active liver disease, and never restarted if it has once injured your liver. It can cause drowsiness, blurred sight and faintness on standing. A prolonged, painful erection is an emergency.
pregnancy: There are no adequate studies in pregnant women.
breastfeeding: Little is known; a baby would need watching for drowsiness and poor feeding.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Avoid alcohol while you take it.
cautionWith: [liver_disease]
