name: Diltiazem
ingredients: [diltiazem]
route: oral
class: Calcium channel blocker
category: heart
otherNames: []
brands:
  - Cardizem
  - Cardizem CD
  - Tiazac
  - Cartia XT
  - Dilt-XR
  - Tildiem
  - Adizem
  - Slozem
  - Taztia XT
  - Matzim LA
  - Dilacor XR
  - Tiadylt ER
  - Dilzem
  - Vasocardol
  - Angiotrofin
setId: 867fd84c-902e-4ddc-a3ec-2204c1de2c5e
uses: Lowers blood pressure and prevents angina. It is also prescribed to slow a fast heart rate.
dosage: Once-daily capsules start at 180 to 240 mg for blood pressure, or 120 or 180 mg for angina. Some people need up to 480 mg. Plain tablets and twice-daily brands are dosed differently, so keep to the same one.
doseFacts:
  - { label: Blood pressure start, value: 180–240 mg }
  - { label: Long-acting capsule, value: Once a day }
interactions: Beta blockers, digoxin and ivabradine can slow the heart dangerously with it. It raises levels of simvastatin, ciclosporin, carbamazepine and colchicine. Rifampicin makes it ineffective.
warnings: Seek care for fainting, a very slow pulse, breathlessness or a spreading rash. It is not for people with very low blood pressure, or with heart block or sick sinus syndrome unless they have a pacemaker.
pregnancy: High doses caused pregnancy loss and bone defects in animals, and human studies are lacking.
breastfeeding: Milk levels can match those in blood, and the label suggests another way of feeding. Discuss it with your prescriber.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [heart_failure, liver_disease]
