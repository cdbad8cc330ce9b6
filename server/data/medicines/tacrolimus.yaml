name: Tacrolimus
ingredients: [tacrolimus]
route: oral
class: Transplant anti-rejection medicine
category: immune_system
otherNames: [FK506]
brands: [Prograf, Advagraf, Envarsus XR, Astagraf XL, Adoport, Modigraf, Pangraf, Tacrograf]
setId: 46ac55cf-d85e-4c34-bb33-f49e078c4a03
boxedWarning: By suppressing immunity, it raises the risk of serious infections and of cancers such as lymphoma, which can be fatal.
uses: Stops the body rejecting a transplanted kidney, liver or heart.
dosage: Your transplant team sets the dose from your weight and then from blood levels. Ordinary capsules are taken every 12 hours, always with food or always without. Stay on the same brand, as once-daily forms are not interchangeable with them.
interactions: Clarithromycin, azole antifungals, ritonavir (including Paxlovid) and diltiazem can make it toxic, while rifampin, phenytoin and St John's wort risk rejection. Avoid ciclosporin, anti-inflammatory painkillers and live vaccines. Clear every new medicine with your team.
warnings: Ring your team the same day for fever, less urine, missed doses or lasting diarrhoea. Severe headache, confusion, lost vision or a seizure is an emergency. It can cause diabetes, high blood pressure and high potassium, and your skin needs sun protection.
pregnancy: The label warns of early birth, low birth weight and birth defects, but losing the transplant is the greater danger. Keep taking it and tell your team at once.
breastfeeding: It is present in milk, and the label says its effect on babies is unassessed and that it harmed young rats. Many teams still support breastfeeding with checks on the baby, so ask yours.
pregnancyRisk: caution
breastfeedingRisk: caution
food: Do not have grapefruit or its juice.
cautionWith: [kidney_disease, liver_disease, diabetes, high_blood_pressure]
