name: Vitamin D3
ingredients: [cholecalciferol]
route: oral
class: Vitamin supplement
category: supplements
otherNames: [cholecalciferol, colecalciferol, vitamin D, vit D]
brands: [Fultium-D3, InVita D3, Desunin, Decara, Ddrops, Calcirol, Uprise-D3, Ostelin Vitamin D3, D-Vi-Sol, Replesta]
setId: null
isOverTheCounter: true
uses: Prevents and treats vitamin D deficiency, keeping bones and muscles healthy.
dosage: Low strengths are taken daily, while high strengths may be weekly or monthly. Check which kind you have before setting a routine.
interactions: Thiazide water tablets and other vitamin D products can raise blood calcium with it, which matters most if you take digoxin. Orlistat and cholestyramine reduce its absorption.
warnings: Too much over time raises calcium and can harm the kidneys; the signs are thirst, sickness and confusion. Ask first if you have sarcoidosis or kidney stones.
pregnancy: A modest daily supplement is widely recommended. Take high strengths only if prescribed.
breastfeeding: Usual doses are fine. A breastfed baby may still need its own drops.
pregnancyRisk: low
breastfeedingRisk: low
