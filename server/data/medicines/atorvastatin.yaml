name: Atorvastatin
ingredients: [atorvastatin]
route: oral
class: Statin to lower cholesterol
category: heart
otherNames: [atorvastatin calcium]
brands: [Lipitor, Atorvaliq, Storvas, Atorva, Tonact, Aztor, Lorstat, Citalor, Sortis]
setId: 3e59aa97-5480-41e0-86b0-047e648b976d
uses: Lowers cholesterol, and with it the chance of a heart attack or stroke.
dosage: Most adults begin with 10 or 20 mg once a day, at any hour and with or without food; the top dose is 80 mg. Children from age 10 with inherited high cholesterol usually begin with 10 mg. Skip a forgotten dose and take the next on time.
doseFacts:
  - { label: Usual adult start, value: 10–20 mg }
  - { label: How often, value: Once a day }
  - { label: Adult daily limit, value: 80 mg }
interactions: Muscle damage is more likely with ciclosporin, gemfibrozil, clarithromycin, itraconazole, colchicine and some HIV or hepatitis C medicines. It can raise digoxin levels, and rifampicin can weaken it.
warnings: Report unexplained muscle pain or weakness promptly, especially with fever or dark urine. The risk is greater from age 65, and with kidney disease or an underactive thyroid. Yellow skin or eyes also need a doctor quickly.
pregnancy: It is normally paused in pregnancy, since a growing baby needs cholesterol. Tell your prescriber as soon as you know.
breastfeeding: Statins can pass into milk, so breastfeeding on it is not advised.
pregnancyRisk: avoid
breastfeedingRisk: avoid
food: Large amounts of grapefruit juice raise its level and the risk to your muscles.
cautionWith: [liver_disease]
