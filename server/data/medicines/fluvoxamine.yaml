name: Fluvoxamine
ingredients: [fluvoxamine]
route: oral
class: SSRI antidepressant
category: mental_health
otherNames: []
brands: [Luvox, Faverin, Luvox CR, Movox, Fluvoxin]
setId: d492230c-f56a-4759-ba86-7090b9f44063
boxedWarning: Children, teenagers and young adults may have more suicidal thoughts on an antidepressant. Family should watch for changes in the first months and get help quickly.
uses: Lessens the obsessions and compulsions of obsessive-compulsive disorder.
dosage: With the slow-release capsule, adults start on 100 mg at bedtime, rising by 50 mg a week to no more than 300 mg a day. Swallow it whole. Ordinary tablets start lower.
doseFacts:
  - { label: Slow-release start, value: 100 mg }
  - { label: When, value: At bedtime }
  - { label: Daily limit, value: 300 mg }
interactions: It must not be taken with tizanidine, thioridazine, pimozide, alosetron, ramelteon or MAOIs. It greatly raises theophylline, clozapine, warfarin, methadone and some benzodiazepines, so check before adding anything.
warnings: Agitation with sweating, fever and twitching needs emergency care. It can cause nausea, drowsiness, easy bleeding and low sodium. Come off it gradually and only with your prescriber.
pregnancy: Newborns exposed late in pregnancy can have breathing or feeding trouble. Talk through the balance of risks with your doctor.
breastfeeding: It passes into milk, and the label advises against nursing on it. Agree a plan with your doctor and watch the baby's sleep and feeding.
pregnancyRisk: caution
breastfeedingRisk: caution
food: It makes caffeine last much longer, so cut down on coffee and energy drinks.
alcohol: Best avoided, as it adds to drowsiness.
cautionWith: [liver_disease, epilepsy]
