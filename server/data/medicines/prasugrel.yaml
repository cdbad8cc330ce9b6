name: Prasugrel
ingredients: [prasugrel]
route: oral
class: Antiplatelet medicine
category: blood
otherNames: []
brands: [Effient, Efient]
setId: 35aa7f3e-bbd8-4eae-b61f-29d1abca2224
boxedWarning: It can cause fatal bleeding and must not be used by anyone who is bleeding or has had a stroke or mini-stroke. It is generally avoided from age 75 or when urgent bypass surgery is likely.
uses: Prevents clots in a stent, and further heart attacks, after a heart attack or unstable angina.
dosage: After a first dose of 60 mg, take 10 mg once a day along with your aspirin. People under 60 kg may be given 5 mg.
doseFacts:
  - { label: Once a day, value: 10 mg }
  - { label: If under 60 kg, value: 5 mg }
interactions: Warfarin, other blood thinners and regular anti-inflammatory painkillers add to the bleeding risk. Morphine and other opioids delay its absorption.
warnings: Stopping early can block the stent, so only your heart doctor should decide that, even before surgery. Black stools, bleeding that will not stop, a head injury, or fever with purple spots needs emergency care.
pregnancy: There is almost no experience in pregnancy. Keep taking it and contact your heart team promptly.
breastfeeding: It has not been studied during breastfeeding.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [stroke, stomach_ulcer]
