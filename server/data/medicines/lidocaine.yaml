name: Lidocaine injection
ingredients: [lidocaine]
route: injection
class: Local anaesthetic
category: pain
otherNames: [lignocaine]
brands: [Xylocaine, Xylocard]
setId: 1631e5ca-03d0-4d3b-91e3-2dc14f4eb0e1
uses: Numbs part of the body for stitches, dental work, minor surgery or childbirth.
dosage: A clinician injects the smallest amount that will numb the area, working from your weight and health.
interactions: Other local anaesthetics and some heart rhythm medicines add to its toxicity. Versions mixed with adrenaline can raise blood pressure in people on MAOIs, tricyclics or beta blockers.
warnings: Say straight away if you notice a metallic taste, ringing ears, dizziness or palpitations. Mention any past reaction to a local anaesthetic, or G6PD deficiency. Take care not to bite or burn the numb area.
pregnancy: Decades of use have not shown birth defects. In labour, the baby's heart rate is monitored.
breastfeeding: Amounts in milk are low and poorly absorbed by the baby.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [liver_disease]
