name: Insulin aspart, premixed
ingredients: ['insulin aspart protamine, human', 'insulin aspart, human']
route: injection
class: Premixed insulin
category: diabetes
otherNames: [biphasic insulin aspart]
brands: [NovoLog Mix 70/30, NovoMix 30]
setId: 1861fcee-7673-4afe-a206-08fa05c0add2
uses: Covers meals and background needs in one injection for adults with diabetes.
dosage: Roll the pen until evenly cloudy, and inject under the skin within 15 minutes before a meal, usually twice a day. Your diabetes team sets the units. Never put it in a pump or mix it with another insulin.
interactions: Other diabetes medicines, ACE inhibitors and sulfa antibiotics make lows likelier, and beta blockers mask them. Steroids raise your needs. Pioglitazone with it can cause heart failure.
warnings: It acts fast, so a missed meal can cause a dangerous low. Carry glucose, and never inject while low. Check the name on the pen each time, since the clear mealtime insulin is named much alike.
pregnancy: Insulin is the usual treatment, though separate injections allow finer control.
breastfeeding: It is compatible with feeding, and your dose may need to fall.
pregnancyRisk: low
breastfeedingRisk: low
alcohol: Alcohol can cause a low hours later.
cautionWith: [kidney_disease, liver_disease]
