name: Trifluoperazine
ingredients: [trifluoperazine]
route: oral
class: Phenothiazine antipsychotic
category: mental_health
otherNames: []
brands: [Stelazine]
setId: 069d3469-138b-4e4f-a7bb-6acac5f86abb
boxedWarning: Antipsychotics shorten life in older people with psychosis due to dementia, and this one is not approved for them.
uses: Treats schizophrenia and, for a limited time, anxiety that other medicines have not helped.
dosage: For schizophrenia, adults start on 2 to 5 mg twice a day, and most respond to 15 or 20 mg a day. For anxiety it is 1 or 2 mg twice a day, with limits of 6 mg a day and 12 weeks.
interactions: It adds to the effects of sedatives, opioids and blood pressure medicines, and opposes levodopa. Propranolol and it raise each other's levels.
warnings: Restlessness, tremor and stiffness are common, and repetitive face movements can become permanent. Fever with rigidity, a sore throat or jaundice needs urgent care. Liver damage or a blood disorder rules it out.
pregnancy: Newborns exposed late in pregnancy may be stiff, shaky or slow to feed. Plan ahead with your psychiatrist.
breastfeeding: Medicines of this type enter milk and could make the baby drowsy.
pregnancyRisk: caution
breastfeedingRisk: caution
alcohol: Alcohol increases its sedative effect.
cautionWith: [liver_disease, epilepsy]
