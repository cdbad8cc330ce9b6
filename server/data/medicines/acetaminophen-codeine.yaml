name: Acetaminophen with codeine
ingredients: [acetaminophen, codeine]
route: oral
class: Opioid combination painkiller
category: pain
otherNames: [co-codamol, paracetamol with codeine, APAP/codeine]
brands:
  - Tylenol with Codeine
  - Tylenol No. 3
  - Solpadol
  - Zapain
  - Kapake
  - Tylex
  - Tylenol No. 4
  - Migraleve Yellow
  - Panadeine
  - Panadeine Forte
  - Codipar
  - Prodeine
setId: eadc80fa-13c3-471a-a22f-6fe7e1ab290f
boxedWarning: It can cause addiction and can stop breathing, above all with alcohol or sedatives, or if a child swallows it. Some people turn codeine into morphine dangerously fast, and children have died. Long use in pregnancy causes newborn withdrawal, and excess acetaminophen causes liver failure.
uses: Treats mild to moderate pain that simpler painkillers have not controlled.
dosage: 'With US tablets of 300 mg acetaminophen and 15 or 30 mg codeine, adults take 1 to 2, at least 4 hours apart. UK co-codamol holds more acetaminophen (paracetamol), so fewer tablets a day are safe: keep to the daily number on your own pack, and never pass 4,000 mg of acetaminophen in 24 hours. It is never for children under 12, or under 18 after tonsil or adenoid surgery.'
interactions: Benzodiazepines and other sedatives can dangerously slow breathing, and it must not be used within 14 days of an MAOI. Fluoxetine, paroxetine and bupropion can blunt the pain relief. Take no other acetaminophen (paracetamol).
warnings: Slow breathing or being hard to wake is an emergency. It causes constipation and drowsiness, and is unsafe with severe asthma or a blocked bowel. After regular use, ask for a plan to come off it gradually.
pregnancy: Taken for long, it can leave the newborn with withdrawal that needs treatment.
breastfeeding: 'Not advised: a breastfed baby has died from the morphine that codeine turns into.'
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Drinking with it can stop your breathing and damage your liver.
cautionWith: [asthma, copd, liver_disease, kidney_disease, epilepsy]
