name: Doxazosin
ingredients: [doxazosin]
route: oral
class: Alpha blocker
category: heart
otherNames: [doxazosin mesylate]
brands: [Cardura, Cardura XL, Doxadura]
setId: 40e47e75-6a47-323b-e054-00144ff8d46c
uses: Lowers blood pressure and eases the urinary symptoms of an enlarged prostate.
dosage: Plain tablets always start at 1 mg once a day and are raised slowly. The limit is 8 mg for the prostate and 16 mg for blood pressure. After a gap of several days, ask before restarting.
doseFacts:
  - { label: Starting dose, value: 1 mg }
  - { label: How often, value: Once a day }
interactions: Sildenafil, tadalafil and other blood pressure medicines can make your pressure drop too far.
warnings: You may faint on standing, most often 2 to 6 hours after a first or increased dose. Tell a cataract surgeon that you have taken it.
pregnancy: It has not been properly studied in pregnant women.
breastfeeding: It builds up in rat milk, and human information is very limited.
pregnancyRisk: unknown
breastfeedingRisk: unknown
cautionWith: [liver_disease]
