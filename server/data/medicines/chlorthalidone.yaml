name: Chlorthalidone
ingredients: [chlorthalidone]
route: oral
class: Thiazide-like water tablet
category: heart
otherNames: [chlortalidone]
brands: [Hygroton, Thalitone, Hemiclor]
setId: 5de362df-8fb9-4421-864c-7ea06339d6e7
uses: Lowers blood pressure and clears excess fluid.
dosage: This label starts blood pressure treatment at 25 mg each morning with food, rising to 50 mg if needed; many people are prescribed less. For fluid, the start is 50 to 100 mg a day.
doseFacts:
  - { label: Blood pressure start, value: 25 mg }
  - { label: How often, value: Each morning }
interactions: It can make lithium build up, and the potassium it removes makes digoxin riskier. Diabetes medicines may need adjusting.
warnings: Weakness, cramps, confusion or an uneven pulse may mean low potassium or sodium and needs a prompt test. It can bring on gout. The label rules it out if you have a sulfa allergy or pass no urine.
pregnancy: It crosses the placenta and may cause jaundice or low platelets in the newborn. It is not for ordinary pregnancy swelling.
breastfeeding: It passes into milk and lingers, so another medicine is usually chosen.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [kidney_disease, liver_disease]
