name: Lamotrigine
ingredients: [lamotrigine]
route: oral
class: Anti-seizure and mood medicine
category: nerves
otherNames: []
brands: [Lamictal, Lamictal XR, Subvenite, Lamitor, Lamictal ODT]
setId: ccb33cd0-e5f7-4a50-8b55-ad7c432cdb77
boxedWarning: It can cause life-threatening rashes, usually in the first two months and more often in children, with valproate, or when the dose rises too fast. Get medical advice immediately about any rash.
uses: Prevents seizures in epilepsy and episodes of illness in bipolar disorder.
dosage: It starts very low and is built up over several weeks, on a schedule that depends on your age and other medicines. Never speed this up, and ask before restarting after a few missed days. Coming off it takes at least 2 weeks.
interactions: Valproate roughly doubles its level. Contraceptives with oestrogen, carbamazepine, phenytoin, rifampicin and some HIV medicines lower it, so tell your prescriber when you start or finish any of them.
warnings: Fever, swollen glands, mouth sores, a stiff neck or unusual bruising needs urgent care, as do fainting or suicidal thoughts. Dizziness and double vision can mean the level is too high.
pregnancy: Specialists count it among the safer epilepsy medicines for the baby, though the label does not rule out harm. Its level falls in pregnancy and seizures can return. Keep taking it and see your specialist early.
breastfeeding: A good deal reaches the baby. Many mothers still feed, watching for rash, sleepiness or pauses in breathing.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [heart_disease, liver_disease, depression_or_anxiety]
