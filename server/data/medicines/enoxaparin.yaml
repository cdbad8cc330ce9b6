name: Enoxaparin
ingredients: [enoxaparin]
route: injection
class: Heparin blood thinner
category: blood
otherNames: [enoxaparin sodium, LMWH]
brands: [Lovenox, Clexane, Inhixa, Arovi, Lonopin]
setId: 45a66675-b159-42b8-9f18-ff80f28e1503
boxedWarning: An epidural or spinal puncture during treatment can cause a bleed that paralyses. Report back pain, numbness or leg weakness after one immediately.
uses: Prevents and treats blood clots in the legs and lungs.
dosage: To prevent clots, adults commonly inject 40 mg under the skin once a day, or 30 mg every 12 hours after joint replacement. Treating a clot usually takes 1 mg per kg every 12 hours. Severe kidney disease needs less.
doseFacts:
  - { label: Usual daily prevention, value: 40 mg }
interactions: Aspirin, clopidogrel, anti-inflammatories and other thinners add to bleeding, so combine them only as prescribed.
warnings: Bleeding that will not stop or black stools needs emergency care. It can cause a fall in platelets with new clots. It must not be used during major bleeding, with an allergy to heparin or pork, or soon after heparin has lowered your platelets.
pregnancy: It is a standard blood thinner in pregnancy and has not been linked to birth defects. The label warns of valve clots in women with a mechanical heart valve. Ask when to hold a dose before labour or an epidural.
breastfeeding: It is routinely used after birth. Studies are few, but babies are not thought to absorb it from milk.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [kidney_disease, stomach_ulcer]
