name: Clotrimazole lozenge
ingredients: [clotrimazole]
route: oral
class: Antifungal for mouth thrush
category: infections
otherNames: [clotrimazole troche]
brands: [Mycelex Troche]
setId: 0bc4b876-ddee-4f03-b44f-544348739a26
uses: Treats thrush in the mouth and throat, and prevents it during chemotherapy or after a transplant.
dosage: Let one lozenge dissolve slowly five times a day for fourteen days. For prevention it is three times a day.
doseFacts:
  - { label: Dose, value: One lozenge }
  - { label: 'Each day, to treat', value: Five times }
interactions: It can raise tacrolimus levels considerably, so a transplant team must know when you start or finish.
warnings: It can disturb liver tests, which may be checked. It is unsuitable for anyone too young or unwell to suck a lozenge safely.
pregnancy: Very high doses harmed animal embryos; there are no good human studies of the lozenge.
breastfeeding: The lozenge has not been studied in breastfeeding.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [liver_disease]
