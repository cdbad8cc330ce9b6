name: Dexamethasone
ingredients: [dexamethasone]
route: oral
class: Corticosteroid
category: hormones
otherNames: [dexamethasone sodium phosphate]
brands: [Decadron, Hemady, DexPak, TaperDex, Dexsol, Neofordex, Dexona, Dexmethsone, HiDex, Dxevo]
setId: 8c5375a7-7a0d-4af0-8b86-bc87698ac3d1
uses: Suppresses inflammation in severe allergies, asthma, skin and joint diseases, brain swelling and some cancers.
dosage: Starting doses usually range from 0.75 to 9 mg a day, depending on the illness, and some conditions need much more. Longer courses are stepped down gradually.
interactions: Anti-inflammatories add to ulcer risk and water tablets to potassium loss. It raises blood sugar and can unsettle warfarin. Macrolide antibiotics raise its level and rifampicin lowers it. Ask before live vaccines.
warnings: It can hide serious infection, so report fever or contact with chickenpox or measles. Black stools or severe mood changes need urgent care. Stopping suddenly after long use can cause collapse. It is not given during a fungal infection inside the body.
pregnancy: Steroids cause cleft palate in animals, and this one crosses the placenta readily. It is used when the benefit is clear, as before an early birth.
breastfeeding: It enters milk, and long or high-dose courses could affect the baby's growth. The label advises against breastfeeding while you take it; talk to your prescriber before changing either.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [diabetes, weak_immune_system, stomach_ulcer, high_blood_pressure, heart_failure]
