name: Chloramphenicol injection
ingredients: [chloramphenicol]
route: injection
class: Reserve antibiotic
category: infections
otherNames: [chloramphenicol sodium succinate]
brands: [Chloromycetin, Kemicetine]
setId: aed29594-211d-49ef-813f-131975a8d0e3
boxedWarning: It can cause fatal bone marrow failure, even after a short course. It must not be used for minor infections or where a safer antibiotic would work, and frequent blood tests are essential.
uses: Treats serious infections, such as meningitis or typhoid, when other antibiotics are unsuitable.
dosage: It is given into a vein in hospital. The team works out the dose from weight and blood tests.
interactions: Other medicines that suppress the bone marrow should be avoided. It can strengthen warfarin, phenytoin and some diabetes tablets.
warnings: Report fever, sore throat, pallor or bruising, even months afterwards. Newborns cannot clear it well and can collapse with grey skin.
pregnancy: It crosses the placenta, and doses near the birth may poison the newborn.
breastfeeding: It enters milk and could harm the baby's bone marrow, so breastfeeding is paused.
pregnancyRisk: caution
breastfeedingRisk: avoid
