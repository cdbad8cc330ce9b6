name: Nitroprusside
ingredients: [nitroprusside]
route: injection
class: Emergency blood pressure drip
category: heart
otherNames: [sodium nitroprusside]
brands: [Nitropress, Nipride]
setId: 2122b9c1-0af4-493b-82cc-63eee02f987f
boxedWarning: It can drop blood pressure far enough to cause lasting injury or death, so it is diluted and given under constant monitoring. It also releases cyanide, which can reach lethal levels at high rates or over long infusions.
uses: Brings down dangerously high blood pressure within minutes. Hospitals also use it in sudden heart failure and to limit bleeding in surgery.
dosage: The drip starts at 0.3 micrograms per kg a minute and is adjusted every few minutes. The top rate, 10 micrograms per kg a minute, is used only very briefly.
interactions: Other blood pressure medicines and anaesthetic gases deepen its effect. Staff must know if you have recently taken sildenafil, tadalafil or riociguat.
warnings: Tell staff at once about confusion, breathlessness, ringing ears or faintness. Its toxic by-products gather faster when the liver or kidneys are weak, and it is avoided in Leber's inherited sight loss.
pregnancy: Cyanide from it can reach the baby, so it is kept for emergencies.
breastfeeding: Its by-products could harm a baby, so feeding is normally paused during the infusion.
pregnancyRisk: caution
breastfeedingRisk: avoid
cautionWith: [kidney_disease, liver_disease]
