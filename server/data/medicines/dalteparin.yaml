name: Dalteparin
ingredients: [dalteparin]
route: injection
class: Injected blood thinner
category: blood
otherNames: []
brands: [Fragmin]
setId: 23527b8b-9b28-4e6d-9751-33b143975ac7
boxedWarning: An epidural or spinal needle can cause bleeding around the spine and lasting paralysis. Tell the anaesthetist, and treat back pain, numbness or weak legs afterwards as an emergency.
uses: Prevents clots after surgery or during illness in bed, and treats them in people with cancer and in children.
dosage: To prevent clots, adults inject 2,500 or 5,000 units under the skin once a day. Doses that treat a clot go by weight.
interactions: Other blood thinners, aspirin and anti-inflammatory painkillers all add to the bleeding risk.
warnings: Black stools, a severe headache or bleeding that will not stop is an emergency. Platelets can fall, and it is ruled out if a heparin has done that to you before. Serious bleeding or an allergy to heparin or pork also bars it.
pregnancy: Heparins of this kind are the usual blood thinners in pregnancy. Agree the timing of doses before labour or an epidural.
breastfeeding: Only traces appear in milk, and it is routinely given after birth.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease, stomach_ulcer, liver_disease]
