name: Codeine with guaifenesin
ingredients: [codeine, guaifenesin]
route: oral
class: Opioid cough medicine
category: allergy_and_colds
otherNames: [guaifenesin AC]
brands: [Cheratussin AC, Robitussin AC, Virtussin AC, Guaiatussin AC]
setId: null
uses: Calms a cough and loosens phlegm in adults, for a short time.
dosage: Measure each dose with an oral syringe or medicine cup, and never take extra because the cough persists. It is not for children.
interactions: Other opioids, benzodiazepines and sleep aids can stop breathing with it. It must not be used with, or soon after, an MAOI.
warnings: Codeine is habit-forming, and some people react strongly to an ordinary dose. Call an ambulance for slow breathing or extreme sleepiness.
pregnancy: Repeated use can cause withdrawal or breathing trouble in the newborn.
breastfeeding: 'Avoid it: codeine in milk can dangerously sedate a baby.'
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Mixing it with alcohol can be fatal.
cautionWith: [asthma, copd]
