name: Polyethylene glycol 3350 with electrolytes
ingredients: [polyethylene glycol 3350]
route: oral
class: Bowel cleanser and laxative
category: stomach
otherNames: [macrogol with electrolytes, macrogol compound, PEG-ELS, bowel prep]
brands: [GoLYTELY, NuLYTELY, GaviLyte, Colyte, TriLyte, Movicol, Laxido, Klean-Prep]
setId: null
uses: In large volumes it empties the bowel before a colonoscopy. Small sachets, such as Movicol, treat constipation.
dosage: Mix it with exactly the water stated on the pack. For a colonoscopy, follow the clinic's timetable and keep drinking clear fluids; for constipation, use only the number of sachets advised.
interactions: Tablets taken within about an hour of a bowel preparation may be flushed through, contraceptive pills included. Water tablets, ACE inhibitors and anti-inflammatory painkillers raise the risk of dehydration and salt imbalance.
warnings: It must not be used if the bowel may be blocked, torn or severely inflamed. Get urgent care for severe belly pain, repeated vomiting, fainting, palpitations or a seizure.
pregnancy: The laxative sachets are often used in pregnancy. A full bowel preparation is given only when the test cannot wait.
breastfeeding: Very little is absorbed, so feeding can go on. Drink plenty.
pregnancyRisk: low
breastfeedingRisk: low
food: Eat no solid food during a bowel preparation, and do not mix it with starch thickeners.
cautionWith: [kidney_disease, heart_failure, epilepsy]
