name: Nirmatrelvir with ritonavir
ingredients: [nirmatrelvir, ritonavir]
route: oral
class: Antiviral for COVID-19
category: infections
otherNames: [nirmatrelvir]
brands: [Paxlovid]
setId: null
uses: Treats early COVID-19 in people at high risk of becoming seriously ill.
dosage: The two kinds of tablet are swallowed together in a short course, started within days of the first symptoms. Follow your own pack, since kidney disease changes the dose, and finish it even if you feel better.
interactions: Ritonavir can push many medicines to life-threatening levels, among them simvastatin, amiodarone, flecainide, colchicine, tacrolimus, rivaroxaban and some sedatives and opioids. Carbamazepine, phenytoin, rifampin and St John's wort stop it working, and it can weaken the combined contraceptive pill. Have a pharmacist go through everything you take before the first dose.
warnings: Taken with certain other medicines it can cause life-threatening or fatal reactions, so your prescriber must check everything that you take before the first dose. It is unsuitable with severe liver disease, and can make untreated HIV resistant to treatment. Get urgent care for a blistering rash, a swollen face, yellow skin or worsening breathlessness. A metallic taste and diarrhoea are common.
pregnancy: Experience is limited, but COVID-19 is itself riskier in pregnancy, so doctors often offer it.
breastfeeding: Only small amounts get into milk, and breastfeeding can usually continue.
pregnancyRisk: unknown
breastfeedingRisk: low
cautionWith: [kidney_disease, liver_disease]
