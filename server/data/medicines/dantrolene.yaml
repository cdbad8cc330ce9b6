name: Dantrolene
ingredients: [dantrolene]
route: oral
class: Muscle relaxant for spasticity
category: nerves
otherNames: []
brands: [Dantrium]
setId: 57b4eec1-49e1-432c-95ae-0fe36e32d64b
boxedWarning: It can cause fatal liver damage, more often at high doses and in women and people over 35. Regular liver tests are essential.
uses: Loosens long-term muscle stiffness after a stroke or spinal injury, or in cerebral palsy or multiple sclerosis.
dosage: Adults begin with 25 mg once a day and step up weekly as needed. The ceiling is 100 mg four times a day.
doseFacts:
  - { label: Usual start, value: 25 mg a day }
interactions: With verapamil or diltiazem it has caused the circulation to collapse. Oestrogens raise the liver risk, and sedatives add to drowsiness.
warnings: Yellow skin, dark urine or itching needs a same-day check. It is not for people with active liver disease, or who rely on their stiffness to stand. It can make you weak and sleepy.
pregnancy: Its effect on an unborn baby is unknown.
breastfeeding: The label says not to use it while nursing.
pregnancyRisk: unknown
breastfeedingRisk: avoid
alcohol: Alcohol adds to the drowsiness and strains the liver.
cautionWith: [liver_disease, copd, heart_disease]
