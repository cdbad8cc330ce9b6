name: Fluoxetine
ingredients: [fluoxetine]
route: oral
class: SSRI antidepressant
category: mental_health
otherNames: []
brands: [Prozac, Sarafem, Oxactin, Olena, Selfemra, Lovan, Fludac, Zactin, Flunil]
setId: 09fb3100-1e06-4cdc-8016-7e4f5d097490
boxedWarning: In people under 25, antidepressants can bring on or worsen suicidal thoughts. Anyone starting it should be watched for changes in mood, and get help straight away if they appear.
uses: Treats depression, obsessive-compulsive disorder, bulimia and panic attacks.
dosage: For depression, adults start on 20 mg each morning, which is enough for most; the limit is 80 mg a day. Children with depression start on 10 to 20 mg. Panic disorder starts at 10 mg, and bulimia is treated with 60 mg a day.
doseFacts:
  - { label: Adult depression, value: 20 mg }
  - { label: When, value: Each morning }
  - { label: Adult daily limit, value: 80 mg }
interactions: MAOIs must be avoided for two weeks before it and five weeks after, and linezolid, pimozide and thioridazine are ruled out too. Tramadol, triptans and St John's wort risk serotonin overload, and blood thinners or anti-inflammatories risk bleeding. It raises tricyclic levels and can weaken tamoxifen.
warnings: Early on it can cause nausea, nervousness and poor sleep. Seek urgent care for a rash, a seizure, fainting, racing thoughts, or sweating with fever and jerking muscles.
pregnancy: Most studies are reassuring, though a small rise in heart defects is possible and newborns can be jittery or short of breath. Weigh this with your doctor against the risk of relapse.
breastfeeding: More reaches the baby than with other SSRIs, and the label advises against it. Ask your doctor, and watch for colic or poor weight gain.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Drinking can make you more drowsy and less steady.
cautionWith: [epilepsy, liver_disease]
