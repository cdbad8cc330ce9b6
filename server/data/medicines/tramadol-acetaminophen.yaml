name: Tramadol with acetaminophen
ingredients: [acetaminophen, tramadol]
route: oral
class: Opioid combination painkiller
category: pain
otherNames: [tramadol with paracetamol]
brands: [Ultracet, Tramacet, Zaldiar]
setId: d51600e2-2f73-483c-9b2e-f142bafff16d
boxedWarning: It can cause addiction, fatally slow breathing and liver failure. Sedatives, alcohol and many other medicines add to the danger. Children have died from it, and long use in pregnancy causes newborn withdrawal.
uses: Relieves short-lived pain that is bad enough to need an opioid.
dosage: Take only the number of tablets prescribed, never above 8 a day, for five days at most. It must never be given under age 12, or under 18 after tonsil or adenoid surgery.
interactions: Antidepressants raise the risk of seizures and serotonin poisoning, and MAO inhibitors are ruled out. Avoid sedatives and any other acetaminophen (paracetamol).
warnings: Call an ambulance for slow breathing, a seizure, agitation with fever, or any overdose. Tell your prescriber about past addiction or suicidal thoughts. Severe asthma, weak breathing or a blocked bowel rules it out.
pregnancy: Prolonged use can leave the baby in withdrawal after birth.
breastfeeding: It is not advised, because some mothers pass on enough to slow a baby's breathing.
pregnancyRisk: caution
breastfeedingRisk: avoid
alcohol: 'Do not drink: alcohol adds to both the sedation and the liver risk.'
cautionWith: [epilepsy, liver_disease, kidney_disease, asthma, copd]
