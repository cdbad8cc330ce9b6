name: Flucloxacillin
ingredients: [floxacillin]
route: oral
class: Penicillin antibiotic
category: infections
otherNames: [floxacillin, fluclox]
brands: [Floxapen, Flopen, Staphylex, Flucil]
setId: null
uses: Treats infections of the skin, wounds, breast and bone, such as cellulitis, boils and mastitis.
dosage: It is usually taken four times a day with a full glass of water, staying upright afterwards. Keep to the amount and length of course on your prescription.
interactions: It can raise methotrexate, unsettle warfarin and make voriconazole fail. Long or high-dose courses with regular paracetamol can rarely make the blood too acidic.
warnings: Do not take it if you are allergic to penicillin; wheezing or a swollen face is an emergency. See a doctor about severe diarrhoea, or about yellow skin or dark urine even weeks after the course.
pregnancy: It has been widely used in pregnancy with no sign of harm.
breastfeeding: Only traces enter milk, and it is a standard treatment for mastitis.
pregnancyRisk: low
breastfeedingRisk: low
food: Take it on an empty stomach, about an hour before food or two hours after.
cautionWith: [liver_disease]
