name: Acetaminophen with codeine
ingredients: [acetaminophen, codeine]
route: oral
class: Opioid combination painkiller
category: pain
otherNames: [co-codamol, paracetamol with codeine, APAP/codeine]
brands: [Tylenol with Codeine, Tylenol No. 3, Solpadol, Zapain, Kapake, Tylex]
setId: eadc80fa-13c3-471a-a22f-6fe7e1ab290f
boxedWarning: It can cause addiction and can stop breathing, above all with alcohol or sedatives, or if a child swallows it. Some people turn codeine into morphine dangerously fast, and children have died. Long use in pregnancy causes newborn withdrawal, and excess acetaminophen causes liver failure.
uses: Treats mild to moderate pain that simpler painkillers have not controlled.
dosage: Adults take 1 to 2 tablets of the 15 mg or 30 mg codeine strength, no more often than every 4 hours. Keep to the daily limit on your prescription; the label's outer limits in 24 hours are 360 mg of codeine and 4,000 mg of acetaminophen. It is never for children under 12.
interactions: Benzodiazepines and other sedatives can dangerously slow breathing, and it must not be used within 14 days of an MAOI. Fluoxetine, paroxetine and bupropion can blunt the pain relief. Take no other acetaminophen (paracetamol).
warnings: Slow breathing or being hard to wake is an emergency. It causes constipation and drowsiness. After regular use, ask for a plan to come off it gradually.
pregnancy: Taken for long, it can leave the newborn with withdrawal that needs treatment.
breastfeeding: 'Not advised: a breastfed baby has died from the morphine that codeine turns into.'
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Drinking with it can stop your breathing and damage your liver.
cautionWith: [asthma, copd, liver_disease]
