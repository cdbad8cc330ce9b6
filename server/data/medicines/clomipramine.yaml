name: Clomipramine
ingredients: [clomipramine]
route: oral
class: Tricyclic antidepressant
category: mental_health
otherNames: []
brands: [Anafranil]
setId: fa0d4de8-c96e-429d-a65c-928afbf46863
boxedWarning: In children, teenagers and young adults, antidepressants can raise the risk of suicidal thinking. Close watch is needed early on and after dose changes.
uses: Reduces the obsessions and compulsions of OCD.
dosage: Adults start on 25 mg a day and build to about 100 mg over 2 weeks, in divided doses with meals. The adult limit is 250 mg a day; children's limits are lower and depend on weight.
doseFacts:
  - { label: Daily start, value: 25 mg }
  - { label: Adult daily limit, value: 250 mg }
interactions: It must be kept 14 days apart from MAOIs. SSRIs, tramadol and similar medicines can cause serotonin syndrome with it. It may block clonidine, and adds to sedatives.
warnings: Fits are a risk, rising with the dose. Get urgent care for one, or for fainting or fever with twitching. An overdose can be fatal, and sudden stopping causes withdrawal. It must not be taken while recovering from a heart attack.
pregnancy: Newborns have had jitteriness and fits after use up to delivery. Plan ahead with your prescriber.
breastfeeding: It is found in milk, and the label advises against breastfeeding. If you and your prescriber decide to go ahead, watch the baby for drowsiness.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol hits harder while you take it.
cautionWith: [epilepsy, heart_disease, liver_disease]
