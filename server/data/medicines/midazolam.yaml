name: Midazolam
ingredients: [midazolam]
route: injection
class: Benzodiazepine sedative
category: nerves
otherNames: []
brands: [Versed, Hypnovel, Buccolam, Nayzilam, Epistatus, Seizalam, Dormicum, Dormonid]
setId: 1abda8b8-48a8-4995-af86-39220d1aa240
boxedWarning: It can slow or stop breathing, especially with opioids, so injections are given only where you can be watched constantly and resuscitated.
uses: Makes you relaxed and sleepy for a procedure, an anaesthetic or intensive care. Mouth and nose forms stop prolonged seizures.
dosage: Staff inject it slowly in small steps, using less for older or frail people. If you carry a rescue form for seizures, follow the personal care plan that came with it.
interactions: Opioids and other sedatives deepen its effect. Erythromycin, diltiazem, verapamil, azole antifungals and HIV protease inhibitors make it last much longer.
warnings: You may remember little afterwards. Have someone take you home, and do not drive or make big decisions until the next day at the earliest. It is unsuitable in acute narrow-angle glaucoma.
pregnancy: Given near the birth, it can leave the baby floppy and slow to breathe.
breastfeeding: Low levels enter milk. Ask when to feed again, and watch the baby for sleepiness.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Do not drink until at least a day afterwards.
cautionWith: [copd, heart_failure, kidney_disease, liver_disease]
