name: Selegiline
ingredients: [selegiline]
route: oral
class: MAO-B inhibitor for Parkinson's
category: nerves
otherNames: [selegiline hydrochloride, L-deprenyl]
brands: [Eldepryl, Zelapar]
setId: 040a97e5-efd1-4a2f-b737-2f13e5366d70
uses: Extends the benefit of levodopa in Parkinson's disease when it has begun to wear off.
dosage: With ordinary tablets, take 5 mg at breakfast and 5 mg at lunch, and never more than 10 mg a day. Melt-in-the-mouth tablets use a much smaller dose.
doseFacts:
  - { label: Breakfast and lunch, value: 5 mg }
  - { label: Daily limit, value: 10 mg }
interactions: Pethidine with it can be fatal, and tramadol, methadone and dextromethorphan are also unsafe. Severe reactions have followed SSRI and tricyclic antidepressants. Decongestants such as ephedrine can cause a blood pressure crisis.
warnings: Call an ambulance for a sudden severe headache, or fever with rigidity and agitation. It can intensify levodopa's side effects, including jerky movements, hallucinations and compulsive urges.
pregnancy: It has not been studied in pregnant women.
breastfeeding: Nothing reliable is known about milk, and the label advises using it only if essential.
pregnancyRisk: unknown
breastfeedingRisk: caution
food: Tyramine-rich foods such as aged cheese have rarely caused very high blood pressure at the normal dose, and the risk climbs above it.
