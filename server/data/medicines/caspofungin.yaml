name: Caspofungin
ingredients: [caspofungin]
route: injection
class: Antifungal
category: infections
otherNames: []
brands: [Cancidas]
setId: 08fb61ee-a05a-4ce1-934c-8cd26c5733db
uses: Treats serious Candida and Aspergillus infections, and suspected ones when white cells are low.
dosage: Adults usually get 70 mg by slow drip on the first day, then 50 mg a day.
doseFacts:
  - { label: After the first day, value: 50 mg }
interactions: Cyclosporine with it can upset the liver, and tacrolimus levels may fall. Rifampin and some seizure medicines call for a higher dose.
warnings: Tell staff about flushing, swelling, wheezing or a rash. Liver tests are checked during treatment.
pregnancy: Animal studies suggest harm, so it is kept for when alternatives are unsuitable.
breastfeeding: Whether it enters human milk is not known.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [liver_disease]
