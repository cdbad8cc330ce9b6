name: Evolocumab
ingredients: [evolocumab]
route: injection
class: PCSK9 cholesterol injection
category: heart
otherNames: []
brands: [Repatha]
setId: null
uses: Lowers LDL cholesterol when tablets are not enough, and cuts the risk of heart attack and stroke.
dosage: It is injected under the skin of the thigh, belly or upper arm, either every two weeks or monthly as prescribed. Store it in the fridge and let it reach room temperature first.
interactions: No important interactions are known, and it is often used alongside a statin.
warnings: Soreness where you inject and cold-like symptoms are the usual side effects. Swelling of the face or trouble breathing needs emergency care. Some needle covers contain latex.
pregnancy: There is too little experience to judge. Antibody medicines like this cross the placenta mostly in later pregnancy.
breastfeeding: It has not been studied, though a baby is unlikely to absorb much from milk.
pregnancyRisk: unknown
breastfeedingRisk: unknown
