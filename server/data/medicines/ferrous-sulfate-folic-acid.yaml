name: Ferrous sulfate with folic acid
ingredients: [ferrous sulfate, folic acid]
route: oral
class: Iron and folate supplement
category: supplements
otherNames: [iron and folic acid, iron with folic acid, IFA, ferrous sulphate with folic acid]
brands: [Fefol, Ferrograd Folic]
setId: null
isOverTheCounter: true
uses: Prevents and treats anaemia from a lack of iron and folate, mainly in pregnancy and the weeks after birth.
dosage: Take the amount your midwife or the pack gives, with water, between meals if your stomach allows. Check that your pregnancy multivitamin does not already contain iron.
interactions: Keep it several hours apart from calcium tablets, antacids, levothyroxine, methyldopa, dolutegravir and antibiotics such as doxycycline or ciprofloxacin. The folic acid can lower phenytoin levels.
warnings: Store it where children cannot reach, because a handful of iron tablets can be fatal to them. Expect darker stools, and perhaps nausea or constipation. It can mask a vitamin B12 shortage and is unsuitable in iron overload.
pregnancy: A standard part of antenatal care in many countries.
breastfeeding: Often continued after birth, and fine for a breastfed baby.
pregnancyRisk: low
breastfeedingRisk: low
food: Avoid washing it down with tea, coffee or milk, which hold back the iron.
