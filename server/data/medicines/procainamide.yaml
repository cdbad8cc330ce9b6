name: Procainamide
ingredients: [procainamide]
route: injection
class: Heart rhythm medicine
category: heart
otherNames: [procainamide hydrochloride]
brands: [Pronestyl, Procanbid]
setId: 0aac32fa-37b7-5520-e063-6394a90a1fe4
boxedWarning: It can itself provoke dangerous rhythms, so it is kept for life-threatening ones. It can also cause fatal falls in blood cell counts, mostly in the first three months, and long use often causes a lupus-like illness.
uses: Stops life-threatening fast rhythms arising in the lower chambers of the heart.
dosage: In hospital, 100 mg may be given slowly into a vein every 5 minutes until the rhythm settles or 500 mg has been given. The ECG and blood pressure are watched throughout.
interactions: Amiodarone, sotalol and other medicines that prolong the QT interval add to the rhythm risk. Cimetidine and trimethoprim raise its level, and it strengthens muscle relaxants used in surgery.
warnings: Report fever, sore throat, bruising, joint pain or pain on breathing at once. It is not used in complete heart block or lupus, and can worsen myasthenia gravis and heart failure.
pregnancy: It crosses the placenta and is given only when clearly needed.
breastfeeding: It passes into milk and can be absorbed by the baby, so ask the heart team before feeding.
pregnancyRisk: unknown
breastfeedingRisk: caution
cautionWith: [heart_failure, kidney_disease]
