name: Ketoconazole
ingredients: [ketoconazole]
route: oral
class: Azole antifungal
category: infections
otherNames: []
brands: [Nizoral Tablets]
setId: f162e616-21b4-49b1-b437-15e21001a6f0
boxedWarning: The tablets can cause liver failure leading to transplant or death, and dangerous heart rhythms when taken with certain medicines. They are a last resort, and not for skin, nail or thrush infections.
uses: Treats certain deep fungal infections when no other antifungal can be used.
dosage: Adults take 200 mg once a day, raised to 400 mg if needed, usually for about 6 months. Children over 2 are dosed by weight.
doseFacts:
  - { label: Adult start, value: 200 mg }
  - { label: How often, value: Once a day }
interactions: It must not be taken with simvastatin, lovastatin, methadone, dofetilide, quinidine, alprazolam, colchicine, eplerenone or ergot medicines, among many others. Acid reducers and rifampicin make it ineffective.
warnings: You need weekly liver tests, and must not take it with liver disease. Get same-day care for nausea with tiredness, dark urine, yellow skin or fainting. It can also suppress the adrenal glands.
pregnancy: It caused limb defects in rats and is used only when there is no alternative.
breastfeeding: It enters milk, and the label says not to breastfeed.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Avoid alcohol, which adds to liver damage and can cause flushing and sickness.
cautionWith: [liver_disease, heart_disease]
