name: Dextromethorphan with bupropion
ingredients: [bupropion, dextromethorphan]
route: oral
class: Antidepressant
category: mental_health
otherNames: []
brands: [Auvelity]
setId: dcefda7c-9a68-278e-e053-2995a90aec79
boxedWarning: Young people can develop suicidal thoughts on antidepressants, and should be watched closely at the start. It is not approved for children.
uses: Treats depression in adults, and agitation in Alzheimer's disease.
dosage: For depression, take one tablet each morning for 3 days, then one twice a day, at least 8 hours apart. Swallow it whole.
doseFacts:
  - { label: Daily limit, value: Two tablets }
interactions: MAO inhibitors must be two weeks away. Other antidepressants risk serotonin syndrome. Many cough medicines contain dextromethorphan, and would double it.
warnings: It can cause seizures, and is not for anyone with epilepsy, an eating disorder or sudden withdrawal from alcohol or sedatives. It raises blood pressure and can trigger mania.
pregnancy: The label advises against it on the strength of animal studies. Call your prescriber promptly.
breastfeeding: Breastfeeding should wait until five days after the last dose.
pregnancyRisk: avoid
breastfeedingRisk: avoid
alcohol: Drinking, or abruptly giving it up, makes seizures likelier.
cautionWith: [epilepsy, high_blood_pressure, kidney_disease, liver_disease]
