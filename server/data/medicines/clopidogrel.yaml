name: Clopidogrel
ingredients: [clopidogrel]
route: oral
class: Antiplatelet
category: blood
otherNames: [clopidogrel bisulfate]
brands: [Plavix, Grepid, Clopilet, Deplatt, Iscover, Clopivas]
setId: 0d010775-1160-4b2e-a928-563a02edd191
boxedWarning: It works poorly in people whose genes give them little of the enzyme CYP2C19. A test can show this, and another medicine may then be chosen.
uses: Prevents clots after a heart attack, stent or stroke, and in narrowed leg arteries.
dosage: Take 75 mg once a day. In a heart emergency, treatment begins with a single 300 mg dose.
doseFacts:
  - { label: Usual dose, value: 75 mg }
  - { label: How often, value: Once a day }
interactions: Omeprazole and esomeprazole weaken it and should be avoided. Anti-inflammatories, blood thinners and SSRI or SNRI antidepressants add to bleeding. It makes repaglinide build up.
warnings: Stopping early can cause a heart attack, so ask before any break, including for surgery. Black stools or bleeding that will not stop is an emergency, as is fever with purple spots or confusion. It is not given during active bleeding, as from an ulcer.
pregnancy: Reported cases have not shown birth defects or miscarriage. It increases bleeding at the birth and makes an epidural unsafe, so plan ahead with your heart and maternity teams and do not stop it yourself.
breastfeeding: It has not been measured in milk; the handful of babies reported were well.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [stomach_ulcer]
