name: Hydrocodone extended-release
ingredients: [hydrocodone]
route: oral
class: Strong opioid painkiller
category: pain
otherNames: []
brands: [Hysingla ER, Zohydro ER]
setId: a7b8ea07-e926-f0a5-c20d-92f23ed350d0
boxedWarning: It can cause addiction and fatal overdose, more so when crushed, swallowed by a child, or mixed with alcohol, sedatives or medicines that slow its breakdown. Long use in pregnancy causes newborn withdrawal.
uses: Gives round-the-clock relief of severe, lasting pain. The commoner short-acting tablets also contain acetaminophen and have their own page.
dosage: The dose is individual, and is swallowed whole. Capsule doses above 40 mg at once or 80 mg a day are only for people already used to opioids.
interactions: Clarithromycin, ketoconazole and ritonavir make it build up. Sedatives add to slowed breathing, and MAO inhibitors should be avoided.
warnings: Keep naloxone at home, and call an ambulance if breathing is slow or the person cannot be woken. Constipation is usual, and a blocked bowel, severe asthma or already weak breathing rules it out. Coming off it needs a gradual plan.
pregnancy: Weeks of use can leave the newborn needing treatment for withdrawal.
breastfeeding: It passes into milk and can slow a baby's breathing, so this long-acting form is not advised.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: Alcohol can release a fatal amount from the capsules.
cautionWith: [asthma, copd, liver_disease, kidney_disease, epilepsy]
